import { z } from 'zod';
import { MAX_DBH_INCHES, STEM_COUNT_RANGE } from '../../config/limits';
import { i18n } from '../../i18n';
import {
  SPECIES_CATEGORIES,
  TREE_CONDITIONS,
  WATER_TYPES,
  type SpeciesEntry,
  type SpeciesSuggestion,
  type Tree,
  type WaterObservation,
} from '../../services/records';
import {
  createNameInput,
  createNumberInput,
  createTextInput,
  pointInput,
  requireInput,
} from '../../shared/forms';
import { formatCoordinates } from '../../shared/utils/coordinates.utils';
import { formatNumberInput } from '../../shared/utils/number.utils';
import { findConfirmedSuggestion, getSpeciesCategory, type SpeciesEdits } from './species.rules';

const t = i18n.getFixedT(null, 'stewardship');

export const treeFormSchema = z.object({
  species: requireInput(t('trees.species'), createNameInput(t('trees.species'))),
  dbhIn: requireInput(
    t('trees.dbh'),
    createNumberInput({ label: t('trees.dbh'), min: 0, isMinExclusive: true, max: MAX_DBH_INCHES }),
  ),
  count: requireInput(
    t('trees.count'),
    createNumberInput({ label: t('trees.count'), ...STEM_COUNT_RANGE, isInteger: true }),
  ),
  condition: z.enum(TREE_CONDITIONS),
  observedAt: z.string(),
  point: pointInput,
});

export const waterFormSchema = z.object({
  type: z.enum(WATER_TYPES),
  condition: createNameInput(t('waterObservations.condition')).transform(text => text ?? ''),
  notes: createTextInput(t('waterObservations.notes')),
  observedAt: z.string(),
});

export const speciesFormSchema = z
  .object({
    photoId: z.string().nullable(),
    category: z.enum(SPECIES_CATEGORIES),
    commonName: createNameInput(t('speciesEntries.commonName')),
    scientificName: createNameInput(t('speciesEntries.scientificName')),
    observedAt: z.string(),
    point: pointInput,
  })
  .refine(({ photoId, commonName, scientificName }) => photoId ?? commonName ?? scientificName, {
    path: ['commonName'],
    message: t('speciesEntries.photoOrNameRequired'),
  });

export type TreeFormInput = z.input<typeof treeFormSchema>;
export type TreeFormOutput = z.output<typeof treeFormSchema>;
export type WaterFormInput = z.input<typeof waterFormSchema>;
export type WaterFormOutput = z.output<typeof waterFormSchema>;
export type SpeciesFormInput = z.input<typeof speciesFormSchema>;
export type SpeciesFormOutput = z.output<typeof speciesFormSchema>;

export function getTreeFormInput(tree: Tree | null, now: Date): TreeFormInput {
  return {
    species: tree?.species ?? '',
    dbhIn: formatNumberInput(tree?.dbhIn ?? null),
    count: formatNumberInput(tree?.count ?? 1),
    condition: tree?.condition ?? 'good',
    observedAt: tree ? tree.observedAt ?? '' : now.toISOString(),
    point: tree ? formatCoordinates(tree) : '',
  };
}

export function getWaterFormInput(observation: WaterObservation | null, now: Date): WaterFormInput {
  return {
    type: observation?.type ?? 'pond',
    condition: observation?.condition ?? '',
    notes: observation?.notes ?? '',
    observedAt: observation?.observedAt ?? now.toISOString(),
  };
}

/** The name fields start empty for a confirmed suggestion, which its card shows instead. */
export function getSpeciesFormInput(entry: SpeciesEntry | null, now: Date): SpeciesFormInput {
  const typedNames = entry && !findConfirmedSuggestion(entry) ? entry : null;
  return {
    photoId: entry?.photoId ?? null,
    category: getSpeciesCategory(entry),
    commonName: typedNames?.commonName ?? '',
    scientificName: typedNames?.scientificName ?? '',
    observedAt: entry?.observedAt ?? now.toISOString(),
    point: entry ? formatCoordinates(entry) : '',
  };
}

/** Returns what the user changed in `entry`. `suggestion` takes precedence over the name fields. */
export function getSpeciesEdits(
  entry: SpeciesEntry | null,
  { commonName, scientificName }: SpeciesFormOutput,
  {
    point,
    commonName: _commonName,
    scientificName: _scientificName,
    ...editedValues
  }: Partial<SpeciesFormOutput>,
  suggestion: SpeciesSuggestion | null,
): SpeciesEdits {
  const fields = { ...editedValues, ...point };
  if (suggestion) {
    const isAlreadyConfirmed = entry !== null && suggestion === findConfirmedSuggestion(entry);
    return { fields, confirmedSuggestion: isAlreadyConfirmed ? null : suggestion };
  }
  const names = { commonName: commonName ?? scientificName, scientificName };
  const hasSameNames =
    names.commonName === entry?.commonName && scientificName === entry.scientificName;
  return { fields: hasSameNames ? fields : { ...fields, ...names } };
}
