import { screen } from '@testing-library/react-native';
import { openUnitTab, renderApp, tapControl } from './renderApp';

/** Launches the app and opens the log of North Pasture's only burn. */
export async function openBurnLog(device) {
  await renderApp(device);
  await openUnitTab('Burns');
  await tapControl(/^(Active|Mop-up|Complete|Cancelled)$/);
  await screen.findByText('Timeline');
}

/** From the log of an open burn, chooses an item of the "More" menu. */
export async function selectMenuItem(label) {
  await tapControl('More');
  await tapControl(label);
}
