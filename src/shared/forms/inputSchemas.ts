import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH, type NumberRange } from '../../config/limits';
import { i18n } from '../../i18n';
import { formatMeasurement, type DisplayUnit } from '../preferences/unitPreferences';
import { parseCoordinates, type OptionalPoint } from '../utils/coordinates.utils';
import { formatNumber, parseNumber } from '../utils/number.utils';
import {
  collapseWhitespace,
  countCodePoints,
  removeUnstorableCharacters,
} from '../utils/text.utils';

/** Converts the text of one field to its stored value, or gives the message to show beside it. */
export type InputSchema<Value> = z.ZodType<Value, string>;

export interface NumberInputRules extends NumberRange {
  label: string;
  isMinExclusive?: boolean;
  isInteger?: boolean;
  /** The unit of the typed text. `min`, `max` and the result are in the stored unit. */
  unit?: DisplayUnit;
}

function rejectInput(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

function createLengthSchema(label: string, maxLength: number): InputSchema<string> {
  return z.string().superRefine((text, context) => {
    const excessLength = countCodePoints(text) - maxLength;
    if (excessLength > 0) {
      const values = { label, max: formatNumber(maxLength), excess: formatNumber(excessLength) };
      rejectInput(context, i18n.t('validation.tooLong', values));
    }
  });
}

/** Multi-line text. An empty field is "". */
export function createTextInput(label: string): InputSchema<string> {
  return z
    .string()
    .transform(text => removeUnstorableCharacters(text).trim())
    .pipe(createLengthSchema(label, MAX_TEXT_LENGTH));
}

/** One line of text. An empty field is null. */
export function createNameInput(label: string): InputSchema<string | null> {
  return z
    .string()
    .transform(text => collapseWhitespace(removeUnstorableCharacters(text)))
    .pipe(createLengthSchema(label, MAX_NAME_LENGTH))
    .transform(text => text || null);
}

function getNumberError(value: number, rules: NumberInputRules): string | null {
  const { label, min, max, unit } = rules;
  const formatLimit = (limit: number): string =>
    unit ? formatMeasurement(limit, unit) : formatNumber(limit);

  if (rules.isMinExclusive && value <= min) {
    return i18n.t('validation.notGreater', { label, min: formatLimit(min) });
  }
  if (value < min) {
    return i18n.t('validation.tooSmall', { label, min: formatLimit(min) });
  }
  if (value > max) {
    return i18n.t('validation.tooLarge', { label, max: formatLimit(max) });
  }
  if (rules.isInteger && !Number.isInteger(value)) {
    return i18n.t('validation.notWhole', { label });
  }
  return null;
}

/** An empty field is null, never 0. */
export function createNumberInput(rules: NumberInputRules): InputSchema<number | null> {
  return z.string().transform((text, context) => {
    const parsed = parseNumber(text);
    switch (parsed.status) {
      case 'empty':
        return null;
      case 'invalid':
        return rejectInput(context, i18n.t('validation.notANumber', { label: rules.label }));
      case 'ambiguous':
        return rejectInput(context, i18n.t('validation.ambiguousNumber', { text: text.trim() }));
      case 'valid': {
        const value = rules.unit ? rules.unit.toStored(parsed.value) : parsed.value;
        const error = getNumberError(value, rules);
        return error ? rejectInput(context, error) : value;
      }
    }
  });
}

/** An empty field has null for both coordinates. */
export const pointInput: InputSchema<OptionalPoint> = z.string().transform((text, context) => {
  const parsed = parseCoordinates(text);
  switch (parsed.status) {
    case 'empty':
      return { lat: null, lon: null };
    case 'valid':
      return parsed.coordinates;
    default:
      return rejectInput(context, i18n.t(`location.errors.${parsed.status}`));
  }
});

export function requireInput<Value>(
  label: string,
  schema: InputSchema<Value | null>,
): InputSchema<Value> {
  return schema.transform(
    (value, context) => value ?? rejectInput(context, i18n.t('validation.required', { label })),
  );
}
