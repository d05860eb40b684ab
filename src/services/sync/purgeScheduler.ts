import { millisecondsInDay } from 'date-fns/constants';
import { listPhotoFileIds } from '../photos/photoFiles';
import { purgeExpiredData } from './purge';
import type { SyncDependencies } from './syncContext';
import { Timer } from './timer';

/** Lets the first screen load and the first sync finish. */
const PURGE_DELAY_MS = 20_000;

/** Call at launch. Returns a function that schedules a purge, unless one ran in the last day. */
export function createPurgeScheduler(
  dependencies: SyncDependencies,
  signal: AbortSignal,
): () => void {
  const { clock, services } = dependencies;
  // A file that is imported later may belong to an open form, whatever the clock says.
  const fileIdsAtLaunch = listPhotoFileIds(services.files);
  let purgedAtMs = -Infinity;
  const timer = new Timer(clock, signal, () => {
    purgedAtMs = clock.now().getTime();
    fileIdsAtLaunch.then(fileIds => purgeExpiredData(dependencies, fileIds)).catch(console.error);
  });
  return () => {
    if (clock.now().getTime() - purgedAtMs >= millisecondsInDay) {
      timer.start(PURGE_DELAY_MS);
    }
  };
}
