import { createUnit } from '../../src/features/units';
import type { NewRecord, Unit } from '../../src/services/records';
import type { SampleContext } from './sampleContext';

export type SampleUnits = Record<
  'northPasture' | 'longleafBlock' | 'flatwoods' | 'creekBottom',
  Unit
>;

export async function createSampleUnits({ writeInPast }: SampleContext): Promise<SampleUnits> {
  const addUnit = (content: NewRecord<'units'>): Promise<Unit> =>
    writeInPast({ years: 2, months: 1 }, context => createUnit(context, content));

  await addUnit({
    name: 'Upper Blackwater River Conservation Easement, Compartment 14 (north of the road)',
    acres: 12_480.5,
    notes: '',
  });
  return {
    northPasture: await addUnit({
      name: 'North Pasture',
      state: 'MO',
      county: 'Boone',
      acres: 40,
      clientName: 'Cedar Hill Farm',
      lat: 38.9517,
      lon: -92.3341,
      notes: 'Enter by the south gate. The pond in the northeast corner holds water all year.',
    }),
    longleafBlock: await addUnit({
      name: 'Longleaf Block 4',
      state: 'GA',
      county: 'Thomas',
      acres: 215,
      clientName: 'Gum Creek',
      lat: 30.7621,
      lon: -83.9874,
      notes: 'A power line follows the west boundary.',
    }),
    flatwoods: await addUnit({
      name: 'Highway 90 Flatwoods',
      state: 'FL',
      county: 'Leon',
      acres: 320,
      clientName: 'Gum Creek',
      lat: 30.5032,
      lon: -84.0712,
      notes: '',
    }),
    creekBottom: await addUnit({
      name: 'Creek Bottom',
      state: 'MO',
      county: 'Boone',
      acres: 62.5,
      clientName: 'Cedar Hill Farm',
      notes: '',
    }),
  };
}
