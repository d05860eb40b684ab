import { addHours, startOfHour, subHours, subMinutes } from 'date-fns';

export interface SamplePoint {
  lat: number;
  lon: number;
}

const KILOMETERS_PER_MILE = 1.609344;
const METERS_PER_FOOT = 0.3048;
const FORECAST_HOUR_COUNT = 170;

/** Mid-afternoon values, starting with today. */
const SAMPLE_DAYS = [
  { tempF: 60, rh: 32, windMph: 19, windDirDeg: 225, rainChance: 0 },
  { tempF: 64, rh: 66, windMph: 13, windDirDeg: 160, rainChance: 70 },
  { tempF: 54, rh: 50, windMph: 14, windDirDeg: 320, rainChance: 15 },
  { tempF: 61, rh: 38, windMph: 11, windDirDeg: 325, rainChance: 5 },
  { tempF: 67, rh: 34, windMph: 9, windDirDeg: 355, rainChance: 0 },
  { tempF: 68, rh: 41, windMph: 12, windDirDeg: 230, rainChance: 10 },
  { tempF: 74, rh: 58, windMph: 21, windDirDeg: 185, rainChance: 45 },
  { tempF: 59, rh: 46, windMph: 12, windDirDeg: 275, rainChance: 10 },
];

type SampleHour = (typeof SAMPLE_DAYS)[number] & { startsAt: Date; mixingHeightFt: number };

const toCelsius = (fahrenheit: number): number => (fahrenheit - 32) / 1.8;
const toKmh = (mph: number): number => mph * KILOMETERS_PER_MILE;

/** Approximates the zone by longitude. */
export function getSampleTimeZone({ lon }: SamplePoint): string {
  if (lon > -102) {
    return lon > -85 ? 'America/New_York' : 'America/Chicago';
  }
  return lon > -114 ? 'America/Denver' : 'America/Los_Angeles';
}

function createSampleHours(point: SamplePoint, now: Date): SampleHour[] {
  const timeZone = getSampleTimeZone(point);
  const localHour = Number(
    now.toLocaleString('en-US', { hour: 'numeric', hourCycle: 'h23', timeZone }),
  );
  const midnight = subHours(startOfHour(now), localHour);
  const hours = SAMPLE_DAYS.flatMap((day, dayIndex) =>
    Array.from({ length: 24 }, (_, hour) => {
      // 0 at 1:30 PM, approaching 1 at night.
      const nightWeight = 1 - Math.exp(-(((hour - 13.5) / 5) ** 2));
      return {
        ...day,
        startsAt: addHours(midnight, dayIndex * 24 + hour),
        tempF: day.tempF - 22 * nightWeight,
        rh: day.rh + (92 - day.rh) * nightWeight,
        windMph: day.windMph * (1 - 0.7 * nightWeight),
        mixingHeightFt: 100 * Math.round(42 - 39 * nightWeight),
      };
    }),
  );
  return hours.slice(localHour, localHour + FORECAST_HOUR_COUNT);
}

/** The properties of `/gridpoints/{office}/{x},{y}`. */
export function createSampleGrid(point: SamplePoint, now: Date): object {
  const hours = createSampleHours(point, now);
  const createValues = (getValue: (hour: SampleHour) => number): object[] =>
    hours.map(hour => ({
      validTime: `${hour.startsAt.toISOString()}/PT1H`,
      value: getValue(hour),
    }));
  const createLayer = (unit: string, getValue: (hour: SampleHour) => number): object => ({
    uom: `wmoUnit:${unit}`,
    values: createValues(getValue),
  });
  return {
    updateTime: subMinutes(startOfHour(now), 55),
    temperature: createLayer('degC', hour => toCelsius(hour.tempF)),
    relativeHumidity: createLayer('percent', hour => hour.rh),
    windSpeed: createLayer('km_h-1', hour => toKmh(hour.windMph)),
    windGust: createLayer('km_h-1', hour => toKmh(hour.windMph * 1.35)),
    windDirection: createLayer('degree_(angle)', hour => hour.windDirDeg),
    probabilityOfPrecipitation: createLayer('percent', hour => hour.rainChance),
    mixingHeight: createLayer('m', hour => hour.mixingHeightFt * METERS_PER_FOOT),
    transportWindSpeed: createLayer('km_h-1', hour => toKmh(hour.windMph * 1.3)),
    transportWindDirection: createLayer('degree_(angle)', hour => hour.windDirDeg),
    dispersionIndex: {
      values: createValues(hour => Math.round((hour.mixingHeightFt * hour.windMph) / 900)),
    },
  };
}

/** The properties of one station report. */
export function createSampleReport(now: Date): object {
  const createMeasurement = (unit: string, value: number): object => ({
    unitCode: `wmoUnit:${unit}`,
    value,
    qualityControl: 'V',
  });
  return {
    timestamp: subMinutes(now, 4),
    temperature: createMeasurement('degC', toCelsius(58)),
    relativeHumidity: createMeasurement('percent', 34),
    windSpeed: createMeasurement('km_h-1', toKmh(18)),
    windGust: createMeasurement('km_h-1', toKmh(24)),
    windDirection: createMeasurement('degree_(angle)', 225),
  };
}

/** The properties of each active alert: one Red Flag Warning in Florida, and none elsewhere. */
export function createSampleAlerts({ lat, lon }: SamplePoint, now: Date): object[] {
  const isInFlorida = lat > 24 && lat < 30.65 && lon > -87.6 && lon < -79.8;
  const onset = subHours(startOfHour(now), 1);
  const ends = addHours(onset, 8);
  const warning = {
    id: 'sample-red-flag-warning',
    event: 'Red Flag Warning',
    status: 'Actual',
    messageType: 'Alert',
    effective: onset,
    onset,
    expires: ends,
    ends,
  };
  return isInFlorida ? [warning] : [];
}
