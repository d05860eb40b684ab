import type { SelectQueryBuilder } from 'kysely';
import { selectIds } from '../../services/database/bulkQueries';
import type { Tables } from '../../services/database/tables';
import {
  findRecord,
  type AuditRow,
  type BurnRow,
  type Database,
  type UnitRow,
} from '../../services/records';
import type { ExportScope } from '../../shared/navigation/routes';
import { sumNumbers } from '../../shared/utils/number.utils';
import { listAudits } from '../audits';
import { findPlanByDigest } from '../plans';
import { STEWARDSHIP_TABLES } from '../stewardship';
import { findUnit, listClientUnits } from '../units';
import type { BurnFile, ExportSelection, ExportTable } from './export.types';
import { listOtherClientRecords } from './otherClientRecords';

const LOCKABLE_TABLES = { plan: 'plans', audit: 'audits', burn: 'burns' } as const;
const BURN_FILE_TABLES = ['plans', 'audits', 'burns', 'logEntries'] as const;

const SCOPE_TABLES: Record<ExportScope['kind'], readonly ExportTable[]> = {
  plan: ['plans'],
  audit: ['audits'],
  burn: BURN_FILE_TABLES,
  stewardship: STEWARDSHIP_TABLES,
  unit: [...BURN_FILE_TABLES, ...STEWARDSHIP_TABLES],
  client: [...BURN_FILE_TABLES, ...STEWARDSHIP_TABLES],
};

interface TableCounts {
  table: ExportTable;
  rowCount: number;
  lockedCount: number;
}

export interface ExportSummary {
  scope: ExportScope;
  units: UnitRow[];
  /** Omits the tables without a selected record. */
  rowCounts: Array<{ table: ExportTable; rowCount: number }>;
  lockedRecordCount: number;
  excludedRecordCount: number;
}

async function findAuditBefore(database: Database, burn: BurnRow): Promise<AuditRow | null> {
  const audits = await listAudits(database, burn.unitId);
  return audits.find(audit => audit.auditedAt <= burn.startedAt) ?? null;
}

export async function findBurnAttachments(
  database: Database,
  burn: BurnRow,
): Promise<Pick<BurnFile, 'plan' | 'audit'>> {
  return {
    plan: burn.planDigest ? await findPlanByDigest(database, burn.unitId, burn.planDigest) : null,
    audit: await findAuditBefore(database, burn),
  };
}

async function selectUnit(
  database: Database,
  kind: ExportScope['kind'],
  unitId: string,
  recordIds: string[] | null = null,
): Promise<ExportSelection | null> {
  const unit = await findUnit(database, unitId);
  return unit && { units: [unit], tables: SCOPE_TABLES[kind], recordIds, excludedRecords: [] };
}

async function selectRecord(
  database: Database,
  kind: keyof typeof LOCKABLE_TABLES,
  recordId: string,
): Promise<ExportSelection | null> {
  const record = await findRecord(database, LOCKABLE_TABLES[kind], recordId);
  if (!record || record.deleted) {
    return null;
  }
  const attachments =
    'planDigest' in record ? Object.values(await findBurnAttachments(database, record)) : [];
  const attachmentIds = attachments.flatMap(attachment => attachment?.id ?? []);
  return selectUnit(database, kind, record.unitId, [recordId, ...attachmentIds]);
}

async function selectClient(database: Database, clientName: string): Promise<ExportSelection> {
  const units = await listClientUnits(database, clientName);
  const unitIds = units.map(unit => unit.id);
  const excludedRecords = await listOtherClientRecords(database, unitIds, clientName);
  return { units, tables: SCOPE_TABLES.client, recordIds: null, excludedRecords };
}

/** Returns null if the scope's record or unit is missing, deleted or another account's. */
export async function resolveScope(
  database: Database,
  scope: ExportScope,
): Promise<ExportSelection | null> {
  switch (scope.kind) {
    case 'plan':
      return selectRecord(database, scope.kind, scope.planId);
    case 'audit':
      return selectRecord(database, scope.kind, scope.auditId);
    case 'burn':
      return selectRecord(database, scope.kind, scope.burnId);
    case 'stewardship':
    case 'unit':
      return selectUnit(database, scope.kind, scope.unitId);
    case 'client':
      return selectClient(database, scope.clientName);
  }
}

function selectCounts(
  database: Database,
  { units, recordIds, excludedRecords }: ExportSelection,
  table: ExportTable,
): SelectQueryBuilder<Tables, ExportTable, TableCounts> {
  const unitIds = units.map(unit => unit.id);
  const excludedIds = excludedRecords.map(record => record.id);
  const recordIdColumn = database.dynamic.ref(table === 'logEntries' ? 'burnId' : 'id');
  const isLockable = Object.values<ExportTable>(LOCKABLE_TABLES).includes(table);
  return database
    .selectFrom(table)
    .select(({ fn, lit, val }) => [
      val(table).as('table'),
      fn.countAll<number>().as('rowCount'),
      (isLockable ? fn.count<number>(database.dynamic.ref('digest')) : lit<number>(0)).as(
        'lockedCount',
      ),
    ])
    .where('unitId', 'in', selectIds(unitIds))
    .where('deleted', '=', false)
    .where(recordIdColumn, 'not in', selectIds(excludedIds))
    .$if(recordIds !== null, query => query.where(recordIdColumn, 'in', recordIds));
}

/** Counts the scope's records without reading them. Returns null as `resolveScope` does. */
export async function summarizeScope(
  database: Database,
  scope: ExportScope,
): Promise<ExportSummary | null> {
  const selection = await resolveScope(database, scope);
  if (!selection) {
    return null;
  }
  const counts = await selection.tables
    .map(table => selectCounts(database, selection, table))
    .reduce((union, query) => union.unionAll(query))
    .execute();
  return {
    scope,
    units: selection.units,
    rowCounts: counts.flatMap(({ table, rowCount }) => (rowCount > 0 ? [{ table, rowCount }] : [])),
    lockedRecordCount: sumNumbers(counts.map(count => count.lockedCount)),
    excludedRecordCount: selection.excludedRecords.length,
  };
}
