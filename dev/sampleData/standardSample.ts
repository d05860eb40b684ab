import { createSampleAudits } from './sampleAudits';
import { createSampleBurns } from './sampleBurns';
import type { SampleContext } from './sampleContext';
import { createSamplePlans } from './samplePlans';
import { createSampleStewardship } from './sampleStewardship';
import { createSampleUnits } from './sampleUnits';

/** A small contractor's records, with each kind of record in each of its states. */
export async function loadStandardSample(sample: SampleContext): Promise<void> {
  const units = await createSampleUnits(sample);
  await createSampleAudits(sample, units);
  const plans = await createSamplePlans(sample, units);
  await createSampleBurns(sample, plans);
  await createSampleStewardship(sample, units);
}
