import type { SyncContext } from './syncContext';
import { Timer } from './timer';

const DEBOUNCE_DELAY_MS = 2_000;
const MAX_DELAY_MS = 15_000;

/** Calls `listener` when writes to the queue pause, and periodically while they continue. */
export function watchLocalWrites(
  { store, clock, signal }: SyncContext,
  listener: () => void,
): void {
  const debounceTimer = new Timer(clock, signal, notifyListener);
  const deadlineTimer = new Timer(clock, signal, notifyListener);

  function notifyListener(): void {
    debounceTimer.cancel();
    deadlineTimer.cancel();
    listener();
  }

  const unsubscribe = store.subscribe(changedTables => {
    if (changedTables.has('syncQueue')) {
      debounceTimer.start(DEBOUNCE_DELAY_MS);
      if (!deadlineTimer.isRunning) {
        deadlineTimer.start(MAX_DELAY_MS);
      }
    }
  });
  signal.addEventListener('abort', unsubscribe);
}
