import Papa from 'papaparse';
import { i18n } from '../../../i18n';
import type { csv } from '../../../i18n/locales/en';
import type { DisplayUnit, UnitPreferences } from '../../../shared/preferences/unitPreferences';
import { roundNumber } from '../../../shared/utils/number.utils';
import type { CheckedRecords } from '../export.types';

/** Null and undefined are an empty cell. */
export type CsvValue = string | number | null | undefined;
export type CsvHeader = keyof typeof csv.headers;

/** Maps each header's translation key to the column's value, in column order. */
export type CsvColumns<Row> = Partial<Record<CsvHeader, (row: Row) => CsvValue>>;

export interface CsvContext {
  records: CheckedRecords;
  preferences: UnitPreferences;
}

/** The rows of one record type in one unit. */
export interface CsvTable {
  name: keyof typeof csv.files;
  headers: CsvHeader[];
  /** Each function formats one row, so that a long table can be written in steps. */
  rowFormatters: Array<() => CsvValue[]>;
}

const LINE_ENDING = '\r\n';
const CONVERTED_DECIMALS = 4;

const ESCAPED_TEXT_PATTERNS = [
  // A formula. Papa Parse's default pattern misses one with leading whitespace or a line break.
  /^(\s*[=+\-@]|[\t\r])/,
  // An identifier that loses digits as a number: 00421, 1234567890123456, 27E104.
  /^(0\d+|\d{12,}|\d+[eE]\d+)$/,
  // An identifier that a spreadsheet converts to a date: 12-3, 2027-04, 1/9/27, 4-2027.
  /^(\d{1,4}[-/]\d{1,2}([-/]\d{1,4})?|\d{1,2}[-/]\d{4})$/,
  // The escape character itself, so that removing one always restores the original text.
  /^'/,
];
const TEXT_TO_ESCAPE = new RegExp(ESCAPED_TEXT_PATTERNS.map(({ source }) => source).join('|'));

export function createCsvTable<Row>(
  name: CsvTable['name'],
  rows: Row[],
  columns: CsvColumns<Row>,
): CsvTable {
  const getters = Object.values(columns);
  return {
    name,
    headers: Object.keys(columns) as CsvHeader[],
    rowFormatters: rows.map(row => () => getters.map(getValue => getValue(row))),
  };
}

export function convertValue(storedValue: number | null, unit: DisplayUnit): number | null {
  return storedValue === null ? null : roundNumber(unit.toDisplay(storedValue), CONVERTED_DECIMALS);
}

export function formatHeader(header: CsvHeader, { temperature, speed }: UnitPreferences): string {
  return i18n.t(`csv:headers.${header}`, { temperature: temperature.symbol, speed: speed.symbol });
}

/** Returns complete lines. Escaped text starts with an apostrophe; numbers are never escaped. */
export function serializeCsvRows(rows: CsvValue[][]): string {
  return Papa.unparse(rows, { escapeFormulae: TEXT_TO_ESCAPE, newline: LINE_ENDING }) + LINE_ENDING;
}
