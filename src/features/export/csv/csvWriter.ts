import { i18n } from '../../../i18n';
import type { Unit } from '../../../services/records';
import { splitIntoChunks } from '../chunks';
import { formatIsoDate } from '../export.format';
import type { ExportWriter, WriterContext } from '../exportWriter';
import { createAuditTable } from './auditTable';
import { createBurnTables } from './burnTables';
import { POINT_COLUMNS } from './commonColumns';
import {
  createCsvTable,
  formatHeader,
  serializeCsvRows,
  type CsvContext,
  type CsvTable,
} from './csvTable';
import { createPlanTables } from './planTables';
import { createStewardshipTables } from './stewardshipTables';

/** Excel reads a file without this as Windows-1252. */
const BYTE_ORDER_MARK = '\ufeff';
const ROWS_PER_STEP = 100;

function createUnitTable(units: Unit[]): CsvTable {
  return createCsvTable('units', units, {
    clientName: unit => unit.clientName,
    state: unit => unit.state,
    county: unit => unit.county,
    acres: unit => unit.acres,
    ...POINT_COLUMNS,
    notes: unit => unit.notes,
  });
}

function createTables(context: CsvContext, includesUnit: boolean): CsvTable[] {
  return [
    createUnitTable(includesUnit ? [context.records.unit] : []),
    ...createPlanTables(context),
    createAuditTable(context),
    ...createBurnTables(context),
    ...createStewardshipTables(context),
  ];
}

/** Writes one file for each record type that has rows. Each row starts with its unit's name. */
export function createCsvWriter(context: WriterContext): ExportWriter {
  const { scope, preferences, exportedAt, saveFile, reportProgress } = context;
  const includesUnit = scope.kind === 'unit' || scope.kind === 'client';
  const textChunksByFile = new Map<CsvTable['name'], string[]>();
  let subject = '';

  function appendRows({ name, headers, rowFormatters }: CsvTable, unit: Unit): void {
    const allHeaders = ['unitName', ...headers, 'unitId'] as const;
    const textChunks = textChunksByFile.get(name) ?? [
      BYTE_ORDER_MARK,
      serializeCsvRows([allHeaders.map(header => formatHeader(header, preferences))]),
    ];
    textChunks.push(
      serializeCsvRows(rowFormatters.map(formatRow => [unit.name, ...formatRow(), unit.id])),
    );
    textChunksByFile.set(name, textChunks);
  }

  return {
    async writeUnit(records) {
      subject = scope.kind === 'client' ? scope.clientName : records.unit.name;
      const steps = createTables({ records, preferences }, includesUnit).flatMap(table =>
        splitIntoChunks(table.rowFormatters, ROWS_PER_STEP).map(rowFormatters => ({
          ...table,
          rowFormatters,
        })),
      );
      for (const [stepIndex, step] of steps.entries()) {
        appendRows(step, records.unit);
        await reportProgress(stepIndex / steps.length);
      }
    },
    async finishExport() {
      for (const [name, textChunks] of textChunksByFile) {
        const description = `${i18n.t(`csv:files.${name}`)} ${formatIsoDate(exportedAt)}`;
        await saveFile(subject, description, textChunks.join(''));
      }
    },
  };
}
