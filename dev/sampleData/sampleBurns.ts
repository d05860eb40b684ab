import { subMinutes } from 'date-fns/subMinutes';
import { changeBurnStatus, completeBurn } from '../../src/features/burns';
import type { Plan, WriteContext } from '../../src/services/records';
import { BACKING_FIRE_DRAWING, BURNED_STAND_DRAWING } from './sampleBurnDrawings';
import { createLongleafBurn } from './sampleBurnLongleaf';
import { getPastMorning, GO_CHECKLIST, SAMPLE_MANAGER, startSampleBurn } from './sampleBurnWriter';
import type { SampleContext } from './sampleContext';
import type { SamplePlans } from './samplePlans';

async function createActiveBurn(baseContext: WriteContext, plan: Plan): Promise<void> {
  const burn = await startSampleBurn(baseContext, subMinutes(new Date(), 150), {
    ...SAMPLE_MANAGER,
    unitId: plan.unitId,
    planId: plan.id,
    timeZone: 'America/Chicago',
    checklist: GO_CHECKLIST,
  });
  await burn.addEntry(8, {
    kind: 'weather',
    reading: { tempF: 51, rh: 46, windMph: 8, windDirDeg: 225 },
  });
  await burn.addEntry(16, { kind: 'ignition_start', text: 'Test fire at the NE corner' });
  await burn.addEntry(70, {
    kind: 'weather',
    reading: { tempF: 55, rh: 40, windMph: 12, windDirDeg: 225 },
  });
  await burn.addEntry(84, {
    kind: 'behavior',
    kindDetails: { kind: 'behavior', fireType: 'backing', flameLength: '1_to_2_ft' },
  });
  await burn.addEntry(121, { kind: 'spot', text: '10 ft over the east line, put out' });
  await burn.addEntry(146, {
    kind: 'weather',
    reading: { tempF: 58, rh: 34, windMph: 18, windDirDeg: 225 },
  });
}

async function createCancelledBurn(baseContext: WriteContext, plan: Plan): Promise<void> {
  const burn = await startSampleBurn(baseContext, getPastMorning({ days: 6 }), {
    ...SAMPLE_MANAGER,
    unitId: plan.unitId,
    planId: plan.id,
    timeZone: 'America/Chicago',
    checklist: GO_CHECKLIST.map(item =>
      item.question.includes('prescription') ? { ...item, answer: 'no' } : item,
    ),
  });
  await burn.addEntry(5, {
    kind: 'weather',
    reading: { tempF: 47, rh: 24, windMph: 14, windDirDeg: 0 },
  });
  await burn.addEntry(12, {
    kind: 'note',
    text: 'Too dry, with a north wind. Sent the crew home.',
  });
  await burn.write(13, context => changeBurnStatus(context, burn.burnId, 'cancelled'));
}

async function createBurnWithoutPlan(baseContext: WriteContext, unitId: string): Promise<void> {
  const burn = await startSampleBurn(baseContext, getPastMorning({ years: 2, days: -3 }), {
    unitId,
    timeZone: 'America/New_York',
  });
  await burn.addEntry(20, { kind: 'ignition_start' });
  await burn.addEntry(75, { kind: 'weather', reading: { tempF: 57, rh: 42, windMph: 7 } });
  await burn.addEntry(260, { kind: 'ignition_end' });
  await burn.write(270, context => changeBurnStatus(context, burn.burnId, 'mopup'));
  await burn.addEntry(400, { kind: 'smoke', text: 'Smoke gone by dusk.' });
  await burn.write(410, context => completeBurn(context, burn.burnId, 190));
}

export async function createSampleBurns(
  { importDrawing, writeInPast }: SampleContext,
  plans: SamplePlans,
): Promise<void> {
  const photos = await Promise.all([
    importDrawing({}, BACKING_FIRE_DRAWING),
    importDrawing({}, BURNED_STAND_DRAWING),
  ]);
  await writeInPast({}, async context => {
    await createBurnWithoutPlan(context, plans.longleafBlock.unitId);
    await createCancelledBurn(context, plans.northPasture);
    await createLongleafBurn(context, plans.longleafBlock, photos);
    await createActiveBurn(context, plans.northPasture);
  });
}
