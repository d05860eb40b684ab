import { createSignedInDevice } from './accountHelpers';
import { handleIdentifyRequest } from './fakeIdentification';
import { openUnitTab, renderApp, tapControl } from './renderApp';
import { createTestUnit } from './testDevice';

/** A signed-in device with `unit`. The mock `handleIdentify` answers `POST /identify`. */
export async function createIdentificationDevice(options = {}) {
  const handleIdentify = jest.fn(handleIdentifyRequest);
  const endpoints = [request => (request.url === '/identify' ? handleIdentify(request) : null)];
  const device = await createSignedInDevice({ ...options, endpoints });
  return { ...device, handleIdentify, unit: await createTestUnit(device) };
}

/** Launches the app and opens the Trees, Water or Species list of North Pasture. */
export async function openStewardshipList(device, listName) {
  await renderApp(device);
  await openUnitTab('Stewardship');
  await tapControl(listName, 'radio');
}

/** Launches the app, opens a new species entry and adds a photo from the library. */
export async function startSpeciesEntry(device) {
  await openStewardshipList(device, 'Species');
  await tapControl('Add species');
  await tapControl('Library');
}
