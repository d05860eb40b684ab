import { RX_LIMIT_KEYS } from '../../src/features/plans/prescription/prescription.rules';
import { CURRENT_TEMPLATES } from '../../src/features/plans/templates';
import { prescription as prescriptionText } from '../../src/i18n/locales/en/prescription';
import { createTestFieldValue, createTestPrescription } from '../../test/planValues';
import type { Phone } from './phone';

const BOUND_NAMES = { min: 'Minimum', max: 'Maximum' };

async function fillRange(phone: Phone, { parameter }, prescription) {
  for (const [bound, limitKey] of Object.entries<string>(RX_LIMIT_KEYS[parameter])) {
    const label = `${BOUND_NAMES[bound]} ${prescriptionText.parameters[parameter].short}`;
    await phone.fillField(label, String(prescription[limitKey]));
  }
}

async function selectDirections(phone: Phone, field, directions) {
  for (const direction of directions) {
    await phone.tapElement(
      phone
        .getControl(field.label, 'group')
        .getByRole('checkbox', { name: prescriptionText.directions[direction], exact: true }),
    );
  }
}

async function addListRow(phone: Phone, field) {
  const [row] = createTestFieldValue(field);
  await phone.tapControl(`Add ${field.rowLabel.toLowerCase()}`);
  for (const column of field.columns) {
    await phone.fillField(`${field.rowLabel} 1, ${column.label}`, row[column.key]);
  }
}

async function fillRequiredField(phone: Phone, field, prescription) {
  switch (field.type) {
    case 'rx_range':
      return fillRange(phone, field, prescription);
    case 'rx_directions':
    case 'directions':
      return selectDirections(phone, field, prescription.rxWindDirs);
    case 'list':
      return addListRow(phone, field);
    case 'select':
      return phone.tapControl(createTestFieldValue(field), 'radio');
    case 'photo':
      await phone.tapControl('Take photo');
      await phone.tapControl('Capture');
      return phone.getControl('Retake').waitFor();
    default:
      if ((await phone.getControl(field.label, 'textbox').inputValue()) === '') {
        await phone.fillField(field.label, String(createTestFieldValue(field)));
      }
  }
}

/** From a unit's Plans tab, creates a Draft and stops on its section list. */
export async function createDraftPlan(
  phone: Phone,
  { templateId = 'MO_MDC', title = 'Spring burn' } = {},
) {
  await phone.tapControl('New plan');
  await phone.fillField('Plan name', title);
  await phone.tapControl(CURRENT_TEMPLATES[templateId].name, 'radio');
  await phone.tapControl('Create plan');
  await phone.expectText('Sections');
}

/**
 * From a new Draft's section list, fills each required field and returns to the list. The
 * prescription is 40–70 °F, RH 30–55% and wind 5–15 mph from S, SW or W.
 */
export async function fillDraftPlan(phone: Phone, templateId = 'MO_MDC') {
  const template = CURRENT_TEMPLATES[templateId];
  const { sections } = template;
  await phone.tapControl(new RegExp(`^(1\\. )?${sections[0].title},`));
  for (const [sectionIndex, section] of sections.entries()) {
    await phone.expectText(`Section ${sectionIndex + 1} of ${sections.length} · Saved`);
    for (const field of section.fields.filter(
      ({ isOptional, defaultRows }) => !isOptional && !defaultRows,
    )) {
      await fillRequiredField(phone, field, createTestPrescription(template));
    }
    await phone.tapControl(section === sections.at(-1) ? 'Done' : 'Next section');
  }
  await phone.expectText('Ready to finalize');
}

/** Draws a zigzag on the open signature pad. */
export async function drawSignature(phone: Phone) {
  const pad = phone.getControl('Signature pad', 'img');
  await pad.hover({ position: { x: 40, y: 130 } });
  const { x, y } = await pad.boundingBox();
  const { mouse } = phone.page;
  await mouse.down();
  for (let pointIndex = 1; pointIndex <= 8; pointIndex += 1) {
    const offsetY = pointIndex % 2 === 0 ? 135 : 50 + pointIndex * 8;
    await mouse.move(x + 40 + pointIndex * 28, y + offsetY, { steps: 2 });
  }
  await mouse.up();
}

/** From a complete Draft's section list, signs as the burn manager and stops on the Final plan. */
export async function finalizeDraftPlan(phone: Phone) {
  await phone.tapControl('Finalize');
  await phone.fillField('Burn manager, Name', 'Test Manager');
  await phone.tapControl('Sign as burn manager');
  await drawSignature(phone);
  await phone.tapControl('Use signature');
  await phone.tapControl('Finalize and lock');
  await phone.expectText('Final and locked');
}

/** From a unit's Plans tab, writes and signs a plan, and stops on the Final plan. */
export async function writeFinalPlan(
  phone: Phone,
  options: Parameters<typeof createDraftPlan>[1] = {},
) {
  await createDraftPlan(phone, options);
  await fillDraftPlan(phone, options.templateId);
  await finalizeDraftPlan(phone);
}
