import { createUnit } from '../src/features/units/units.repository';
import { openDatabase } from '../src/services/database/openDatabase';
import { createRecordStore } from '../src/services/records';
import { saveSetting } from '../src/services/settings/settings.repository';
import { createFakeApiClient } from './fakeApi';
import { createFakeClock } from './fakeClock';
import { createFakeServices } from './fakeServices';

/**
 * A phone with real SQLite and fakes for the rest. Use `store` to seed it before `renderApp` and to
 * read it afterwards. `endpoints` are the `FakeEndpoint`s that answer its requests.
 */
export async function createTestDevice({
  endpoints = [],
  clock = createFakeClock(),
  isFreshInstall = false,
} = {}) {
  const services = await createFakeServices();
  const store = createRecordStore(await openDatabase(services.sqlite), clock);
  if (!isFreshInstall) {
    await store.write(context => saveSetting(context, 'hasSeenWelcome', true));
  }
  return {
    services,
    clock,
    store,
    apiClient: createFakeApiClient(endpoints, services.network.isOnline),
  };
}

export function createTestUnit({ store }, overrides = {}) {
  return store.write(context =>
    createUnit(context, { name: 'North Pasture', acres: 40, notes: '', ...overrides }),
  );
}

export function listRows({ store }, table) {
  return store.database.selectFrom(table).selectAll().execute();
}
