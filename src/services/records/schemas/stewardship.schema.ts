import { z } from 'zod';
import { MAX_DBH_INCHES, STEM_COUNT_RANGE } from '../../../config/limits';
import {
  childEnvelopeFields,
  createRangeSchema,
  idSchema,
  nameSchema,
  pointFields,
  requiredNameSchema,
  textSchema,
  timestampSchema,
} from './common.schema';

export const TREE_CONDITIONS = ['good', 'fair', 'poor', 'dead'] as const;
export const WATER_TYPES = ['pond', 'stream', 'spring', 'wetland', 'other'] as const;
export const SPECIES_CATEGORIES = ['plant', 'bird', 'insect'] as const;

export const treeSchema = z.object({
  ...childEnvelopeFields,
  ...pointFields,
  species: requiredNameSchema,
  dbhIn: z.number().positive().max(MAX_DBH_INCHES),
  count: createRangeSchema(STEM_COUNT_RANGE).int(),
  condition: z.enum(TREE_CONDITIONS),
  observedAt: timestampSchema.nullable(),
});

export const waterObservationSchema = z.object({
  ...childEnvelopeFields,
  type: z.enum(WATER_TYPES),
  condition: nameSchema,
  notes: textSchema,
  observedAt: timestampSchema,
});

const speciesSuggestionSchema = z.object({
  name: requiredNameSchema,
  scientificName: nameSchema.nullable(),
  confidence: z.number().min(0).max(1),
});

export const speciesEntrySchema = z
  .object({
    ...childEnvelopeFields,
    ...pointFields,
    photoId: idSchema.nullable(),
    category: z.enum(SPECIES_CATEGORIES).nullable(),
    commonName: requiredNameSchema.nullable(),
    scientificName: nameSchema.nullable(),
    nameSource: z.enum(['suggested', 'typed']).nullable(),
    /** Null until identification has run on the current photo and category. */
    aiSuggestions: z.array(speciesSuggestionSchema).max(3).nullable(),
    confirmed: z.boolean(),
    observedAt: timestampSchema,
  })
  .refine(entry => !entry.confirmed || entry.commonName !== null, {
    path: ['commonName'],
    message: 'is required when confirmed is true',
  });

export type Tree = z.infer<typeof treeSchema>;
export type WaterObservation = z.infer<typeof waterObservationSchema>;
export type SpeciesSuggestion = z.infer<typeof speciesSuggestionSchema>;
export type SpeciesEntry = z.infer<typeof speciesEntrySchema>;
