import { roundNumber } from '../../../shared/utils/number.utils';
import {
  calculateBasalArea,
  formatNameSource,
  formatSpeciesCategory,
  formatSpeciesStatus,
  formatTreeCondition,
  formatWaterType,
  getConfirmedConfidence,
} from '../../stewardship';
import { formatSuggestions } from '../export.format';
import { createPhotoColumns, formatCsvTime, POINT_COLUMNS } from './commonColumns';
import { createCsvTable, type CsvContext, type CsvTable } from './csvTable';

export function createStewardshipTables({ records }: CsvContext): CsvTable[] {
  return [
    createCsvTable('trees', records.trees, {
      observedAt: tree => formatCsvTime(tree.observedAt),
      species: tree => tree.species,
      dbh: tree => tree.dbhIn,
      stemCount: tree => tree.count,
      condition: tree => formatTreeCondition(tree.condition),
      basalArea: tree => roundNumber(calculateBasalArea(tree), 4),
      ...POINT_COLUMNS,
      recordId: tree => tree.id,
    }),
    createCsvTable('waterObservations', records.waterObservations, {
      observedAt: observation => formatCsvTime(observation.observedAt),
      waterType: observation => formatWaterType(observation.type),
      condition: observation => observation.condition,
      notes: observation => observation.notes,
      recordId: observation => observation.id,
    }),
    createCsvTable('speciesEntries', records.speciesEntries, {
      observedAt: entry => formatCsvTime(entry.observedAt),
      commonName: entry => entry.commonName,
      scientificName: entry => entry.scientificName,
      category: formatSpeciesCategory,
      status: formatSpeciesStatus,
      nameSource: formatNameSource,
      confidence: getConfirmedConfidence,
      suggestions: formatSuggestions,
      ...POINT_COLUMNS,
      ...createPhotoColumns(records),
      recordId: entry => entry.id,
    }),
  ];
}
