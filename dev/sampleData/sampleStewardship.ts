import type { Duration } from 'date-fns';
import { createSpeciesEntry } from '../../src/features/stewardship';
import { insertRecord, type NewRecord, type SpeciesSuggestion } from '../../src/services/records';
import { FAKE_SUGGESTIONS } from '../../test/fakeIdentification';
import type { SampleContext } from './sampleContext';
import type { SampleUnits } from './sampleUnits';
import { SPECIES_DRAWINGS } from './speciesDrawings';

interface SampleSpeciesEntry {
  age: Duration;
  drawing?: string;
  category?: keyof typeof FAKE_SUGGESTIONS;
  suggestions?: SpeciesSuggestion[];
  isSuggestionConfirmed?: boolean;
  fields: Partial<NewRecord<'speciesEntries'>>;
}

const TREES: Array<Omit<NewRecord<'trees'>, 'unitId'>> = [
  { species: 'Post oak', dbhIn: 18, count: 4, condition: 'good', lat: 38.9524, lon: -92.3352 },
  { species: 'Eastern redcedar', dbhIn: 4, count: 22, condition: 'dead' },
  { species: 'Post oak', dbhIn: 11.5, count: 9, condition: 'fair' },
  { species: 'Bur oak', dbhIn: 32, count: 1, condition: 'good', lat: 38.9509, lon: -92.3328 },
  { species: 'Shagbark hickory', dbhIn: 10, count: 6, condition: 'good' },
  { species: 'Eastern redcedar', dbhIn: 8, count: 7, condition: 'poor' },
  { species: 'Honeylocust', dbhIn: 6, count: 5, condition: 'fair' },
];

const WATER_OBSERVATIONS = [
  {
    age: { days: 6 },
    type: 'pond',
    condition: 'Clear',
    notes: 'About a foot below the spillway. Deep enough to draft from the dam.',
  },
  {
    age: { months: 2 },
    type: 'stream',
    condition: 'Muddy',
    notes: 'Running after two inches of rain. The bank at the crossing is holding.',
  },
  { age: { months: 5 }, type: 'spring', condition: 'Low', notes: '' },
] as const;

const SPECIES_ENTRIES: SampleSpeciesEntry[] = [
  { age: { days: 1 }, drawing: SPECIES_DRAWINGS.aster, fields: {} },
  {
    age: { months: 3 },
    drawing: SPECIES_DRAWINGS.monarch,
    category: 'insect',
    suggestions: FAKE_SUGGESTIONS.insect,
    fields: { lat: 38.9521, lon: -92.3336 },
  },
  {
    age: { months: 4 },
    drawing: SPECIES_DRAWINGS.coneflower,
    suggestions: FAKE_SUGGESTIONS.plant,
    isSuggestionConfirmed: true,
    fields: { lat: 38.9517, lon: -92.3341 },
  },
  {
    age: { months: 4, days: 9 },
    drawing: SPECIES_DRAWINGS.grass,
    fields: { commonName: 'Little bluestem', scientificName: 'Schizachyrium scoparium' },
  },
  {
    age: { months: 5 },
    drawing: SPECIES_DRAWINGS.sunflower,
    suggestions: [{ name: 'Black-eyed Susan', scientificName: 'Rudbeckia hirta', confidence: 0.3 }],
    fields: {},
  },
  { age: { months: 7 }, category: 'bird', fields: { commonName: 'Northern bobwhite' } },
];

async function createSampleSpeciesEntry(
  { writeInPast, importDrawing }: SampleContext,
  unitId: string,
  entry: SampleSpeciesEntry,
): Promise<void> {
  const { age, drawing, category = 'plant', suggestions } = entry;
  const importedPhoto = drawing ? await importDrawing(age, drawing) : null;
  const photoId = importedPhoto?.id ?? null;
  await writeInPast(age, context =>
    createSpeciesEntry(context, unitId, {
      importedPhoto,
      fields: { ...entry.fields, photoId, category },
      identification: photoId && suggestions ? { photoId, category, suggestions } : null,
      confirmedSuggestion: entry.isSuggestionConfirmed ? suggestions?.[0] : null,
    }),
  );
}

export async function createSampleStewardship(
  sample: SampleContext,
  units: SampleUnits,
): Promise<void> {
  const unitId = units.northPasture.id;
  for (const [index, tree] of TREES.entries()) {
    await sample.writeInPast({ days: 18, minutes: index * 5 }, context =>
      insertRecord(context, 'trees', { ...tree, unitId, observedAt: context.now }),
    );
  }
  for (const { age, ...content } of WATER_OBSERVATIONS) {
    await sample.writeInPast(age, context =>
      insertRecord(context, 'waterObservations', { ...content, unitId, observedAt: context.now }),
    );
  }
  for (const entry of SPECIES_ENTRIES) {
    await createSampleSpeciesEntry(sample, unitId, entry);
  }
}
