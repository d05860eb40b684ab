import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRecordStore, type useRecordQuery } from '../../../services/records';

/**
 * A `useRecordQuery` that keeps its last data while its screen is covered, so that each autosave
 * does not read and render the screens below the editor.
 */
export function useFocusedQuery<Data>({
  queryKey,
  tables,
  read,
}: Parameters<typeof useRecordQuery<Data>>[0]): UseQueryResult<Data> {
  const { database } = useRecordStore();
  return useQuery({
    queryKey,
    queryFn: () => read(database),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    meta: { tables },
  });
}
