import { screen } from '@testing-library/react-native';
import { openUnitTab, renderApp, tap } from './renderApp';

/** Launches the app and opens the log of North Pasture's only burn. */
export async function openBurnLog(device) {
  await renderApp(device);
  await openUnitTab('Burns');
  await tap(/^(Active|Mop-up|Complete|Cancelled)$/);
  await screen.findByText('Timeline');
}

/** From the log of an open burn, chooses an item of the "More" menu. */
export async function chooseFromMore(label) {
  await tap('More');
  await tap(label);
}
