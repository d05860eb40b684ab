import {
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
  type QueryKey,
} from '@tanstack/react-query';
import type { Database } from '../database/tables';
import type { TableName } from './recordStore';
import { useRecordStore } from './useRecordStore';

export interface RecordQuery<Data> {
  queryKey: QueryKey;
  /** The query runs again after a write to any of these. */
  tables: TableName[];
  read(database: Database, previousData: NoInfer<Data> | undefined): Promise<Data>;
}

function createQueryOptions<Data>(
  database: Database,
  { queryKey, tables, read }: RecordQuery<Data>,
): UseQueryOptions<Data> {
  return {
    queryKey,
    queryFn: ({ client }) => read(database, client.getQueryData(queryKey)),
    staleTime: Infinity,
    meta: { tables },
  };
}

/** Reads from the device database, and stays current after local and synced writes. */
export function useRecordQuery<Data>(
  query: RecordQuery<Data>,
  options?: Pick<
    UseQueryOptions<NoInfer<Data>>,
    'enabled' | 'placeholderData' | 'structuralSharing'
  >,
): UseQueryResult<Data> {
  const { database } = useRecordStore();
  return useQuery({ ...createQueryOptions(database, query), ...options });
}

/** Returns a function that starts a query early. Called on press-in, the next screen opens with its data. */
export function useRecordPrefetch(): <Data>(query: RecordQuery<Data>) => void {
  const { database } = useRecordStore();
  const queryClient = useQueryClient();
  return query => {
    queryClient.prefetchQuery(createQueryOptions(database, query));
  };
}
