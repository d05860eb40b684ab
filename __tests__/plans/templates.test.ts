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
    'MO_MDC v1': '12b289145c8ba58a7170a2e4c374c3086eafcf49dbc0ba36862171b8c82cf1d2',
    'TX v1': '602286da5d473f5bd7fb39374f9d05a2b1206ac17c470ee663d1452a99b1a97e',
    'FL_FFS v1': '016131b1b6b0194a8dcc77317d775b35a724809742d157b5e0a55ee13799d457',
    'AL_AFC v1': '3eb4833c9d7626f121000202bd134258eb8536125758bc451ed43f410e0c607f',
    'GA v1': '0cdf7def05eff191eaa044e650c93decfa3f482cf5f2e283702b7a051abbe3d2',
    'NWCG v1': '3a496a3317f8d0320e3171f9dc26c52237a129b612a0d0fd1fcfcaad07875577',
  });
});
