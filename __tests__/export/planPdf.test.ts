import { getPlanTemplate } from '../../src/features/plans';
import { listTemplateFields } from '../../src/features/plans/templates';
import { TEMPLATE_IDS, updateRecord } from '../../src/services/records';
import { exportPdf, METRIC_PREFERENCES } from '../../test/exportHelpers';
import { TEST_JPEG } from '../../test/fakeServices';
import { createTestDraft, createTestFinalPlan, TEST_SIGNATURE } from '../../test/planHelpers';
import { createTestDevice, createTestUnit } from '../../test/testDevice';

let device;
let unit;

beforeEach(async () => {
  device = await createTestDevice();
  unit = await createTestUnit(device);
});

function exportPlan(plan, overrides) {
  return exportPdf(device, { kind: 'plan', planId: plan.id }, overrides);
}

async function exportObjectives(objectives) {
  return exportPlan(await createTestDraft(device, unit, { fields: { objectives } }));
}

function listExpectedTexts({ type, label }, value) {
  switch (type) {
    case 'list':
      return [label, ...value.flatMap(Object.values)];
    case 'photo':
      return [label];
    case 'date':
      return [`${label} Mar 1, 2027`];
    default:
      return [`${label} ${value}`];
  }
}

describe.each(TEMPLATE_IDS)('a %s plan', templateId => {
  test('prints every filled field', async () => {
    const plan = await createTestFinalPlan(device, unit, { templateId });
    const fields = listTemplateFields(getPlanTemplate(plan));
    const expectedTexts = Object.entries(plan.fields).flatMap(([key, value]) =>
      listExpectedTexts(
        fields.find(field => field.key === key),
        value,
      ),
    );

    const { text } = await exportPlan(plan);

    expect(expectedTexts.length).toBeGreaterThan(20);
    expect(expectedTexts.filter(expectedText => !text.includes(expectedText))).toEqual([]);
  });

  test('numbers its sections in the order of the template', async () => {
    const plan = await createTestDraft(device, unit, { templateId });
    const { sections } = getPlanTemplate(plan);

    const { pages } = await exportPlan(plan);

    const headings = pages.flatMap(page => page.lines).filter(line => /^\d+\. /.test(line));
    expect(headings.slice(0, sections.length)).toEqual(
      sections.map(({ title }, index) => `${index + 1}. ${title}`),
    );
  });
});

test('prints every word of a 10,000-character note', async () => {
  const words = Array.from({ length: 1000 }, (_, index) => `word${10_000 + index}`);

  const { text } = await exportObjectives(`${words.join(' ')}.`);

  expect(text.match(/word\d+/g)).toEqual(words);
});

test('wraps a word that is longer than a page', async () => {
  const { text } = await exportObjectives('Ж'.repeat(10_000));

  expect(text.match(/Ж/g)).toHaveLength(10_000);
});

test.each([
  ['Latin Extended letters', 'Peña, Łąka, Nguyễn', 'Peña, Łąka, Nguyễn'],
  ['a combining accent', 'Pen\u0303a', 'Peña'],
  ['comparison signs', 'RH ≥ 30 and wind ≤ 15', 'RH ≥ 30 and wind ≤ 15'],
  ['the text after a tab', 'Crew\tfour people', 'Crew four people'],
  ['an emoji as its code point', 'Hot 🔥 spot', 'Hot [U+1F525] spot'],
  ['a letter that the font lacks as its code point', 'Fire 火 line', 'Fire [U+706B] line'],
  ['a control character as its code point', 'Bell\u0007 rings', 'Bell[U+0007] rings'],
  ['PDF syntax as text', '(a) \\ ) Tj ET <00>', '(a) \\ ) Tj ET <00>'],
])('prints %s', async (_description, input, expectedText) => {
  expect((await exportObjectives(input)).text).toContain(expectedText);
});

test('prints the prescription in the preferred units', async () => {
  const { text } = await exportPlan(await createTestFinalPlan(device, unit), {
    preferences: METRIC_PREFERENCES,
  });

  expect(text).toContain('Temperature 4.5–21.1 °C');
  expect(text).toContain('Wind speed 8.1–24.1 km/h');
});

test('puts the unit, the page number and the full fingerprint in every footer', async () => {
  const plan = await createTestFinalPlan(device, unit);

  const { pages } = await exportPlan(plan);

  expect(pages.length).toBeGreaterThan(1);
  pages.forEach(({ text }, index) =>
    expect(text).toContain(
      `North Pasture Page ${index + 1} of ${pages.length} Fingerprint ${plan.digest}`,
    ),
  );
});

test('watermarks every page of a Draft', async () => {
  const { pages } = await exportPlan(await createTestDraft(device, unit));

  expect(pages.filter(page => !page.text.includes('DRAFT'))).toEqual([]);
});

test('does not watermark a Final plan', async () => {
  expect((await exportPlan(await createTestFinalPlan(device, unit))).text).not.toContain('DRAFT');
});

test('prints the signer beside a drawn signature', async () => {
  const { text } = await exportPlan(await createTestFinalPlan(device, unit));

  expect(text).toContain(
    'Signature, drawn on the device Name Test Manager Certification no. CBM-0142 Date Jan 9, 2027, 10:00 AM CST',
  );
});

test('prints blank lines for a role that did not sign', async () => {
  const { text } = await exportPlan(
    await createTestFinalPlan(device, unit, { templateId: 'AL_AFC' }),
  );

  expect(text).toContain(
    'Witness Signature (not signed on the device) Name Certification no. Date',
  );
});

test('does not present a name without a drawing as signed', async () => {
  const signatures = [{ ...TEST_SIGNATURE, path: null }];

  const { text } = await exportPlan(await createTestFinalPlan(device, unit, { signatures }));

  expect(text).toContain('Signature (not signed on the device) Name Test Manager');
});

test('embeds the map photo unchanged', async () => {
  const { images } = await exportPlan(await createTestFinalPlan(device, unit));

  expect(images).toEqual([TEST_JPEG]);
});

test('prints the unit as it was when the plan was finalized', async () => {
  const plan = await createTestFinalPlan(device, unit);
  await device.store.write(context => updateRecord(context, 'units', unit.id, { name: 'Renamed' }));

  const { text } = await exportPlan(plan);

  expect(text).toContain('Burn unit North Pasture');
  expect(text).not.toContain('Renamed');
});
