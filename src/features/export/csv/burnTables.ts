import { i18n } from '../../../i18n';
import type { ForecastHour } from '../../../services/records';
import type { UnitPreferences } from '../../../shared/preferences/unitPreferences';
import {
  buildTimeline,
  formatBurnStatus,
  formatEntryDetails,
  formatEntryTitle,
  formatReadingCheck,
  getReadingStatus,
} from '../../burns';
import { formatPlanTitle } from '../../plans';
import { createDigestColumns, createPhotoColumns, formatCsvTime } from './commonColumns';
import {
  convertValue,
  createCsvTable,
  type CsvColumns,
  type CsvContext,
  type CsvTable,
} from './csvTable';

const t = i18n.getFixedT(null, 'logEntries');

type WeatherValues = Pick<ForecastHour, 'tempF' | 'rh' | 'windMph' | 'gustMph' | 'windDirDeg'>;

function createWeatherColumns({ temperature, speed }: UnitPreferences): CsvColumns<WeatherValues> {
  return {
    temperature: row => convertValue(row.tempF, temperature),
    rh: row => row.rh,
    wind: row => convertValue(row.windMph, speed),
    gust: row => convertValue(row.gustMph, speed),
    windDirection: row => row.windDirDeg,
  };
}

function createBurnTable({ records }: CsvContext): CsvTable {
  const rows = records.burns.map(({ burn, plan }) => ({ ...burn, plan }));
  return createCsvTable('burns', rows, {
    status: burn => formatBurnStatus(burn.status),
    startedAt: burn => formatCsvTime(burn.startedAt, burn.timeZone),
    completedAt: burn => formatCsvTime(burn.completedAt, burn.timeZone),
    timeZone: burn => burn.timeZone,
    acresBurned: burn => burn.acresBurned,
    managerName: burn => burn.managerName,
    certificationNumber: burn => burn.certificationNumber,
    permitNumber: burn => burn.permitNumber,
    planTitle: burn => burn.plan && formatPlanTitle(burn.plan),
    planFingerprint: burn => burn.planDigest,
    ...createDigestColumns(records),
    burnId: burn => burn.id,
  });
}

function createEntryTable({ records, preferences }: CsvContext): CsvTable {
  const rows = records.burns.flatMap(({ burn, entries }) =>
    buildTimeline(burn, entries).map((item, index) => ({
      ...item.entry,
      burn,
      item,
      entryNumber: index + 1,
      psychrometer: item.entry.kindDetails?.kind === 'weather' ? item.entry.kindDetails : null,
    })),
  );
  return createCsvTable('logEntries', rows, {
    entryNumber: row => row.entryNumber,
    time: row => formatCsvTime(row.at, row.burn.timeZone),
    kind: formatEntryTitle,
    notes: row => row.text,
    details: row =>
      (row.kind === 'weather' ? [] : formatEntryDetails(row, row.burn, preferences))
        .map(({ label, value }) => `${label}: ${value}`)
        .join('; '),
    ...createWeatherColumns(preferences),
    adjustedWind: row => convertValue(row.adjustedWindMph, preferences.speed),
    fuelMoisture: row => row.fuelMoisture,
    wetBulb: row => convertValue(row.psychrometer?.wetBulbF ?? null, preferences.temperature),
    elevation: row => row.psychrometer?.elevationFt,
    rxCheck(row) {
      const status = getReadingStatus(row, row.burn.prescriptionSnapshot);
      return status === 'unchecked' ? null : t(`reading.statuses.${status}`);
    },
    rxDetails: row =>
      formatReadingCheck(row, row.burn.prescriptionSnapshot, preferences).join('; '),
    weatherSource: row => row.weatherSource && t(`reading.sources.${row.weatherSource}`),
    stationId: row => row.stationId,
    stationName: row => row.stationName,
    stationDistance: row => row.stationDistanceMi,
    observedAt: row => formatCsvTime(row.observedAt, row.burn.timeZone),
    recordedAt: row => formatCsvTime(row.recordedAt, row.burn.timeZone),
    afterCompletion: ({ item }) =>
      item.afterCompletion && t(`labels.afterCompletion.${item.afterCompletion}`),
    replacementIds: row => row.item.replacementIds.join(' '),
    correctsEntryId: row => row.correctsEntryId,
    correctionReason: row => row.correctionReason,
    ...createPhotoColumns(records),
    entryId: row => row.id,
    burnId: row => row.burnId,
  });
}

function createForecastTable({ records, preferences }: CsvContext): CsvTable {
  const rows = records.burns
    .flatMap(burnFile => burnFile.entries)
    .flatMap(({ kindDetails: forecast, burnId }) =>
      forecast?.kind === 'forecast'
        ? forecast.hours.map(hour => ({ ...hour, forecast, burnId }))
        : [],
    );
  return createCsvTable('forecastHours', rows, {
    time: row => formatCsvTime(row.startsAt, row.forecast.timeZone),
    ...createWeatherColumns(preferences),
    rainChance: row => row.rainChance,
    mixingHeight: row => row.mixingHeightFt,
    transportWind: row => convertValue(row.transportWindMph, preferences.speed),
    transportWindDirection: row => row.transportWindDirDeg,
    dispersionIndex: row => row.dispersionIndex,
    issuedAt: row => formatCsvTime(row.forecast.issuedAt, row.forecast.timeZone),
    burnId: row => row.burnId,
  });
}

export function createBurnTables(context: CsvContext): CsvTable[] {
  return [createBurnTable(context), createEntryTable(context), createForecastTable(context)];
}
