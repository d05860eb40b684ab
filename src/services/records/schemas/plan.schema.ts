import { z } from 'zod';
import { MAX_LIST_LENGTH } from '../../../config/limits';
import { COMPASS_DIRECTIONS } from '../../../shared/utils/compass.utils';
import {
  childEnvelopeFields,
  compassDirectionSchema,
  idSchema,
  mixingHeightFtSchema,
  nameSchema,
  percentSchema,
  requiredNameSchema,
  sha256Schema,
  temperatureFSchema,
  textSchema,
  timestampSchema,
  windMphSchema,
} from './common.schema';
import { unitSnapshotSchema } from './unit.schema';

export const TEMPLATE_IDS = ['MO_MDC', 'TX', 'FL_FFS', 'AL_AFC', 'GA', 'NWCG'] as const;
export const WIND_HEIGHTS = [
  'as_reported',
  'twenty_foot',
  'eye_level_open',
  'eye_level_sheltered',
] as const;

export const prescriptionSchema = z.object({
  rxTempMinF: temperatureFSchema.nullable(),
  rxTempMaxF: temperatureFSchema.nullable(),
  rxRhMin: percentSchema.nullable(),
  rxRhMax: percentSchema.nullable(),
  rxWindMinMph: windMphSchema.nullable(),
  rxWindMaxMph: windMphSchema.nullable(),
  /** Sectors that the wind may come from. */
  rxWindDirs: z.array(compassDirectionSchema).max(COMPASS_DIRECTIONS.length),
  rxFuelMoistureMin: percentSchema.nullable(),
  rxFuelMoistureMax: percentSchema.nullable(),
  rxGustMaxMph: windMphSchema.nullable(),
  rxMixingHeightMinFt: mixingHeightFtSchema.nullable(),
  /** Null means `as_reported`. */
  rxWindHeight: z.enum(WIND_HEIGHTS).nullable(),
});

const RANGE_KEYS = [
  ['rxTempMinF', 'rxTempMaxF'],
  ['rxRhMin', 'rxRhMax'],
  ['rxWindMinMph', 'rxWindMaxMph'],
  ['rxFuelMoistureMin', 'rxFuelMoistureMax'],
] as const;

/** Text, select and date fields hold a string. A list holds rows keyed by column. */
const fieldValueSchema = z.union([
  textSchema,
  z.number(),
  z.array(z.record(nameSchema, textSchema)).max(MAX_LIST_LENGTH),
  z.object({ photoId: idSchema }),
]);

const signatureSchema = z.object({
  role: z.enum(['burn_manager', 'witness', 'technical_reviewer', 'agency_administrator']),
  name: requiredNameSchema,
  certificationNumber: nameSchema.nullable(),
  /** SVG path data with absolute M and L commands in a 600 × 200 box. Null if nothing was drawn. */
  path: textSchema.nullable(),
  signedAt: timestampSchema,
});

export const planSchema = z
  .object({
    ...childEnvelopeFields,
    ...prescriptionSchema.shape,
    templateId: z.enum(TEMPLATE_IDS),
    templateVersion: z.int32().min(1).nullable(),
    title: nameSchema.nullable(),
    status: z.enum(['draft', 'final', 'archived']),
    /** An empty field has no key. */
    fields: z.record(nameSchema, fieldValueSchema),
    finalizedAt: timestampSchema.nullable(),
    /** In a Draft, the unit that prefilled it. Finalizing replaces it with the current unit. */
    unitSnapshot: unitSnapshotSchema.nullable(),
    signatures: z.array(signatureSchema).max(MAX_LIST_LENGTH).nullable(),
    digest: sha256Schema.nullable(),
    sourcePlanId: idSchema.nullable(),
    isConflictCopy: z.boolean().nullable(),
  })
  .superRefine((plan, context) => {
    if (plan.status === 'draft') {
      return;
    }
    for (const [minKey, maxKey] of RANGE_KEYS) {
      if ((plan[minKey] ?? -Infinity) > (plan[maxKey] ?? Infinity)) {
        context.addIssue({ code: 'custom', path: [minKey], message: `is greater than ${maxKey}` });
      }
    }
  });

export type TemplateId = (typeof TEMPLATE_IDS)[number];
export type WindHeight = (typeof WIND_HEIGHTS)[number];
export type Prescription = z.infer<typeof prescriptionSchema>;
export type PlanFieldValue = z.infer<typeof fieldValueSchema>;
export type Signature = z.infer<typeof signatureSchema>;
export type Plan = z.infer<typeof planSchema>;
