import { i18n } from '../../../../i18n';
import type { SpeciesEntry, Tree, WaterObservation } from '../../../../services/records';
import { formatCoordinates } from '../../../../shared/utils/coordinates.utils';
import { formatDateTime, formatInstant } from '../../../../shared/utils/date.utils';
import { formatNumber } from '../../../../shared/utils/number.utils';
import { joinDetails } from '../../../../shared/utils/text.utils';
import {
  calculateBasalArea,
  calculateSpeciesTotals,
  calculateTreeTotal,
  formatMatch,
  formatNameSource,
  formatSpeciesCategory,
  formatSpeciesName,
  formatSpeciesStatus,
  formatTreeCondition,
  formatWaterType,
  getConfirmedConfidence,
  STEWARDSHIP_TABLES,
} from '../../../stewardship';
import { formatRowCount, joinLines } from '../../export.format';
import type { UnitRecords } from '../../export.types';
import { createFactGrid } from '../blocks/factGrid';
import { createCompactTable, createTotalRow } from '../blocks/tableBlocks';
import { createCaption, createNumberedSections, createTitleBlock } from '../blocks/textBlocks';
import type { PdfBlock } from '../PdfCanvas';
import { TEXT_STYLES } from '../pdfStyles';
import type { PdfPart } from '../renderPdf';
import type { PartContext } from './partContext';
import { createPhotoSections } from './photos';
import { createFact, listUnitFacts } from './unitFacts';

const t = i18n.getFixedT(null, ['stewardship', 'pdf']);

const basalAreaFormat = new Intl.NumberFormat('en-US', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

function formatTotalRow(label: string, total: ReturnType<typeof calculateTreeTotal>): string[] {
  return [
    label,
    formatNumber(total.stemCount),
    formatNumber(total.deadStemCount),
    basalAreaFormat.format(total.basalAreaSqFt),
  ];
}

function createTotalsTable(trees: Tree[]): PdfBlock[] {
  const rows = calculateSpeciesTotals(trees).map(total => formatTotalRow(total.species, total));
  const totalRow = createTotalRow(formatTotalRow(t('pdf:total'), calculateTreeTotal(trees)));
  return createCompactTable(
    [
      { header: t('trees.species') },
      { header: t('trees.stems'), width: 80, align: 'right' },
      { header: t('pdf:stewardship.deadStems'), width: 90, align: 'right' },
      { header: t('pdf:stewardship.basalArea'), width: 100, align: 'right' },
    ],
    rows.length > 0 ? [...rows, totalRow] : [],
  );
}

function createTreeTable(trees: Tree[]): PdfBlock[] {
  return createCompactTable(
    [
      { header: t('observed'), width: 68 },
      { header: t('trees.species') },
      { header: t('point'), width: 112 },
      { header: t('trees.condition'), width: 52 },
      { header: t('pdf:stewardship.dbh'), width: 46, align: 'right' },
      { header: t('trees.stems'), width: 52, align: 'right' },
      { header: t('pdf:stewardship.basalArea'), width: 78, align: 'right' },
    ],
    trees.map(tree => [
      tree.observedAt ? formatInstant(tree.observedAt, 'date') : '',
      tree.species,
      formatCoordinates(tree),
      formatTreeCondition(tree.condition),
      formatNumber(tree.dbhIn),
      formatNumber(tree.count),
      basalAreaFormat.format(calculateBasalArea(tree)),
    ]),
  );
}

function createWaterTable(observations: WaterObservation[]): PdfBlock[] {
  return createCompactTable(
    [
      { header: t('observed'), width: 68 },
      { header: t('waterObservations.type'), width: 60 },
      { header: t('waterObservations.condition'), width: 100 },
      { header: t('waterObservations.notes') },
    ],
    observations.map(({ observedAt, type, condition, notes }) => [
      formatInstant(observedAt, 'date'),
      formatWaterType(type),
      condition,
      notes,
    ]),
  );
}

function formatIdentification(entry: SpeciesEntry): string {
  const confidence = getConfirmedConfidence(entry);
  const match = confidence !== null && formatMatch(confidence);
  return joinLines([formatSpeciesStatus(entry), joinDetails([formatNameSource(entry), match])]);
}

function createSpeciesBlocks(entries: SpeciesEntry[]): PdfBlock[] {
  const table = createCompactTable(
    [
      { header: t('pdf:number'), width: 32, align: 'right' },
      { header: t('observed'), width: 68 },
      { header: t('speciesEntries.commonName') },
      { header: t('speciesEntries.scientificName') },
      { header: t('speciesEntries.category'), width: 46 },
      { header: t('pdf:stewardship.identification'), width: 106 },
      { header: t('point'), width: 64 },
    ],
    entries.map((entry, index) => [
      String(index + 1),
      formatInstant(entry.observedAt, 'date'),
      { text: formatSpeciesName(entry), style: TEXT_STYLES[entry.confirmed ? 'strong' : 'body'] },
      entry.scientificName ?? '',
      formatSpeciesCategory(entry),
      formatIdentification(entry),
      formatCoordinates(entry),
    ]),
  );
  return entries.length > 0 ? [createCaption(t('pdf:stewardship.nameSources')), ...table] : [];
}

/** Formats as "4 tree records · 1 species entry". Returns "" if there are no records. */
export function formatStewardshipCounts(records: UnitRecords): string {
  return joinDetails(
    STEWARDSHIP_TABLES.map(
      table => records[table].length > 0 && formatRowCount(table, records[table].length),
    ),
  );
}

export function createStewardshipPart(context: PartContext): PdfPart {
  const { unit, trees, waterObservations, speciesEntries } = context.records;
  const title = i18n.t('exporting:documents.stewardship');
  const photoItems = speciesEntries.map((entry, index) => ({
    photoId: entry.photoId,
    title: t('pdf:photos.entry', { number: index + 1, title: formatSpeciesName(entry) }),
  }));
  return {
    recordLabel: title,
    unitName: unit.name,
    digest: null,
    blocks: [
      createTitleBlock(title, formatStewardshipCounts(context.records)),
      ...createFactGrid([
        ...listUnitFacts(unit),
        createFact(t('pdf:recordsAsOf'), formatDateTime(context.exportedAt)),
      ]),
      ...createNumberedSections([
        { title: t('pdf:stewardship.totals'), blocks: createTotalsTable(trees) },
        { title: t('trees.records'), blocks: createTreeTable(trees) },
        { title: t('waterObservations.title'), blocks: createWaterTable(waterObservations) },
        { title: t('speciesEntries.title'), blocks: createSpeciesBlocks(speciesEntries) },
        ...createPhotoSections(context, photoItems),
      ]),
    ],
  };
}
