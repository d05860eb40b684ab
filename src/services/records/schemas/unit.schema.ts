import { z } from 'zod';
import { MAX_ACRES } from '../../../config/limits';
import {
  envelopeFields,
  nameSchema,
  pointFields,
  requiredNameSchema,
  textSchema,
} from './common.schema';

/** The unit as it was when a record locked. Later edits to the unit do not change it. */
export const unitSnapshotSchema = z.object({
  name: requiredNameSchema,
  state: z
    .string()
    .regex(/^[A-Z]{2}$/)
    .nullable(),
  county: nameSchema.nullable(),
  acres: z.number().positive().max(MAX_ACRES),
  clientName: nameSchema.nullable(),
  ...pointFields,
});

export const unitSchema = z.object({
  ...envelopeFields,
  ...unitSnapshotSchema.shape,
  notes: textSchema,
});

export type UnitSnapshot = z.infer<typeof unitSnapshotSchema>;
export type Unit = z.infer<typeof unitSchema>;
