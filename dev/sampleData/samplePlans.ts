import type { Duration } from 'date-fns';
import {
  createDraft,
  finalizePlan,
  setPlanArchived,
  updateDraft,
  type DraftChanges,
  type SignatureInput,
} from '../../src/features/plans';
import { insertPhoto } from '../../src/services/photos/importPhoto';
import type { Plan, PlanRow } from '../../src/services/records';
import type { SampleContext } from './sampleContext';
import { FLATWOODS_MAP, FLATWOODS_PLAN } from './samplePlanFlorida';
import { DORMANT_SEASON_PLAN, GROWING_SEASON_DRAFT, LONGLEAF_MAP } from './samplePlanGeorgia';
import { PRAIRIE_PLAN } from './samplePlanMissouri';
import type { SampleUnits } from './sampleUnits';

export type SamplePlans = Record<
  'northPasture' | 'longleafBlock' | 'longleafDraft' | 'longleafArchived' | 'flatwoods',
  PlanRow
>;

interface SamplePlan extends Pick<Plan, 'unitId' | 'templateId' | 'title'> {
  age: Duration;
  content: DraftChanges;
  mapMarkup?: string;
}

/** Returns a line of uneven loops that resembles handwriting. */
function createSampleSignaturePath(): string {
  const points = Array.from({ length: 220 }, (_, index) => {
    const angle = index * 0.3;
    const height = 16 + 44 * Math.exp(-(((index % 115) / 26) ** 2));
    const y = 118 - height * Math.sin(angle) - index * 0.06;
    const x = 80 + index * 1.9 + 15 * Math.cos(angle) + (118 - y) * 0.35;
    return `${Math.round(x)} ${Math.round(y)}`;
  });
  return `M${points.join('L')}`;
}

const SAMPLE_SIGNATURE: SignatureInput = {
  role: 'burn_manager',
  name: 'Burn boss',
  certificationNumber: 'CBM-0142',
  path: createSampleSignaturePath(),
};

async function addDraft(
  { writeInPast, importDrawing }: SampleContext,
  { age, content, mapMarkup, ...input }: SamplePlan,
): Promise<PlanRow> {
  const photo = mapMarkup ? await importDrawing(age, mapMarkup) : null;
  return writeInPast(age, async context => {
    if (photo) {
      await insertPhoto(context, input.unitId, photo);
    }
    const draft = await createDraft(context, input);
    const fields = { ...content.fields, unit_map: photo && { photoId: photo.id } };
    return updateDraft(context, draft.id, { ...content, fields });
  });
}

async function addFinalPlan(sample: SampleContext, plan: SamplePlan): Promise<PlanRow> {
  const draft = await addDraft(sample, plan);
  return sample.writeInPast(plan.age, context => finalizePlan(context, draft, [SAMPLE_SIGNATURE]));
}

export async function createSamplePlans(
  sample: SampleContext,
  units: SampleUnits,
): Promise<SamplePlans> {
  const dormantPlan = {
    unitId: units.longleafBlock.id,
    templateId: 'GA',
    content: DORMANT_SEASON_PLAN,
  } as const;
  const year = new Date().getFullYear();
  const earlierPlan = await addFinalPlan(sample, {
    ...dormantPlan,
    title: `Dormant burn ${year - 2}`,
    age: { years: 2, days: 7 },
  });
  return {
    longleafArchived: await sample.writeInPast({ years: 1 }, context =>
      setPlanArchived(context, earlierPlan.id, true),
    ),
    longleafBlock: await addFinalPlan(sample, {
      ...dormantPlan,
      title: `Dormant burn ${year}`,
      age: { days: 3 },
      mapMarkup: LONGLEAF_MAP,
    }),
    longleafDraft: await addDraft(sample, {
      unitId: units.longleafBlock.id,
      templateId: 'NWCG',
      title: 'Growing season',
      age: { days: 1 },
      content: GROWING_SEASON_DRAFT,
    }),
    northPasture: await addFinalPlan(sample, {
      unitId: units.northPasture.id,
      templateId: 'MO_MDC',
      title: 'Spring prairie burn',
      age: { days: 10 },
      content: PRAIRIE_PLAN,
    }),
    flatwoods: await addFinalPlan(sample, {
      unitId: units.flatwoods.id,
      templateId: 'FL_FFS',
      title: 'Fuel reduction burn',
      age: { days: 4 },
      content: FLATWOODS_PLAN,
      mapMarkup: FLATWOODS_MAP,
    }),
  };
}
