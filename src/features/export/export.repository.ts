import {
  findRecord,
  type BurnRow,
  type Database,
  type PhotoRow,
  type UnitRow,
} from '../../services/records';
import { listAudits } from '../audits';
import { listBurns, listLogEntries } from '../burns';
import { getPlanPhotoIds, listPlans } from '../plans';
import { listSpeciesEntries, listTrees, listWaterObservations } from '../stewardship';
import type { BurnFile, ExportSelection, ExportTable, UnitRecords } from './export.types';
import { findBurnAttachments } from './scope.repository';

async function readPhotos(
  database: Database,
  { plans, burns, speciesEntries }: Omit<UnitRecords, 'photosById'>,
): Promise<Map<string, PhotoRow | null>> {
  const entries = [...burns.flatMap(burnFile => burnFile.entries), ...speciesEntries];
  const photoIds = [
    ...plans.flatMap(getPlanPhotoIds),
    ...entries.flatMap(entry => entry.photoId ?? []),
  ];
  const photosById = new Map<string, PhotoRow | null>();
  for (const photoId of new Set(photoIds)) {
    photosById.set(photoId, await findRecord(database, 'photos', photoId));
  }
  return photosById;
}

async function readBurnFile(
  database: Database,
  burn: BurnRow,
  excludedIds: Set<string>,
): Promise<BurnFile> {
  const { plan, audit } = await findBurnAttachments(database, burn);
  const isPlanExcluded = plan !== null && excludedIds.has(plan.id);
  const isAuditExcluded = audit !== null && excludedIds.has(audit.id);
  return {
    burn,
    entries: await listLogEntries(database, burn.id),
    plan: isPlanExcluded ? null : plan,
    audit: isAuditExcluded ? null : audit,
    isPlanExcluded,
    isAuditExcluded,
  };
}

/** Reads the records of `unit` that `selection` covers. */
export async function readUnitRecords(
  database: Database,
  { tables, recordIds, excludedRecords }: ExportSelection,
  unit: UnitRow,
): Promise<UnitRecords> {
  const excludedIds = new Set(
    excludedRecords.filter(record => record.unitId === unit.id).map(record => record.id),
  );

  async function readTable<Row extends { id: string; deleted: boolean }>(
    table: ExportTable,
    listRows: (database: Database, unitId: string) => Promise<Row[]>,
  ): Promise<Row[]> {
    const rows = tables.includes(table) ? await listRows(database, unit.id) : [];
    return rows.filter(
      row => !row.deleted && !excludedIds.has(row.id) && (recordIds?.includes(row.id) ?? true),
    );
  }

  const burns: BurnFile[] = [];
  for (const burn of await readTable('burns', listBurns)) {
    burns.push(await readBurnFile(database, burn, excludedIds));
  }
  const records = {
    unit,
    burns,
    plans: await readTable('plans', listPlans),
    audits: await readTable('audits', listAudits),
    trees: await readTable('trees', listTrees),
    waterObservations: await readTable('waterObservations', listWaterObservations),
    speciesEntries: await readTable('speciesEntries', listSpeciesEntries),
    excludedRecordCount: excludedIds.size,
  };
  return { ...records, photosById: await readPhotos(database, records) };
}
