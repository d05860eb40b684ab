import type { Burn, LogEntry } from '../../services/records';

// These lists define what a burn's digest covers. Removing or renaming a field breaks stored digests.
const BURN_FIELDS = [
  'unitId',
  'unitSnapshot',
  'planId',
  'planDigest',
  'prescriptionSnapshot',
  'status',
  'startedAt',
  'completedAt',
  'timeZone',
  'acresBurned',
  'managerName',
  'certificationNumber',
  'permitNumber',
] as const;

const ENTRY_FIELDS = [
  'id',
  'kind',
  'at',
  'recordedAt',
  'text',
  'kindDetails',
  'correctsEntryId',
  'correctionReason',
  'tempF',
  'rh',
  'windMph',
  'adjustedWindMph',
  'gustMph',
  'windDirDeg',
  'fuelMoisture',
  'weatherSource',
  'rxViolations',
  'stationId',
  'stationName',
  'stationDistanceMi',
  'observedAt',
] as const;

export type BurnDigestResult =
  | { status: 'complete'; content: object }
  /** Lists the referenced records that are not on this device. */
  | { status: 'missing_records'; entryIds: string[]; photoIds: string[] };

function pickFields<Source>(source: Source, fields: ReadonlyArray<keyof Source>): object {
  return Object.fromEntries(fields.map(field => [field, source[field]]));
}

/** Embeds the entries in `burn.entryIds`, in that order, and ignores any others in `entries`. */
export function getBurnDigestContent(
  burn: Burn,
  entries: LogEntry[],
  photoSha256ById: ReadonlyMap<string, string | null>,
): BurnDigestResult {
  const entriesById = new Map(entries.map(entry => [entry.id, entry]));
  const coveredIds = burn.entryIds ?? [];
  const coveredEntries = coveredIds.flatMap(id => entriesById.get(id) ?? []);
  const missingEntryIds = coveredIds.filter(id => !entriesById.has(id));
  const missingPhotoIds = coveredEntries
    .flatMap(entry => entry.photoId ?? [])
    .filter(photoId => !photoSha256ById.has(photoId));
  if (missingEntryIds.length > 0 || missingPhotoIds.length > 0) {
    return { status: 'missing_records', entryIds: missingEntryIds, photoIds: missingPhotoIds };
  }
  return {
    status: 'complete',
    content: {
      ...pickFields(burn, BURN_FIELDS),
      entries: coveredEntries.map(entry => ({
        ...pickFields(entry, ENTRY_FIELDS),
        photoSha256: entry.photoId && photoSha256ById.get(entry.photoId),
      })),
    },
  };
}
