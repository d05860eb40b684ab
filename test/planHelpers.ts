import { createDraft, finalizePlan, updateDraft } from '../src/features/plans/plans.repository';
import { CURRENT_TEMPLATES, listTemplateFields } from '../src/features/plans/templates';
import { importPhoto, insertPhoto } from '../src/services/photos/importPhoto';
import { createTestFieldValue, createTestPrescription, TEST_SIGNATURE } from './planValues';

export { TEST_PRESCRIPTION, TEST_SIGNATURE } from './planValues';

async function createMapPhoto({ services, store, clock }, unit) {
  const photo = await importPhoto(services, {
    uri: 'file:///tmp/map.jpg',
    capturedAt: clock.now().toISOString(),
    captureSource: 'library',
  });
  await store.write(context => insertPhoto(context, unit.id, photo));
  return { photoId: photo.id };
}

/** Returns a value for every field of the template. A null in `overrides` leaves that field empty. */
export async function createFilledFields(device, unit, templateId, overrides = {}) {
  const fields = { ...overrides };
  for (const field of listTemplateFields(CURRENT_TEMPLATES[templateId])) {
    if (!(field.key in overrides)) {
      fields[field.key] =
        field.type === 'photo' ? await createMapPhoto(device, unit) : createTestFieldValue(field);
    }
  }
  return fields;
}

export function updateTestDraft({ store }, planId, changes) {
  return store.write(context => updateDraft(context, planId, changes));
}

/** Creates a Draft that has only its prefilled values and `changes`. */
export async function createTestDraft(
  device,
  unit,
  { templateId = 'MO_MDC', title = 'Spring burn', ...changes } = {},
) {
  const draft = await device.store.write(context =>
    createDraft(context, { unitId: unit.id, templateId, title }),
  );
  return updateTestDraft(device, draft.id, changes);
}

/** Creates a Draft with every field filled, a map photo and the test prescription. */
export async function createFilledTestDraft(
  device,
  unit,
  { templateId = 'MO_MDC', fields = {}, ...changes } = {},
) {
  return createTestDraft(device, unit, {
    templateId,
    ...createTestPrescription(CURRENT_TEMPLATES[templateId]),
    ...changes,
    fields: await createFilledFields(device, unit, templateId, fields),
  });
}

export function finalizeTestDraft({ store }, draft, signatures = [TEST_SIGNATURE]) {
  return store.write(context => finalizePlan(context, draft, signatures));
}

export async function createTestFinalPlan(device, unit, { signatures, ...overrides } = {}) {
  return finalizeTestDraft(
    device,
    await createFilledTestDraft(device, unit, overrides),
    signatures,
  );
}
