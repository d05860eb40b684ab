import { millisecondsInMinute } from 'date-fns/constants';
import type { Burn, LogEntry } from '../../services/records';

const LATE_ENTRY_DELAY_MS = 15 * millisecondsInMinute;

export type CorrectionLink = Pick<LogEntry, 'id' | 'correctsEntryId'>;

export interface TimelineItem {
  entry: LogEntry;
  /** The entry stays visible, struck through, and counts toward no rule. */
  isCorrected: boolean;
  /** Has several ids if devices corrected the entry independently. */
  replacementIds: string[];
  /** Another uncorrected entry replaces the same original as this one. Both count. */
  hasCompetingCorrection: boolean;
  /** `recordedAt` is more than 15 minutes after `at`. */
  isLate: boolean;
  /** Set if the burn is Complete and its digest does not cover the entry. */
  afterCompletion: 'added' | 'received' | null;
}

/** Matches the ORDER BY of the repository: `at`, `recordedAt`, `id`. */
export function compareEntries(left: LogEntry, right: LogEntry): number {
  const getSortKey = ({ at, recordedAt, id }: LogEntry): string =>
    `${at} ${recordedAt ?? ''} ${id}`;
  return getSortKey(left) < getSortKey(right) ? -1 : 1;
}

function groupReplacementIds(links: CorrectionLink[]): Map<string, string[]> {
  const replacementIdsById = new Map<string, string[]>();
  for (const { id, correctsEntryId } of links) {
    if (correctsEntryId !== null) {
      const siblingIds = replacementIdsById.get(correctsEntryId) ?? [];
      replacementIdsById.set(correctsEntryId, [...siblingIds, id]);
    }
  }
  return replacementIdsById;
}

/** Returns the ids of the corrections that descend from an entry with several replacements. */
function findCompetingIds(replacementIdsById: Map<string, string[]>): Set<string> {
  const competingIds = new Set(
    [...replacementIdsById.values()].filter(siblingIds => siblingIds.length > 1).flat(),
  );
  // A Set's iteration also visits the members that are added during it.
  competingIds.forEach(id => {
    replacementIdsById.get(id)?.forEach(replacementId => competingIds.add(replacementId));
  });
  return competingIds;
}

/** Returns the entries that no entry corrects, oldest first. */
export function getCurrentEntries(entries: LogEntry[]): LogEntry[] {
  const correctedIds = new Set(entries.map(entry => entry.correctsEntryId));
  return entries.filter(entry => !correctedIds.has(entry.id)).sort(compareEntries);
}

/**
 * Returns one item for each entry, oldest first. If `entries` is only a page of the burn's entries,
 * `correctionLinks` must hold all of the burn's corrections.
 */
export function buildTimeline(
  { completedAt, entryIds }: Pick<Burn, 'completedAt' | 'entryIds'>,
  entries: LogEntry[],
  correctionLinks: CorrectionLink[] = entries,
): TimelineItem[] {
  const replacementIdsById = groupReplacementIds(correctionLinks);
  const competingIds = findCompetingIds(replacementIdsById);
  const coveredIds = new Set(entryIds);

  function getAfterCompletion({ id, recordedAt }: LogEntry): TimelineItem['afterCompletion'] {
    if (completedAt === null || coveredIds.has(id)) {
      return null;
    }
    return recordedAt !== null && recordedAt > completedAt ? 'added' : 'received';
  }

  return [...entries].sort(compareEntries).map(entry => {
    const replacementIds = replacementIdsById.get(entry.id) ?? [];
    const isCorrected = replacementIds.length > 0;
    return {
      entry,
      isCorrected,
      replacementIds,
      hasCompetingCorrection: !isCorrected && competingIds.has(entry.id),
      isLate: Date.parse(entry.recordedAt ?? entry.at) - Date.parse(entry.at) > LATE_ENTRY_DELAY_MS,
      afterCompletion: getAfterCompletion(entry),
    };
  });
}
