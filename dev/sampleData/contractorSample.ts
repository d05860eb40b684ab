import { addMinutes } from 'date-fns/addMinutes';
import { subWeeks } from 'date-fns/subWeeks';
import { v4 as createUuid } from 'uuid';
import { createAudit } from '../../src/features/audits';
import { changeBurnStatus, completeBurn, startBurn } from '../../src/features/burns';
import { createDraft, finalizePlan, updateDraft } from '../../src/features/plans';
import { createUnit } from '../../src/features/units';
import { upsertRows } from '../../src/services/database/bulkQueries';
import type { Burn, PlanRow, WriteContext } from '../../src/services/records';
import { enqueueWholeUnits } from '../../src/services/sync/restoreUnit';
import type { SampleContext } from './sampleContext';
import { PRAIRIE_PLAN } from './samplePlanMissouri';

const CLIENT_COUNT = 60;
const COUNTIES = ['Boone', 'Callaway', 'Cooper', 'Howard', 'Moniteau', 'Osage', 'Pettis'];

interface ContractorSize {
  unitCount: number;
  /** Of each unit's Complete burn. */
  entryCount: number;
  /** Of the burn in progress on Tract 1. */
  activeEntryCount: number;
}

function createEntry(burn: Burn, entryIndex: number): Record<string, unknown> {
  const at = addMinutes(burn.startedAt, entryIndex).toISOString();
  const isReading = entryIndex % 2 === 1;
  return {
    id: createUuid(),
    updatedAt: at,
    deleted: false,
    unitId: burn.unitId,
    burnId: burn.id,
    kind: isReading ? 'weather' : 'smoke',
    at,
    recordedAt: at,
    text: `Observed from the north line, ${entryIndex * 3} ft past the corner.`,
    tempF: isReading ? 50 + (entryIndex % 19) : null,
    rh: isReading ? 32 + (entryIndex % 23) : null,
    windMph: isReading ? 5 + (entryIndex % 11) : null,
    weatherSource: isReading ? 'manual' : null,
    rxViolations: isReading ? [] : null,
  };
}

async function addBurn(context: WriteContext, plan: PlanRow, entryCount: number): Promise<Burn> {
  const burn = await startBurn(context, {
    unitId: plan.unitId,
    planId: plan.id,
    timeZone: 'America/Chicago',
  });
  const entries = Array.from({ length: entryCount }, (_, index) => createEntry(burn, index));
  await upsertRows(context.transaction, 'logEntries', Object.keys(createEntry(burn, 0)), entries);
  await enqueueWholeUnits(context, [plan.unitId]);
  return burn;
}

async function addDraft(context: WriteContext, unitId: string, title: string): Promise<PlanRow> {
  const draft = await createDraft(context, { unitId, title, templateId: 'MO_MDC' });
  return updateDraft(context, draft.id, PRAIRIE_PLAN);
}

/** Adds a unit with an audit, a Final plan and a Complete burn, and returns the plan. */
async function addTract(
  context: WriteContext,
  unitIndex: number,
  entryCount: number,
): Promise<PlanRow> {
  const { id: unitId, acres } = await createUnit(context, {
    name: `Tract ${unitIndex + 1}`,
    clientName: `Client ${(unitIndex % CLIENT_COUNT) + 1}`,
    county: COUNTIES[unitIndex % COUNTIES.length],
    state: 'MO',
    acres: 40 + ((unitIndex * 37) % 300),
    lat: 38.5 + unitIndex / 1000,
    lon: -92.3,
    notes: '',
  });
  await createAudit(context, {
    unitId,
    factors: {
      slope: 1,
      fuelGroup: 2,
      ignition: 1,
      containment: 1,
      structures: 2,
      neighbors: 1,
      crew: 1,
    },
    assessorName: null,
    notes: null,
  });
  const plan = await finalizePlan(context, await addDraft(context, unitId, 'Spring burn'), []);
  const burn = await addBurn(context, plan, entryCount);
  await changeBurnStatus(context, burn.id, 'mopup');
  await completeBurn(
    { ...context, now: addMinutes(context.now, entryCount).toISOString() },
    burn.id,
    acres,
  );
  return plan;
}

/** Generates a contractor's account of any size: "Tract 1" and up, for "Client 1" to "Client 60". */
export async function loadContractorSample(
  { writeInPast }: SampleContext,
  { unitCount, entryCount, activeEntryCount }: ContractorSize,
): Promise<void> {
  const firstPlan = await writeInPast({ years: 1 }, context => addTract(context, 0, entryCount));
  await writeInPast({ minutes: activeEntryCount }, async context => {
    await addDraft(context, firstPlan.unitId, 'Fall burn');
    await addBurn(context, firstPlan, activeEntryCount);
  });
  await writeInPast({}, async context => {
    for (let unitIndex = 1; unitIndex < unitCount; unitIndex += 1) {
      const now = subWeeks(context.now, unitIndex).toISOString();
      await addTract({ ...context, now }, unitIndex, entryCount);
    }
  });
}
