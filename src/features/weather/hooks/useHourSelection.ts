import { useMemo, useState } from 'react';
import { findLongestWindow, type BurnOutlook, type CheckedHour } from '../burnWindows.rules';
import { buildGridRows, type DayPeriod, type GridRow } from '../hourGrid.rules';

export interface HourSelection {
  /** The displayed period. It follows `selectedHour` from day into night. */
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

function findRow(rows: GridRow[], hour: CheckedHour | undefined): GridRow | undefined {
  return hour && rows.find(row => row.columns.flat().includes(hour));
}

/** Starts with no hour selected, in the period of the longest window. */
export function useHourSelection({ hours, windows }: BurnOutlook, timeZone: string): HourSelection {
  const allRows = useMemo(() => buildGridRows(hours, timeZone), [hours, timeZone]);
  const [selectedStartsAt, selectHour] = useState<string>();
  const [chosenPeriod, setChosenPeriod] = useState(
    () => findRow(allRows, findLongestWindow(windows)?.hours[0])?.period ?? 'day',
  );

  const selectedIndex = hours.findIndex(hour => hour.startsAt === selectedStartsAt);
  const selectedRow = findRow(allRows, hours[selectedIndex]);
  const period = selectedRow?.period ?? chosenPeriod;
  const rows = useMemo(() => allRows.filter(row => row.period === period), [allRows, period]);
  return {
    period,
    rows,
    selectedRow,
    selectedHour: hours[selectedIndex],
    previousHour: hours[selectedIndex - 1],
    nextHour: hours[selectedIndex + 1],
    selectHour,
    selectPeriod(newPeriod) {
      setChosenPeriod(newPeriod);
      selectHour(undefined);
    },
  };
}
