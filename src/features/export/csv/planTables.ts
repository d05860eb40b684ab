import { i18n } from '../../../i18n';
import type { Plan } from '../../../services/records';
import {
  buildPlanSections,
  formatDirections,
  formatPlanStatus,
  formatPlanTitle,
  formatSignatureRole,
  getPlanTemplate,
  type PlanItem,
} from '../../plans';
import { createDigestColumns, createPhotoColumns, formatCsvTime } from './commonColumns';
import { convertValue, createCsvTable, type CsvContext, type CsvTable } from './csvTable';

interface FieldValue {
  value?: string;
  photoId?: string;
  listRowNumber?: number;
  detail?: string;
}

function listFieldValues(item: PlanItem): FieldValue[] {
  switch (item.type) {
    case 'text':
      return [{ value: item.text }];
    case 'photo':
      return [{ photoId: item.photoId }];
    case 'prescription':
      return item.rows.map(({ label, text }) => ({ detail: label, value: text }));
    case 'table':
      return item.rows.flatMap((row, rowIndex) =>
        row
          .map((value, index) => ({
            value,
            listRowNumber: rowIndex + 1,
            detail: item.columns[index],
          }))
          .filter(({ value }) => value !== ''),
      );
  }
}

function createPlanTable({ records, preferences }: CsvContext): CsvTable {
  const { temperature, speed } = preferences;
  return createCsvTable('plans', records.plans, {
    planTitle: formatPlanTitle,
    status: plan => formatPlanStatus(plan.status),
    template: plan => getPlanTemplate(plan).name,
    finalizedAt: plan => formatCsvTime(plan.finalizedAt),
    minTemperature: plan => convertValue(plan.rxTempMinF, temperature),
    maxTemperature: plan => convertValue(plan.rxTempMaxF, temperature),
    minRh: plan => plan.rxRhMin,
    maxRh: plan => plan.rxRhMax,
    minWind: plan => convertValue(plan.rxWindMinMph, speed),
    maxWind: plan => convertValue(plan.rxWindMaxMph, speed),
    maxGust: plan => convertValue(plan.rxGustMaxMph, speed),
    windHeight: plan =>
      i18n.t(`prescription:windHeights.${plan.rxWindHeight ?? 'as_reported'}.label`),
    windDirections: plan => formatDirections(plan.rxWindDirs),
    minFuelMoisture: plan => plan.rxFuelMoistureMin,
    maxFuelMoisture: plan => plan.rxFuelMoistureMax,
    minMixingHeight: plan => plan.rxMixingHeightMinFt,
    ...createDigestColumns(records),
    planId: plan => plan.id,
  });
}

function createFieldTable({ records, preferences }: CsvContext): CsvTable {
  const rows = records.plans.flatMap(plan =>
    buildPlanSections(plan, preferences).flatMap(section =>
      section.items.flatMap(item =>
        listFieldValues(item).map(fieldValue => ({ ...fieldValue, plan, section, item })),
      ),
    ),
  );
  return createCsvTable('planFields', rows, {
    planTitle: row => formatPlanTitle(row.plan),
    sectionNumber: row => row.section.number,
    section: row => row.section.title,
    field: row => row.item.label,
    listRowNumber: row => row.listRowNumber,
    detail: row => row.detail,
    value: row => row.value,
    ...createPhotoColumns(records),
    planId: row => row.plan.id,
  });
}

function createSignatureTable(plans: Plan[]): CsvTable {
  const rows = plans.flatMap(
    plan => plan.signatures?.map(signature => ({ ...signature, plan })) ?? [],
  );
  return createCsvTable('planSignatures', rows, {
    planTitle: row => formatPlanTitle(row.plan),
    role: row => formatSignatureRole(row.role),
    name: row => row.name,
    certificationNumber: row => row.certificationNumber,
    signedAt: row => row.path && formatCsvTime(row.signedAt),
    planId: row => row.plan.id,
  });
}

export function createPlanTables(context: CsvContext): CsvTable[] {
  return [
    createPlanTable(context),
    createFieldTable(context),
    createSignatureTable(context.records.plans),
  ];
}
