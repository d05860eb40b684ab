import { getApiErrorCode } from '../../services/api/client';
import type { RecordStore, SpeciesSuggestion } from '../../services/records';
import { RetryingTask } from '../../services/sync/retryingTask';
import type { Clock } from '../../shared/utils/clock';
import { listPendingIdentifications, storeSuggestionsLocally } from './species.repository';
import type { IdentificationRequest } from './species.rules';

/** After any other failure, the next entry would probably fail too. */
const PHOTO_ERROR_CODES: Array<string | null> = ['not_found', 'unsupported_media_type'];

interface IdentificationContext {
  store: RecordStore;
  clock: Clock;
  signal: AbortSignal;
  fetchSuggestions(request: IdentificationRequest): Promise<SpeciesSuggestion[]>;
}

/** Skips the entries in `deferredIds`, and adds each entry that it fails to identify. */
async function identifyPendingEntries(
  { store, signal, fetchSuggestions }: IdentificationContext,
  deferredIds: Set<string>,
): Promise<void> {
  const pendingItems = await listPendingIdentifications(store.database);
  const dueItems = pendingItems.filter(({ entryId }) => !deferredIds.has(entryId));
  dueItems.forEach(({ entryId }) => deferredIds.add(entryId));
  for (const { entryId, request } of dueItems) {
    if (signal.aborted) {
      return;
    }
    try {
      const identification = { ...request, suggestions: await fetchSuggestions(request) };
      await store.write(context => storeSuggestionsLocally(context, entryId, identification));
      deferredIds.delete(entryId);
    } catch (error) {
      if (!PHOTO_ERROR_CODES.includes(getApiErrorCode(error))) {
        throw error;
      }
    }
  }
}

/**
 * Fetches suggestions for the "Identify later" entries until `signal` is aborted. A failed entry
 * waits for the retry schedule, however many writes occur meanwhile.
 */
export function startBackgroundIdentification(context: IdentificationContext): RetryingTask {
  const { store, clock, signal } = context;
  const deferredIds = new Set<string>();
  const task = new RetryingTask(clock, signal, isRetry => {
    if (isRetry) {
      deferredIds.clear();
    }
    return identifyPendingEntries(context, deferredIds).then(
      () => deferredIds.size === 0,
      () => false,
    );
  });
  const unsubscribe = store.subscribe(changedTables => {
    if (changedTables.has('speciesEntries') || changedTables.has('units')) {
      task.run();
    }
  });
  signal.addEventListener('abort', unsubscribe);
  task.run();
  return task;
}
