import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import {
  findRecord,
  useRecordQuery,
  type Burn,
  type LogEntry,
  type LogEntryKind,
  type RecordQuery,
} from '../../../services/records';
import type { BurnProgress } from '../burns.types';
import {
  getBurnProgress,
  listCorrectionLinks,
  listCurrentEntries,
  listNewestEntries,
} from '../timeline.repository';
import { buildTimeline, type CorrectionLink, type TimelineItem } from '../timeline.rules';

const PAGE_SIZE = 30;

export interface TimelineData {
  /** The loaded entries, in no order. */
  entries: LogEntry[];
  correctionLinks: CorrectionLink[];
}

interface PagedTimeline {
  query: UseQueryResult<TimelineData>;
  loadNextPage(): void;
}

export interface BurnTimelineItem {
  burn: Burn;
  item: TimelineItem;
}

export function createTimelineQuery(
  burnId: string,
  entryLimit = PAGE_SIZE,
): RecordQuery<TimelineData> {
  return {
    queryKey: ['timeline', burnId],
    tables: ['logEntries'],
    async read(database, previousData) {
      const [entries, correctionLinks] = await Promise.all([
        listNewestEntries(database, burnId, entryLimit, previousData?.entries ?? []),
        listCorrectionLinks(database, burnId),
      ]);
      return { entries, correctionLinks };
    },
  };
}

/** Separate from the timeline, so that an entry which leaves it unchanged renders only the list. */
export function createProgressQuery(burnId: string): RecordQuery<BurnProgress> {
  return {
    queryKey: ['burnProgress', burnId],
    tables: ['logEntries'],
    read: database => getBurnProgress(database, burnId),
  };
}

/** Reads the newest entries a page at a time. After a write it decodes only the new ones. */
export function useTimeline(burnId: string): PagedTimeline {
  const [entryLimit, setEntryLimit] = useState(PAGE_SIZE);
  // Structural sharing compares by index, and would copy every entry after an insertion at the start.
  const query = useRecordQuery(createTimelineQuery(burnId, entryLimit), {
    structuralSharing: false,
  });
  const { refetch } = query;
  const entryCount = query.data?.entries.length ?? 0;

  useEffect(() => {
    if (entryLimit > PAGE_SIZE) {
      refetch();
    }
  }, [entryLimit, refetch]);

  return {
    query,
    loadNextPage() {
      if (entryCount >= entryLimit) {
        setEntryLimit(entryCount + PAGE_SIZE);
      }
    },
  };
}

/** Returns a function that shows a stored entry without waiting for the timeline's next read. */
export function useTimelineInsertion(): (entry: LogEntry) => void {
  const queryClient = useQueryClient();
  return entry => {
    queryClient.setQueryData<TimelineData>(
      createTimelineQuery(entry.burnId).queryKey,
      data =>
        data && { ...data, entries: [entry, ...data.entries.filter(({ id }) => id !== entry.id)] },
    );
  };
}

export function useTimelineItem(entryId: string): UseQueryResult<BurnTimelineItem | null> {
  return useRecordQuery({
    queryKey: ['timelineItem', entryId],
    tables: ['logEntries', 'burns'],
    async read(database) {
      const entry = await findRecord(database, 'logEntries', entryId);
      const burn = entry && (await findRecord(database, 'burns', entry.burnId));
      if (!entry || !burn) {
        return null;
      }
      const [item] = buildTimeline(burn, [entry], await listCorrectionLinks(database, burn.id));
      return item ? { burn, item } : null;
    },
  });
}

/** Returns the burn's uncorrected entries of one kind, oldest first. */
export function useCurrentEntries(burnId: string, kind: LogEntryKind): UseQueryResult<LogEntry[]> {
  return useRecordQuery({
    queryKey: ['currentEntries', burnId, kind],
    tables: ['logEntries'],
    read: database => listCurrentEntries(database, burnId, kind),
  });
}
