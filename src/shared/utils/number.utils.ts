export type ParsedNumber =
  | { status: 'valid'; value: number }
  | { status: 'empty' | 'invalid' | 'ambiguous' };

const PLAIN_NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)$/;
/** 1,200 or 12 000.5 */
const GROUPED_NUMBER = /^[+-]?[1-9]\d{0,2}((,\d{3})+|( \d{3})+)(\.\d*)?$/;
/** 40,5 or 0,125: the comma cannot be a thousands separator. */
const DECIMAL_COMMA_NUMBER = /^[+-]?(\d*,\d{1,2}|0?,\d+)$/;
const DIGITS_AND_SEPARATORS = /^[+-]?[,. ]*\d[\d,. ]*$/;

/** Reads a number as people type it. Empty text is never 0, and unclear separators are refused. */
export function parseNumber(input: string): ParsedNumber {
  const text = input.trim().replace(/\s/g, ' ').replace(/^[−–]/, '-');
  if (text === '') {
    return { status: 'empty' };
  }
  if (PLAIN_NUMBER.test(text) || GROUPED_NUMBER.test(text)) {
    return { status: 'valid', value: Number(text.replace(/[, ]/g, '')) };
  }
  if (DECIMAL_COMMA_NUMBER.test(text)) {
    return { status: 'valid', value: Number(text.replace(',', '.')) };
  }
  return { status: DIGITS_AND_SEPARATORS.test(text) ? 'ambiguous' : 'invalid' };
}

export function roundNumber(value: number, decimals: number): number {
  // Adding 0 converts -0 to 0.
  return Number(value.toFixed(decimals)) + 0;
}

const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 12 });

/** Formats with thousands separators and without trailing zeros: "1,840", "16.5". */
export function formatNumber(value: number, maxDecimals = 2): string {
  return numberFormat.format(roundNumber(value, maxDecimals));
}

/** Formats the initial text of a number field. Null is an empty field. */
export function formatNumberInput(value: number | null, maxDecimals = 4): string {
  return value === null ? '' : String(roundNumber(value, maxDecimals));
}

export function sumNumbers(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}
