import type { Database } from '../../services/records';
import { belongsToClient } from '../units';
import type { ExportSelection } from './export.types';

const SNAPSHOT_TABLES = ['plans', 'audits', 'burns'] as const;

/** Lists the records of `unitIds` that were made while their unit had a client other than `clientName`. */
export async function listOtherClientRecords(
  database: Database,
  unitIds: string[],
  clientName: string,
): Promise<ExportSelection['excludedRecords']> {
  const recordsByTable = await Promise.all(
    SNAPSHOT_TABLES.map(table =>
      database
        .selectFrom(table)
        .select(['id', 'unitId', 'unitSnapshot'])
        .where('unitId', 'in', unitIds)
        .where('deleted', '=', false)
        .execute(),
    ),
  );
  return recordsByTable
    .flat()
    .filter(
      ({ unitSnapshot }) => unitSnapshot?.clientName && !belongsToClient(unitSnapshot, clientName),
    );
}
