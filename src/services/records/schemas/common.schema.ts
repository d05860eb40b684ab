import { z } from 'zod';
import {
  DEGREES_RANGE,
  LATITUDE_RANGE,
  LONGITUDE_RANGE,
  MAX_NAME_LENGTH,
  MAX_TEXT_LENGTH,
  MIXING_HEIGHT_FT_RANGE,
  PERCENT_RANGE,
  TEMPERATURE_F_RANGE,
  WIND_MPH_RANGE,
  type NumberRange,
} from '../../../config/limits';
import { COMPASS_DIRECTIONS } from '../../../shared/utils/compass.utils';
import { countCodePoints, removeUnstorableCharacters } from '../../../shared/utils/text.utils';

function createStringSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine(text => countCodePoints(text) <= maxLength, `exceeds ${maxLength} characters`)
    .refine(
      text => removeUnstorableCharacters(text) === text,
      'contains U+0000 or an unpaired surrogate',
    );
}

export function createRangeSchema({ min, max }: NumberRange): z.ZodNumber {
  return z.number().min(min).max(max);
}

export const idSchema = z.guid().lowercase();
/** UTC with milliseconds, as `Date.toISOString` writes it. Text order equals time order. */
export const timestampSchema = z.iso.datetime({ precision: 3 });
export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);
export const nameSchema = createStringSchema(MAX_NAME_LENGTH);
export const requiredNameSchema = nameSchema.min(1);
export const textSchema = createStringSchema(MAX_TEXT_LENGTH);

export const temperatureFSchema = createRangeSchema(TEMPERATURE_F_RANGE);
export const percentSchema = createRangeSchema(PERCENT_RANGE);
export const windMphSchema = createRangeSchema(WIND_MPH_RANGE);
export const degreesSchema = createRangeSchema(DEGREES_RANGE);
export const mixingHeightFtSchema = createRangeSchema(MIXING_HEIGHT_FT_RANGE);
export const compassDirectionSchema = z.enum(COMPASS_DIRECTIONS);

export const pointFields = {
  lat: createRangeSchema(LATITUDE_RANGE).nullable(),
  lon: createRangeSchema(LONGITUDE_RANGE).nullable(),
};

/** Fields of every synced record. */
export const envelopeFields = { id: idSchema, updatedAt: timestampSchema, deleted: z.boolean() };

/** Fields of every synced record except a unit. */
export const childEnvelopeFields = { ...envelopeFields, unitId: idSchema };
