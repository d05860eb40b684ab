import type { SelectQueryBuilder } from 'kysely';
import { selectIds } from '../../services/database/bulkQueries';
import type { Tables } from '../../services/database/tables';
import type { Database, LogEntry, LogEntryKind } from '../../services/records';
import { FIRE_KINDS, IGNITION_KINDS } from './burns.rules';
import type { BurnProgress } from './burns.types';
import { compareEntries, type CorrectionLink } from './timeline.rules';

type EntryQuery<Row = {}> = SelectQueryBuilder<Tables, 'logEntries', Row>;
type SortDirection = 'asc' | 'desc';

function selectEntries(database: Database, burnId: string, direction: SortDirection): EntryQuery {
  return database
    .selectFrom('logEntries')
    .where('burnId', '=', burnId)
    .orderBy('at', direction)
    .orderBy('recordedAt', direction)
    .orderBy('id', direction);
}

function selectCorrections(database: Database, burnId: string): EntryQuery {
  return database
    .selectFrom('logEntries')
    .where('burnId', '=', burnId)
    .where('correctsEntryId', 'is not', null);
}

/** Selects the entries of the given kinds that no entry corrects. */
function selectCurrentEntries(
  database: Database,
  burnId: string,
  kinds: LogEntryKind[],
  direction: SortDirection,
): EntryQuery {
  return selectEntries(database, burnId, direction)
    .where('kind', 'in', kinds)
    .where('id', 'not in', selectCorrections(database, burnId).select('correctsEntryId'));
}

/** Returns all of the burn's entries, corrected ones included, oldest first. */
export function listLogEntries(database: Database, burnId: string): Promise<LogEntry[]> {
  return selectEntries(database, burnId, 'asc').selectAll().execute();
}

/** Returns the burn's uncorrected entries of one kind, oldest first. */
export function listCurrentEntries(
  database: Database,
  burnId: string,
  kind: LogEntryKind,
): Promise<LogEntry[]> {
  return selectCurrentEntries(database, burnId, [kind], 'asc').selectAll().execute();
}

/**
 * Returns the burn's `limit` newest entries. Entries never change, so only those absent from
 * `knownEntries` are read.
 */
export async function listNewestEntries(
  database: Database,
  burnId: string,
  limit: number,
  knownEntries: LogEntry[],
): Promise<LogEntry[]> {
  const newEntries = await database
    .selectFrom('logEntries')
    .selectAll()
    .where('id', 'in', selectEntries(database, burnId, 'desc').select('id').limit(limit))
    .where('id', 'not in', selectIds(knownEntries.map(entry => entry.id)))
    .execute();
  return [...newEntries, ...knownEntries].sort(compareEntries).reverse().slice(0, limit);
}

export function listCorrectionLinks(database: Database, burnId: string): Promise<CorrectionLink[]> {
  return selectCorrections(database, burnId).select(['id', 'correctsEntryId']).execute();
}

export async function hasCurrentEntry(
  database: Database,
  burnId: string,
  kinds: LogEntryKind[],
): Promise<boolean> {
  const entry = await selectCurrentEntries(database, burnId, kinds, 'desc')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  return entry !== undefined;
}

export async function findLatestLiveReading(
  database: Database,
  burnId: string,
): Promise<LogEntry | null> {
  const entry = await selectCurrentEntries(database, burnId, ['weather'], 'desc')
    .selectAll()
    .where('weatherSource', '=', 'live')
    .limit(1)
    .executeTakeFirst();
  return entry ?? null;
}

/** Returns the elevation of the burn's latest wet-bulb reading, or null if it has none. */
export async function findLatestElevationFt(
  database: Database,
  burnId: string,
): Promise<number | null> {
  const entry = await selectCurrentEntries(database, burnId, ['weather'], 'desc')
    .select('kindDetails')
    .where('kindDetails', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  return entry?.kindDetails?.kind === 'weather' ? entry.kindDetails.elevationFt : null;
}

export async function getBurnProgress(database: Database, burnId: string): Promise<BurnProgress> {
  // With ORDER BY and several kinds, SQLite reads all of the burn's entries in time order.
  function selectTime(kinds: LogEntryKind[], aggregate: 'min' | 'max'): EntryQuery<{ at: string }> {
    return selectCurrentEntries(database, burnId, kinds, 'asc')
      .clearOrderBy()
      .select(({ fn }) => fn.agg<string>(aggregate, ['at']).as('at'));
  }

  const { firstFireAt, lastSmokeAt, ...times } = await database
    .selectNoFrom([
      selectTime(IGNITION_KINDS, 'min').as('ignitedAt'),
      selectTime(FIRE_KINDS, 'min').as('firstFireAt'),
      selectTime(['smoke'], 'max').as('lastSmokeAt'),
      selectTime(['weather'], 'max').as('lastReadingAt'),
      selectTime(['note'], 'max').as('lastNoteAt'),
    ])
    .executeTakeFirstOrThrow();
  return { ...times, hasFireEntry: firstFireAt !== null, hasSmokeReport: lastSmokeAt !== null };
}

/** Has no key for a photo whose record is not on this device. */
export async function getPhotoSha256ById(
  database: Database,
  burnId: string,
): Promise<Map<string, string | null>> {
  const photos = await database
    .selectFrom('logEntries')
    .innerJoin('photos', 'photos.id', 'logEntries.photoId')
    .select(['photos.id', 'photos.sha256'])
    .where('burnId', '=', burnId)
    .execute();
  return new Map(photos.map(({ id, sha256 }) => [id, sha256]));
}
