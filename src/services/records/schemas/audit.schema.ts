import { z } from 'zod';
import {
  childEnvelopeFields,
  nameSchema,
  sha256Schema,
  textSchema,
  timestampSchema,
} from './common.schema';
import { unitSnapshotSchema } from './unit.schema';

const factorLevelSchema = z.literal([1, 2, 3]);

export const auditSchema = z.object({
  ...childEnvelopeFields,
  factors: z.object({
    slope: factorLevelSchema,
    fuelGroup: factorLevelSchema,
    ignition: factorLevelSchema,
    containment: factorLevelSchema,
    structures: factorLevelSchema,
    neighbors: factorLevelSchema,
    crew: factorLevelSchema,
  }),
  score: z.number(),
  rating: z.enum(['green', 'yellow', 'red']),
  auditedAt: timestampSchema,
  assessorName: nameSchema.nullable(),
  notes: textSchema.nullable(),
  unitSnapshot: unitSnapshotSchema.nullable(),
  digest: sha256Schema.nullable(),
});

export type Audit = z.infer<typeof auditSchema>;
export type AuditFactors = Audit['factors'];
export type AuditRating = Audit['rating'];
export type FactorLevel = z.infer<typeof factorLevelSchema>;
