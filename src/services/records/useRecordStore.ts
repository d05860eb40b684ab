import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { createRequiredContext } from '../../shared/utils/context';
import type { Database } from '../database/tables';
import type { RecordStore, TableName } from './recordStore';

export const [RecordStoreContext, useRecordStore] =
  createRequiredContext<RecordStore>('RecordStoreContext');

interface RecordQueryOptions<Data> {
  queryKey: QueryKey;
  /** The query runs again after a write to any of these. */
  tables: TableName[];
  read(database: Database): Promise<Data>;
}

/** Reads from the device database, and stays current after local and synced writes. */
export function useRecordQuery<Data>({
  queryKey,
  tables,
  read,
}: RecordQueryOptions<Data>): UseQueryResult<Data> {
  const { database } = useRecordStore();
  return useQuery({
    queryKey,
    queryFn: () => read(database),
    staleTime: Infinity,
    meta: { tables },
  });
}
