import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useRecordQuery, type RecordQuery } from '../../../services/records';

/**
 * A `useRecordQuery` that keeps its last data while its screen is covered, so that each autosave
 * does not read and render the screens below the editor. It renders on each focus change, so pass
 * its data to a memoized component.
 */
export function useFocusedQuery<Data>(query: RecordQuery<Data>): UseQueryResult<Data> {
  return useRecordQuery(query, { enabled: useIsFocused(), placeholderData: keepPreviousData });
}
