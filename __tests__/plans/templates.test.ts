import {
  CURRENT_TEMPLATES,
  listTemplateFields,
  RELEASED_TEMPLATES,
  suggestTemplate,
} from '../../src/features/plans/templates';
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
