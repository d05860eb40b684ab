import { useMemo, useState } from 'react';
import { findLongestWindow, type BurnOutlook, type CheckedHour } from '../burnWindows.rules';
import { buildGridRows, type DayPeriod, type GridRow } from '../hourGrid.rules';

export interface HourSelection {
  /** The period that contains `selectedHour`. */
  period: DayPeriod;
  /** The rows of `period`. */
  rows: GridRow[];
  selectedRow?: GridRow;
  selectedHour?: CheckedHour;
  previousHour?: CheckedHour;
  nextHour?: CheckedHour;
  selectHour(startsAt: string | undefined): void;
  selectPeriod(period: DayPeriod): void;
}

function getFirstHour(row: GridRow | undefined): CheckedHour | undefined {
  return row?.columns.flat()[0];
}

/** The initial selection is the start of the longest window, or else the first daytime hour. */
export function useHourSelection({ hours, windows }: BurnOutlook, timeZone: string): HourSelection {
  const allRows = useMemo(() => buildGridRows(hours, timeZone), [hours, timeZone]);
  const [selectedStartsAt, selectHour] = useState<string>();
  const listRows = (period: DayPeriod): GridRow[] => allRows.filter(row => row.period === period);

  const selectedHour =
    hours.find(hour => hour.startsAt === selectedStartsAt) ??
    findLongestWindow(windows)?.hours[0] ??
    getFirstHour(listRows('day')[0] ?? allRows[0]);
  const selectedIndex = hours.findIndex(hour => hour === selectedHour);
  const selectedRow = allRows.find(row => row.columns.flat().some(hour => hour === selectedHour));
  const selectedPeriod = selectedRow?.period ?? 'day';
  return {
    period: selectedPeriod,
    rows: listRows(selectedPeriod),
    selectedRow,
    selectedHour,
    previousHour: hours[selectedIndex - 1],
    nextHour: hours[selectedIndex + 1],
    selectHour,
    selectPeriod(period) {
      const rows = listRows(period);
      const row = rows.find(({ date }) => date === selectedRow?.date) ?? rows[0];
      selectHour(getFirstHour(row)?.startsAt);
    },
  };
}
