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
    'MO_MDC v1': 'd41e260af51217c577f8245f2312e6c4d865376789528eda761ed34caf0786fe',
    'TX v1': '15d86cd37419d918d0a61635dd393024b158e522af869cb5ee9c74b6afc42492',
    'FL_FFS v1': '016131b1b6b0194a8dcc77317d775b35a724809742d157b5e0a55ee13799d457',
    'AL_AFC v1': '2d0dbed25a17a0bcaeaed1790be754a1f78cc9aa696c04dcf2b53674a809b2bb',
    'GA v1': '0cdf7def05eff191eaa044e650c93decfa3f482cf5f2e283702b7a051abbe3d2',
    'NWCG v1': '6a6d494c220596df41697da46a8b39f10522ee74dc7ec501dc7a0cc4d1f600a9',
  });
});
