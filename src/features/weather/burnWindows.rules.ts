import { millisecondsInHour } from 'date-fns/constants';
import type { FireAlert } from '../../services/api/endpoints/weather.api';
import type { ForecastHour, Prescription } from '../../services/records';
import {
  checkPrescription,
  listUnmeasuredParameters,
  type RxCheck,
  type RxParameter,
} from '../plans';

export type HourStatus = 'in_rx' | 'one_out' | 'more_out' | 'incomplete' | 'red_flag';

export interface CheckedHour extends ForecastHour {
  status: HourStatus;
  check: RxCheck;
  /** Prescribed parameters without a value in this hour, apart from the unchecked ones. */
  missingParameters: RxParameter[];
}

/** Consecutive hours with the status `in_rx`. */
export interface BurnWindow {
  startsAt: string;
  endsAt: string;
  hours: CheckedHour[];
}

export interface BurnOutlook {
  hours: CheckedHour[];
  /** In chronological order. */
  windows: BurnWindow[];
  /** Prescribed parameters that the forecast never carries. They rule out no hour. */
  uncheckedParameters: RxParameter[];
}

export interface OutlookInput {
  hours: ForecastHour[];
  alerts: FireAlert[];
  /** Hours that start before this timestamp are omitted. */
  currentHourStart: string;
}

export function truncateToHour(now: Date): string {
  return new Date(now.getTime() - (now.getTime() % millisecondsInHour)).toISOString();
}

function getHourEnd({ startsAt }: ForecastHour): string {
  return new Date(Date.parse(startsAt) + millisecondsInHour).toISOString();
}

/** Temperature, RH and wind are never listed: without them no hour can be a window. */
function listUncheckedParameters(prescription: Prescription, hours: ForecastHour[]): RxParameter[] {
  const isNeverForecast: Partial<Record<RxParameter, boolean>> = {
    fuel_moisture: true,
    gust: hours.every(hour => hour.gustMph === null),
    mixing_height: hours.every(hour => hour.mixingHeightFt === null),
  };
  const emptyCheck = checkPrescription(prescription, { source: 'forecast' });
  return listUnmeasuredParameters(emptyCheck).filter(parameter => isNeverForecast[parameter]);
}

function overlapsWarning(hour: ForecastHour, alerts: FireAlert[]): boolean {
  return alerts.some(
    ({ kind, startsAt, endsAt }) =>
      kind === 'red_flag_warning' && startsAt < getHourEnd(hour) && endsAt > hour.startsAt,
  );
}

function getRxStatus(violationCount: number, missingCount: number): HourStatus {
  if (violationCount > 0) {
    return violationCount === 1 ? 'one_out' : 'more_out';
  }
  return missingCount > 0 ? 'incomplete' : 'in_rx';
}

function findWindows(hours: CheckedHour[]): BurnWindow[] {
  const windows: BurnWindow[] = [];
  for (const hour of hours.filter(({ status }) => status === 'in_rx')) {
    const lastWindow = windows.at(-1);
    if (lastWindow?.endsAt === hour.startsAt) {
      lastWindow.hours.push(hour);
      lastWindow.endsAt = getHourEnd(hour);
    } else {
      windows.push({ startsAt: hour.startsAt, endsAt: getHourEnd(hour), hours: [hour] });
    }
  }
  return windows;
}

export function buildBurnOutlook(prescription: Prescription, input: OutlookInput): BurnOutlook {
  const uncheckedParameters = listUncheckedParameters(prescription, input.hours);

  function checkHour(hour: ForecastHour): CheckedHour {
    const check = checkPrescription(prescription, { source: 'forecast', ...hour });
    const missingParameters = listUnmeasuredParameters(check).filter(
      parameter => !uncheckedParameters.includes(parameter),
    );
    const status = overlapsWarning(hour, input.alerts)
      ? 'red_flag'
      : getRxStatus(check.violations.length, missingParameters.length);
    return { ...hour, status, check, missingParameters };
  }

  const hours = input.hours.filter(hour => hour.startsAt >= input.currentHourStart).map(checkHour);
  return { hours, windows: findWindows(hours), uncheckedParameters };
}

/** Returns the earliest of the longest windows. */
export function findLongestWindow(windows: BurnWindow[]): BurnWindow | null {
  const maxHourCount = Math.max(...windows.map(({ hours }) => hours.length));
  return windows.find(({ hours }) => hours.length === maxHourCount) ?? null;
}

/** Returns the earliest window of any of `plans`. */
export function findNextWindow<Plan extends Prescription>(
  plans: Plan[],
  input: OutlookInput,
): (BurnWindow & { plan: Plan }) | null {
  const windows = plans.flatMap(plan =>
    buildBurnOutlook(plan, input).windows.map(burnWindow => ({ ...burnWindow, plan })),
  );
  windows.sort((first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt));
  return windows[0] ?? null;
}
