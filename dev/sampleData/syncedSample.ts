import { v4 as createUuid } from 'uuid';
import { createDraft, updateDraft } from '../../src/features/plans';
import { updateRecord, type PlanRow, type RecordChanges } from '../../src/services/records';
import type { SampleContext } from './sampleContext';
import { PRAIRIE_PLAN } from './samplePlanMissouri';
import { createSampleUnits } from './sampleUnits';

/** Drafts in states that only a sync with another device or a newer release can produce. */
export async function loadSyncedSample(sample: SampleContext): Promise<void> {
  const unitId = (await createSampleUnits(sample)).northPasture.id;
  const addDraft = (title: string, changes: RecordChanges<'plans'>): Promise<PlanRow> =>
    sample.writeInPast({ days: 1 }, async context => {
      const { id } = await createDraft(context, { unitId, templateId: 'MO_MDC', title });
      const draft = await updateDraft(context, id, PRAIRIE_PLAN);
      const fields = { ...draft.fields, ...changes.fields };
      return updateRecord(context, 'plans', id, { ...changes, fields });
    });

  await addDraft('Summer patch burn', {
    templateVersion: 99,
    fields: { drone_ignition: 'Spheres on a 50 ft grid, after the ring.' },
  });
  await addDraft('Fall prairie burn', {
    fields: {
      objectives: [{ goal: 'Remove 80% of the thatch' }, { goal: 'Kill cedars under 4 ft' }],
      unit_map: { photoId: createUuid() },
    },
  });
  const deletedDraft = await addDraft('Winter burn', { deleted: true });
  await addDraft('Winter burn', { isConflictCopy: true, sourcePlanId: deletedDraft.id });
}
