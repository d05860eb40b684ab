import { createAudit } from '../../src/features/audits';
import type { SampleContext } from './sampleContext';
import type { SampleUnits } from './sampleUnits';

export async function createSampleAudits(
  { writeInPast }: SampleContext,
  units: SampleUnits,
): Promise<void> {
  await writeInPast({ days: 12 }, context =>
    createAudit(context, {
      unitId: units.northPasture.id,
      factors: {
        slope: 1,
        fuelGroup: 2,
        ignition: 1,
        containment: 1,
        structures: 1,
        neighbors: 1,
        crew: 1,
      },
      assessorName: 'Burn boss',
      notes: null,
    }),
  );
  await writeInPast({ years: 2 }, context =>
    createAudit(context, {
      unitId: units.longleafBlock.id,
      factors: {
        slope: 1,
        fuelGroup: 1,
        ignition: 1,
        containment: 1,
        structures: 3,
        neighbors: 1,
        crew: 1,
      },
      assessorName: 'Burn boss',
      notes:
        'Rake to bare soil around the power poles on the west line, and post an engine at the barn.',
    }),
  );
  await writeInPast({ days: 20 }, context =>
    createAudit(context, {
      unitId: units.longleafBlock.id,
      factors: {
        slope: 1,
        fuelGroup: 2,
        ignition: 2,
        containment: 1,
        structures: 2,
        neighbors: 3,
        crew: 2,
      },
      assessorName: 'Burn boss',
      notes: 'Burn only on a north or northwest wind, to keep smoke off the school.',
    }),
  );
  await writeInPast({ days: 5 }, context =>
    createAudit(context, {
      unitId: units.flatwoods.id,
      factors: {
        slope: 1,
        fuelGroup: 3,
        ignition: 2,
        containment: 2,
        structures: 3,
        neighbors: 3,
        crew: 2,
      },
      assessorName: null,
      notes: 'Mow the palmetto along the highway first. Set smoke signs in both directions.',
    }),
  );
}
