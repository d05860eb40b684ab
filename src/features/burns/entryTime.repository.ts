import type { Burn, Database, LogEntry, WriteContext } from '../../services/records';
import { IGNITION_KINDS } from './burns.rules';
import type { LogEntryInput } from './burns.types';
import {
  assertIgnitionOrder,
  assertNotEarly,
  assertNotFuture,
  isEarlyDate,
  type TimedEntry,
} from './entryTime.rules';
import { listCurrentEntries, listLogEntries } from './timeline.repository';
import { getCurrentEntries } from './timeline.rules';

/** Returns `startedAt`, or the time of the first uncorrected entry if that is earlier. */
async function getLogStartTime(database: Database, { id, startedAt }: Burn): Promise<string> {
  const [firstEntry] = getCurrentEntries(await listLogEntries(database, id));
  return firstEntry && firstEntry.at < startedAt ? firstEntry.at : startedAt;
}

/**
 * Throws an `EntryTimeError` if `entry.at` does not fit the burn's log. `original` is the entry
 * that `entry` corrects. It reads the log only for an ignition entry or an early date.
 */
export async function assertEntryTime(
  { transaction, now }: WriteContext,
  burn: Burn,
  entry: TimedEntry & Pick<LogEntryInput, 'isDateConfirmed'>,
  original?: LogEntry,
): Promise<void> {
  const { kind, at } = entry;
  // A correction may keep any stored time, such as one from a device with a fast clock.
  const hasNewTime = at !== original?.at;
  if (hasNewTime) {
    assertNotFuture(at, now);
  }
  if (IGNITION_KINDS.includes(kind) && (hasNewTime || kind !== original?.kind)) {
    const otherEntries = [
      ...(await listCurrentEntries(transaction, burn.id, 'ignition_start')),
      ...(await listCurrentEntries(transaction, burn.id, 'ignition_end')),
    ].filter(({ id }) => id !== original?.id);
    assertIgnitionOrder(entry, otherEntries, burn.timeZone);
  }
  if (hasNewTime && !entry.isDateConfirmed && isEarlyDate(at, burn.startedAt)) {
    assertNotEarly(at, await getLogStartTime(transaction, burn), burn.timeZone);
  }
}
