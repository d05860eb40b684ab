import { act, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { MAX_TEXT_LENGTH } from '../../src/config/limits';
import { createSignaturePath } from '../../src/features/plans/signing/signaturePath';
import { createSignedInDevice } from '../../test/accountHelpers';
import { TEST_START_TIME } from '../../test/fakeClock';
import {
  createFilledTestDraft,
  createTestFinalPlan,
  updateTestDraft,
} from '../../test/planHelpers';
import { updatePlanOnOtherDevice, openPlan, readPlan } from '../../test/planSteps';
import { fillField, tapControl } from '../../test/renderApp';
import { createTestUnit } from '../../test/testDevice';

describe('createSignaturePath', () => {
  const createStroke = pointCount =>
    Array.from({ length: pointCount }, (_, index) => ({
      x: (index * 37) % 350,
      y: (index * 91) % 200,
    }));

  test('scales strokes that leave the pad into the box', () => {
    const stroke = [
      { x: -100, y: -100 },
      { x: 300, y: 300 },
    ];

    expect(createSignaturePath([stroke])).toBe('M208 8L392 192');
  });

  test('keeps a dot as a zero-length line', () => {
    expect(createSignaturePath([[{ x: 5, y: 5 }]])).toBe('M300 100L300 100');
  });

  test.each([
    [1, 6000],
    [3000, 3],
  ])('fits %d strokes of %d points in the length limit', (strokeCount, pointCount) => {
    const path = createSignaturePath(Array(strokeCount).fill(createStroke(pointCount)));

    expect(path.length).toBeLessThanOrEqual(MAX_TEXT_LENGTH);
  });
});

describe('the signing screen', () => {
  let device;
  let unit;

  beforeEach(async () => {
    device = await createSignedInDevice();
    unit = await createTestUnit(device);
  });

  async function openSigning(overrides = {}) {
    const draft = await createFilledTestDraft(device, unit, overrides);
    await openPlan(device);
    await tapControl('Finalize');
    await screen.findByText('What you are locking');
    return draft;
  }

  async function drawSignature(roleName) {
    await tapControl(`Sign as ${roleName}`);
    const gesture = createGestureController('signature-pad');
    await act(async () => {
      gesture.begin({ x: 10, y: 10 });
      gesture.activate({ x: 10, y: 10 });
      gesture.update({ x: 110, y: 60 });
      gesture.end();
    });
    await tapControl('Use signature');
  }

  test('stores the name, certification number, drawing and time', async () => {
    const draft = await openSigning();

    await fillField('Burn manager, Name', ' Burn boss ');
    await fillField('Burn manager, Certification number', 'MO-17');
    await drawSignature('burn manager');
    await tapControl('Finalize and lock');

    expect(await screen.findByText('Signed Jan 9, 2027, 10:00 AM CST')).toBeVisible();
    expect((await readPlan(device, draft.id)).signatures).toEqual([
      {
        role: 'burn_manager',
        name: 'Burn boss',
        certificationNumber: 'MO-17',
        path: 'M200 50L400 150',
        signedAt: TEST_START_TIME,
      },
    ]);
  });

  test('a plan with a name but no drawing is finalized, not signed', async () => {
    await openSigning();

    await fillField('Burn manager, Name', 'Burn boss');
    await tapControl('Finalize and lock');

    expect(await screen.findByText('Finalized Jan 9, 2027, 10:00 AM CST')).toBeVisible();
    expect(await screen.findByText('Not signed')).toBeVisible();
  });

  test('prefills the name and number of the last Final plan, but not the drawing', async () => {
    await createTestFinalPlan(device, unit, { title: 'Earlier plan' });

    await openSigning();

    expect(screen.getByDisplayValue('Test Manager')).toBeVisible();
    expect(screen.getByDisplayValue('CBM-0142')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Sign as burn manager' })).toBeVisible();
  });

  test('does not give the last certification number to a different burn manager', async () => {
    await createTestFinalPlan(device, unit, { title: 'Earlier plan' });

    await openSigning({ templateId: 'GA', fields: { burn_manager_name: 'Second manager' } });

    expect(screen.getByLabelText('Burn manager, Name')).toHaveDisplayValue('Second manager');
    expect(screen.queryByDisplayValue('CBM-0142')).toBeNull();
  });

  test.each([
    ['AL_AFC', 'witness'],
    ['NWCG', 'technical reviewer'],
    ['NWCG', 'agency administrator'],
  ])('%s offers a signature for the %s', async (templateId, roleName) => {
    await openSigning({ templateId });

    expect(screen.getByRole('button', { name: `Sign as ${roleName}` })).toBeVisible();
  });

  test('a drawing without a name is refused', async () => {
    const draft = await openSigning();
    await drawSignature('burn manager');

    await tapControl('Finalize and lock');

    expect(await screen.findByText('Add the name of the person who signs')).toBeVisible();
    expect((await readPlan(device, draft.id)).status).toBe('draft');
  });

  test('a Draft that changes during signing is locked only after a new review, without the old drawing', async () => {
    const draft = await openSigning();
    await fillField('Burn manager, Name', 'Burn boss');
    await drawSignature('burn manager');
    await updatePlanOnOtherDevice(device, draft.id, otherDevice =>
      updateTestDraft(otherDevice, draft.id, { rxWindMaxMph: 25 }),
    );

    await tapControl('Finalize and lock');
    expect((await readPlan(device, draft.id)).status).toBe('draft');

    await tapControl('Review latest version');
    await tapControl('Finalize and lock');
    expect(await readPlan(device, draft.id)).toMatchObject({
      status: 'final',
      rxWindMaxMph: 25,
      signatures: [{ path: null }],
    });
  });
});
