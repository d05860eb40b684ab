import { z } from 'zod';
import { MAX_ACRES } from '../../../config/limits';
import {
  childEnvelopeFields,
  idSchema,
  nameSchema,
  sha256Schema,
  timestampSchema,
} from './common.schema';
import { prescriptionSchema } from './plan.schema';
import { unitSnapshotSchema } from './unit.schema';

export const burnSchema = z.object({
  ...childEnvelopeFields,
  planId: idSchema.nullable(),
  /** Identifies the plan. After a conflict, `planId` may name a different version. */
  planDigest: sha256Schema.nullable(),
  status: z.enum(['active', 'mopup', 'complete', 'cancelled']),
  startedAt: timestampSchema,
  completedAt: timestampSchema.nullable(),
  acresBurned: z.number().min(0).max(MAX_ACRES).nullable(),
  managerName: nameSchema.nullable(),
  certificationNumber: nameSchema.nullable(),
  permitNumber: nameSchema.nullable(),
  /** IANA name, such as America/Chicago. */
  timeZone: nameSchema.nullable(),
  unitSnapshot: unitSnapshotSchema.nullable(),
  prescriptionSnapshot: prescriptionSchema.nullable(),
  /** The entries that existed at completion, in the order in which `digest` covers them. */
  entryIds: z.array(idSchema).nullable(),
  digest: sha256Schema.nullable(),
});

export type Burn = z.infer<typeof burnSchema>;
