import { v4 as createUuid } from 'uuid';
import { i18n } from '../../i18n';
import { insertPhoto } from '../../services/photos/importPhoto';
import {
  getRecord,
  insertRecord,
  updateRecord,
  type Burn,
  type LogEntry,
  type WriteContext,
} from '../../services/records';
import { UserFacingError } from '../../shared/utils/errors';
import { FIRE_KINDS } from './burns.rules';
import type { LiveReading, LogEntryInput } from './burns.types';
import { deleteCorrectionDrafts } from './entryDrafts.repository';
import { assertEntryTime } from './entryTime.repository';
import {
  createCorrectedReading,
  createLiveReading,
  createManualReading,
  hasMeasurement,
  type ReadingFields,
} from './readings.rules';
import { findLatestLiveReading } from './timeline.repository';

/** The same observation recorded again within this interval is a repeated tap. */
const REPEATED_TAP_INTERVAL_MS = 10_000;

interface Correction {
  original: LogEntry;
  reason: string;
}

function getReadingFields(
  { prescriptionSnapshot }: Burn,
  { kind, reading = {} }: LogEntryInput,
  original?: LogEntry,
): ReadingFields | null {
  if (kind !== 'weather') {
    return null;
  }
  if (!hasMeasurement(reading)) {
    throw new UserFacingError(i18n.t('logEntries:errors.emptyReading'));
  }
  return original
    ? createCorrectedReading(original, reading, prescriptionSnapshot)
    : createManualReading(reading, prescriptionSnapshot);
}

async function insertEntry(
  context: WriteContext,
  burnId: string,
  input: LogEntryInput,
  correction?: Correction,
): Promise<LogEntry> {
  const burn = await getRecord(context.transaction, 'burns', burnId);
  const original = correction?.original;
  const { kind, at = original?.at ?? context.now, text = '', photo, kindDetails } = input;
  await assertEntryTime(context, burn, { ...input, at }, original);
  if (photo && 'sha256' in photo) {
    await insertPhoto(context, burn.unitId, photo);
  }
  // Logging a fire is never refused, and a Cancelled burn has no fire entry.
  if (burn.status === 'cancelled' && FIRE_KINDS.includes(kind)) {
    await updateRecord(context, 'burns', burnId, { status: 'active' });
  }
  return insertRecord(context, 'logEntries', {
    id: input.id ?? createUuid(),
    unitId: burn.unitId,
    burnId,
    kind,
    at,
    recordedAt: context.now,
    text,
    photoId: photo?.id,
    kindDetails,
    correctsEntryId: original?.id,
    correctionReason: correction?.reason,
    ...getReadingFields(burn, input, original),
  });
}

/** Adds an entry to a burn in any status. An entry of `FIRE_KINDS` reopens a Cancelled burn. */
export function addLogEntry(
  context: WriteContext,
  burnId: string,
  input: LogEntryInput,
): Promise<LogEntry> {
  return insertEntry(context, burnId, input);
}

/** Adds `replacement`, which may be of another kind. Its `at` defaults to the original's. */
export async function correctLogEntry(
  context: WriteContext,
  entryId: string,
  replacement: LogEntryInput,
  reason: string,
): Promise<LogEntry> {
  if (reason.trim() === '') {
    throw new UserFacingError(i18n.t('logEntries:errors.noReason'));
  }
  const original = await getRecord(context.transaction, 'logEntries', entryId);
  await deleteCorrectionDrafts(context, entryId);
  return insertEntry(context, original.burnId, replacement, { original, reason });
}

/** Stores a station's observation. A repeated tap returns the entry that the first one stored. */
export async function recordLiveReading(
  context: WriteContext,
  burnId: string,
  reading: LiveReading,
): Promise<LogEntry> {
  const burn = await getRecord(context.transaction, 'burns', burnId);
  const fields = createLiveReading(reading, burn.prescriptionSnapshot);
  const previous = await findLatestLiveReading(context.transaction, burnId);
  if (
    previous &&
    previous.observedAt === fields.observedAt &&
    Math.abs(Date.parse(context.now) - Date.parse(previous.at)) < REPEATED_TAP_INTERVAL_MS
  ) {
    return previous;
  }
  return insertRecord(context, 'logEntries', {
    unitId: burn.unitId,
    burnId,
    kind: 'weather',
    at: context.now,
    recordedAt: context.now,
    text: '',
    ...fields,
  });
}
