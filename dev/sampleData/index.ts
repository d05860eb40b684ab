import { sub } from 'date-fns/sub';
import { openDatabase } from '../../src/services/database/openDatabase';
import { importPhoto } from '../../src/services/photos/importPhoto';
import { createRecordStore } from '../../src/services/records';
import { saveSetting } from '../../src/services/settings/settings.repository';
import type { PlatformServices } from '../../src/shared/platform/platformServices';
import { systemClock } from '../../src/shared/utils/clock';
import { rasterizeSvg } from '../standIns/photos';
import { loadContractorSample } from './contractorSample';
import type { SampleContext } from './sampleContext';
import { loadStandardSample } from './standardSample';
import { loadSyncedSample } from './syncedSample';

const SAMPLE_LOADERS: Record<string, (sample: SampleContext) => Promise<unknown>> = {
  empty: async () => {},
  standard: loadStandardSample,
  synced: loadSyncedSample,
  contractor: sample =>
    loadContractorSample(sample, { unitCount: 62, entryCount: 4, activeEntryCount: 4 }),
  usual: sample =>
    loadContractorSample(sample, { unitCount: 50, entryCount: 96, activeEntryCount: 200 }),
  large: sample =>
    loadContractorSample(sample, { unitCount: 500, entryCount: 96, activeEntryCount: 2000 }),
};

/** Writes a named data set through the app's own repositories, and skips the welcome screen. */
export async function loadSampleData(
  sampleName: string,
  services: PlatformServices,
): Promise<void> {
  const loadSample = SAMPLE_LOADERS[sampleName];
  if (!loadSample) {
    throw new Error(`sample is "${sampleName}"; expected one of ${Object.keys(SAMPLE_LOADERS)}`);
  }
  const database = await openDatabase(services.sqlite);
  const sample: SampleContext = {
    writeInPast: (age, operation) =>
      createRecordStore(database, { ...systemClock, now: () => sub(new Date(), age) }).write(
        operation,
      ),
    importDrawing: async (age, svgMarkup) =>
      importPhoto(services, {
        uri: await rasterizeSvg(svgMarkup),
        capturedAt: sub(new Date(), age).toISOString(),
        captureSource: 'camera',
      }),
  };
  await sample.writeInPast({}, context => saveSetting(context, 'hasSeenWelcome', true));
  await loadSample(sample);
}
