import { act } from '@testing-library/react-native';
import { getRecord } from '../src/services/records';
import { openUnitTab, renderApp, tap } from './renderApp';

/** Launches the app and opens the plan whose card matches `cardName`. */
export async function openPlan(device, cardName = /Spring burn/) {
  await renderApp(device);
  await openUnitTab('Plans');
  await tap(cardName);
}

/** Launches the app and opens a section of the unit's only Draft. */
export async function openSection(device, sectionTitle) {
  await openPlan(device);
  await tap(new RegExp(`^(\\d+\\. )?${sectionTitle},`));
}

/** Returns the stored plan once the pending autosave has finished. */
export async function readPlan({ store }, planId) {
  await act(async () => {});
  return getRecord(store.database, 'plans', planId);
}
