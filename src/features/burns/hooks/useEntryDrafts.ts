import { useIsFocused } from '@react-navigation/native';
import { useRecordQuery } from '../../../services/records';
import { listEntryDrafts, type EntryDraft } from '../entryDrafts.repository';

/** Reads only while its screen is focused, so that the autosaves of an open form cause no reads. */
export function useEntryDrafts(): EntryDraft[] {
  const { data: drafts = [] } = useRecordQuery(
    { queryKey: ['entryDrafts'], tables: ['entryDrafts', 'units'], read: listEntryDrafts },
    { enabled: useIsFocused() },
  );
  return drafts;
}
