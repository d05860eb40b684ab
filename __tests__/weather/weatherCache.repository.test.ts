import {
  MAX_CACHE_ENTRY_COUNT,
  saveCacheEntry,
} from '../../src/features/weather/weatherCache.repository';
import { getHourStart } from '../../test/fakeWeather';
import { createTestDevice, listRows } from '../../test/testDevice';

describe('saveCacheEntry', () => {
  it('evicts the least recently fetched entry beyond the maximum count', async () => {
    const device = await createTestDevice();

    await device.store.write(async context => {
      for (let index = 0; index <= MAX_CACHE_ENTRY_COUNT; index += 1) {
        await saveCacheEntry(context, `key ${index}`, {
          data: index,
          fetchedAt: getHourStart(index),
        });
      }
    });

    const keys = (await listRows(device, 'weatherCache')).map(row => row.key);
    expect(keys).toHaveLength(MAX_CACHE_ENTRY_COUNT);
    expect(keys).not.toContain('key 0');
  });
});
