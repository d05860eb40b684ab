import { z } from 'zod';
import { childEnvelopeFields, sha256Schema, timestampSchema } from './common.schema';

export const photoSchema = z.object({
  ...childEnvelopeFields,
  /** SHA-256 of the compressed file. */
  sha256: sha256Schema.nullable(),
  /** When the photo was taken with the camera or chosen from the library. */
  capturedAt: timestampSchema.nullable(),
  captureSource: z.enum(['camera', 'library']).nullable(),
});

export type Photo = z.infer<typeof photoSchema>;
