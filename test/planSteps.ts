import { act, waitFor } from '@testing-library/react-native';
import { getRecord } from '../src/services/records';
import { createSignedInDevice, syncDevice } from './accountHelpers';
import { openUnitTab, renderApp, tapControl } from './renderApp';
import { listRows } from './testDevice';

/** Launches the app and opens the plan whose card matches `cardName`. */
export async function openPlan(device, cardName = /Spring burn/) {
  await renderApp(device);
  await openUnitTab('Plans');
  await tapControl(cardName);
}

/** Launches the app and opens a section of the unit's only Draft. */
export async function openSection(device, sectionTitle) {
  await openPlan(device);
  await tapControl(new RegExp(`^(\\d+\\. )?${sectionTitle},`));
}

/** Returns the stored plan once the pending autosave has finished. */
export async function readPlan({ store }, planId) {
  await act(async () => {});
  return getRecord(store.database, 'plans', planId);
}

/** Reconnecting makes the running app sync at once. */
function reconnectDevice({ services }) {
  return act(async () => {
    services.network.setOnline(false);
    services.network.setOnline(true);
  });
}

/** Runs `changePlan(otherDevice, plan)` on a second device, and pulls the result into the running app. */
export async function updatePlanOnOtherDevice(device, planId, changePlan) {
  await reconnectDevice(device);
  await waitFor(async () => expect(await listRows(device, 'syncQueue')).toEqual([]));
  const otherDevice = await createSignedInDevice({ server: device.server });
  const { updatedAt } = await changePlan(otherDevice, await readPlan(otherDevice, planId));
  await syncDevice(otherDevice);
  await reconnectDevice(device);
  await waitFor(async () =>
    expect(await getRecord(device.store.database, 'plans', planId)).toMatchObject({ updatedAt }),
  );
}
