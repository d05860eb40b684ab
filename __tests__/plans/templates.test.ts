import {
  CURRENT_TEMPLATES,
  listTemplateFields,
  RELEASED_TEMPLATES,
  suggestTemplate,
} from '../../src/features/plans/templates';
import { calculateDigest } from '../../src/services/records';
import { createTestFinalPlan } from '../../test/planHelpers';
import { createTestDevice, createTestUnit } from '../../test/testDevice';

describe.each(Object.values(CURRENT_TEMPLATES))('$name', template => {
  const fields = listTemplateFields(template);
  const fieldKeys = fields.map(field => field.key);

  test('is a released version', () => {
    expect(RELEASED_TEMPLATES).toContain(template);
  });

  test.each(['key', 'label'])('gives each field its own %s', property => {
    expect(new Set(fields.map(field => field[property])).size).toBe(fields.length);
  });

  test('has the fields that every plan offers', () => {
    expect(fieldKeys).toEqual(
      expect.arrayContaining([
        'objectives',
        'rx_temperature',
        'rx_rh',
        'rx_wind',
        'rx_gust',
        'rx_wind_directions',
        'rx_fuel_moisture',
        'rx_mixing_height',
        'personnel',
        'equipment',
        'contingency_plan',
        'smoke_management',
        'notification_contacts',
        'firing_techniques',
        'ignition_steps',
        'unit_map',
      ]),
    );
  });

  test('requires no permit or authorization', () => {
    const requiredKeys = fields.filter(field => !field.isOptional).map(field => field.key);

    expect(requiredKeys.filter(key => /permit|authorization/.test(key))).toEqual([]);
  });

  test('can be finalized once its fields are filled', async () => {
    const device = await createTestDevice();

    const plan = await createTestFinalPlan(device, await createTestUnit(device), {
      templateId: template.id,
    });

    expect(plan).toMatchObject({ status: 'final', templateVersion: template.version });
  });
});

test('NWCG has 21 elements', () => {
  expect(CURRENT_TEMPLATES.NWCG.sections).toHaveLength(21);
});

test.each([
  ['MO', 'MO_MDC'],
  ['TX', 'TX'],
  ['FL', 'FL_FFS'],
  ['AL', 'AL_AFC'],
  ['GA', 'GA'],
  ['KS', 'NWCG'],
  [null, 'NWCG'],
])('state %s suggests %s', (state, expectedId) => {
  expect(suggestTemplate(state).id).toBe(expectedId);
});

// Final plans are displayed and printed with these versions. Revise a template in a new version.
test('a released template version never changes', () => {
  const digests = RELEASED_TEMPLATES.map(template => [
    `${template.id} v${template.version}`,
    calculateDigest(template),
  ]);

  expect(Object.fromEntries(digests)).toEqual({
    'MO_MDC v1': '644c7c70737d8a258f1c60bf320bb4a7c1a63cbdeafb83ea7238edf4425df498',
    'TX v1': '8c41f7c616e9dacdcc2cf102c985d52770184f829a810dba8f06123da2a944a8',
    'FL_FFS v1': 'd7206c5074203100c322c1f4a34effef324a4b7954fbdc70d2a10552e26d412b',
    'AL_AFC v1': '5c039d4c248c4f764ee039a5e25339417036e6db93f7d14bfc30b551430cf210',
    'GA v1': 'b10e6a07f330f5dd1766a1942afcf9cc400ddd598241c51beefb327e5b0f87cf',
    'NWCG v1': '1261033f2b501a9ec9db64a28d0a44362982078b860258ac731952a997b9e989',
  });
});
