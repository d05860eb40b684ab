import { millisecondsInHour } from 'date-fns/constants';
import { formatLocalIso } from '../../shared/utils/date.utils';
import type { CheckedHour } from './burnWindows.rules';

export type DayPeriod = 'day' | 'night';

export const COLUMN_COUNT = 12;
/** The local hour of the first column. A night runs into the next calendar date. */
export const PERIOD_START_HOURS: Record<DayPeriod, number> = { day: 7, night: 19 };

export interface GridRow {
  period: DayPeriod;
  /** The local date on which the period starts: "2027-01-09". */
  date: string;
  /** One array per clock hour. A daylight saving change leaves one empty or puts two hours in it. */
  columns: CheckedHour[][];
}

/** Groups chronological `hours` into alternating day and night rows by the clock in `timeZone`. */
export function buildGridRows(hours: CheckedHour[], timeZone: string): GridRow[] {
  const rows: GridRow[] = [];
  for (const hour of hours) {
    // Treating the clock time as UTC makes the arithmetic independent of daylight saving.
    const clockTimeMs = Date.parse(`${formatLocalIso(hour.startsAt, timeZone)}Z`);
    const shiftedTime = new Date(clockTimeMs - PERIOD_START_HOURS.day * millisecondsInHour);
    const period = shiftedTime.getUTCHours() < COLUMN_COUNT ? 'day' : 'night';
    const date = shiftedTime.toISOString().slice(0, 10);

    let row = rows.at(-1);
    if (row?.period !== period || row.date !== date) {
      row = { period, date, columns: Array.from({ length: COLUMN_COUNT }, () => []) };
      rows.push(row);
    }
    row.columns[shiftedTime.getUTCHours() % COLUMN_COUNT]?.push(hour);
  }
  return rows;
}
