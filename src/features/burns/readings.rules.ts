import type { LogEntry, Prescription } from '../../services/records';
import { roundNumber } from '../../shared/utils/number.utils';
import { checkPrescription, listUnmeasuredParameters, type RxParameter } from '../plans';
import type { BurnProgress, LiveReading, ReadingStation, ReadingValues } from './burns.types';

/** `partial`: no measured value is out of range, but a prescribed parameter was not measured. */
export type ReadingStatus = 'out' | 'partial' | 'in' | 'unchecked';

export type ReadingFields = ReadingValues &
  Partial<ReadingStation> &
  Pick<LogEntry, 'weatherSource' | 'rxViolations' | 'adjustedWindMph'>;

function pickReadingValues(source: Partial<ReadingValues>): ReadingValues {
  return {
    tempF: source.tempF ?? null,
    rh: source.rh ?? null,
    windMph: source.windMph ?? null,
    gustMph: source.gustMph ?? null,
    windDirDeg: source.windDirDeg ?? null,
    fuelMoisture: source.fuelMoisture ?? null,
  };
}

function pickStation(source: ReadingStation): ReadingStation {
  const { stationId, stationName, stationDistanceMi, observedAt } = source;
  return { stationId, stationName, stationDistanceMi, observedAt };
}

function checkReading(
  values: ReadingValues,
  weatherSource: 'live' | 'manual',
  prescription: Prescription | null,
): ReadingFields {
  const check =
    prescription && checkPrescription(prescription, { ...values, source: weatherSource });
  return {
    ...values,
    weatherSource,
    rxViolations: check?.violations ?? null,
    adjustedWindMph: check?.adjustedWindMph ?? null,
  };
}

export function hasMeasurement(values: Partial<ReadingValues>): boolean {
  return Object.values(pickReadingValues(values)).some(value => value !== null);
}

export function createManualReading(
  values: Partial<ReadingValues>,
  prescription: Prescription | null,
): ReadingFields {
  return checkReading(pickReadingValues(values), 'manual', prescription);
}

export function createLiveReading(
  reading: LiveReading,
  prescription: Prescription | null,
): ReadingFields {
  const roundValue = (value: number | null): number | null =>
    value === null ? null : roundNumber(value, 0);
  const values = pickReadingValues({
    tempF: roundValue(reading.tempF),
    rh: roundValue(reading.rh),
    windMph: roundValue(reading.windMph),
    gustMph: roundValue(reading.gustMph),
    windDirDeg: reading.windDirDeg,
  });
  return {
    ...checkReading(values, 'live', prescription),
    ...pickStation(reading),
    observedAt: reading.observedAt && new Date(reading.observedAt).toISOString(),
  };
}

/** Returns the entry's values as a manual reading states them: with wind at the plan's height. */
export function getManualValues(entry: LogEntry, prescription: Prescription | null): ReadingValues {
  const values = pickReadingValues(entry);
  if (entry.weatherSource !== 'live' || !prescription) {
    return values;
  }
  const gustCheck = checkPrescription(prescription, { source: 'live', windMph: entry.gustMph });
  return {
    ...values,
    windMph: entry.adjustedWindMph ?? entry.windMph,
    gustMph: gustCheck.adjustedWindMph ?? entry.gustMph,
  };
}

/** Keeps the source and the check result of `original` only if no value differs from it. */
export function createCorrectedReading(
  original: LogEntry,
  values: Partial<ReadingValues>,
  prescription: Prescription | null,
): ReadingFields {
  const manualReading = createManualReading(values, prescription);
  const isUnchanged = Object.entries(getManualValues(original, prescription)).every(
    ([key, value]) => manualReading[key as keyof ReadingValues] === value,
  );
  if (!isUnchanged) {
    return manualReading;
  }
  const { weatherSource, rxViolations, adjustedWindMph } = original;
  return {
    ...pickReadingValues(original),
    ...pickStation(original),
    weatherSource,
    rxViolations,
    adjustedWindMph,
  };
}

/** Lists the parameters that `prescription` limits and `entry` has no value for. */
export function listMissingParameters(entry: LogEntry, prescription: Prescription): RxParameter[] {
  return listUnmeasuredParameters(checkPrescription(prescription, { ...entry, source: 'manual' }));
}

export function isOutOfRx({ rxViolations }: LogEntry): boolean {
  return rxViolations !== null && rxViolations.length > 0;
}

export function getReadingStatus(
  entry: LogEntry,
  prescription: Prescription | null,
): ReadingStatus {
  if (isOutOfRx(entry)) {
    return 'out';
  }
  if (entry.rxViolations === null || !prescription) {
    return 'unchecked';
  }
  return listMissingParameters(entry, prescription).length > 0 ? 'partial' : 'in';
}

/** True if `entry` is the burn's latest reading, is Out of Rx, and no note follows it. */
export function needsResponseNote(
  entry: LogEntry,
  { lastReadingAt, lastNoteAt }: BurnProgress,
): boolean {
  const hasLaterNote = lastNoteAt !== null && lastNoteAt >= entry.at;
  return isOutOfRx(entry) && entry.at === lastReadingAt && !hasLaterNote;
}
