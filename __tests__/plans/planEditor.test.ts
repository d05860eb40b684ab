import { fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'kysely';
import { setDraftDeleted } from '../../src/features/plans';
import { saveSetting } from '../../src/services/settings/settings.repository';
import { createSignedInDevice } from '../../test/accountHelpers';
import {
  createFilledTestDraft,
  createTestDraft,
  finalizeTestDraft,
  updateTestDraft,
} from '../../test/planHelpers';
import { updatePlanOnOtherDevice, openPlan, openSection, readPlan } from '../../test/planSteps';
import { fillField, pickDateTime, tapControl } from '../../test/renderApp';
import { createTestDevice, createTestUnit, listRows } from '../../test/testDevice';

let device;
let unit;

beforeEach(async () => {
  device = await createTestDevice();
  unit = await createTestUnit(device);
});

afterEach(() => jest.restoreAllMocks());

describe('autosave', () => {
  test('text typed just before the app stops is there on the next launch', async () => {
    await createTestDraft(device, unit);
    await openSection(device, 'Objectives');

    await fillField('Objectives', 'Kill cedars');
    screen.unmount();
    await openSection(device, 'Objectives');

    expect(await screen.findByDisplayValue('Kill cedars')).toBeVisible();
  });

  test('leaving the screen during a write saves the keystrokes that follow it', async () => {
    const draft = await createTestDraft(device, unit);
    await openSection(device, 'Objectives');
    const input = await screen.findByLabelText('Objectives');

    ['K', 'Kill', 'Kill cedars'].forEach(text => fireEvent.changeText(input, text));
    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect((await readPlan(device, draft.id)).fields.objectives).toBe('Kill cedars');
  });

  test('a failed save keeps the text and succeeds on retry', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const draft = await createTestDraft(device, unit);
    await openSection(device, 'Objectives');
    await sql`PRAGMA query_only = ON`.execute(device.store.database);
    await fillField('Objectives', 'Kill cedars');
    await screen.findByText('Couldn’t save your last change');

    await sql`PRAGMA query_only = OFF`.execute(device.store.database);
    await tapControl('Try again');

    expect((await readPlan(device, draft.id)).fields.objectives).toBe('Kill cedars');
  });

  test('a Draft can be renamed', async () => {
    await createTestDraft(device, unit);
    await openPlan(device);
    await tapControl('More actions');
    await tapControl('Rename');

    await fillField('Plan name', ' Fall  burn ');
    await tapControl('Done');

    expect(await screen.findByRole('heading', { name: 'Fall burn' })).toBeVisible();
  });
});

describe('numbers', () => {
  test('invalid text is reported and leaves none of its prefixes in the plan', async () => {
    const draft = await createTestDraft(device, unit, { rxRhMax: 55 });
    await openSection(device, 'Prescription');

    for (const text of ['', '1', '15', '150']) {
      await fillField('Maximum RH', text);
    }

    expect(screen.getByText('Not saved. Maximum RH must be at most 100%')).toBeVisible();
    expect((await readPlan(device, draft.id)).rxRhMax).toBe(55);
  });

  test.each(['Back', 'Done', 'Next section'])(
    '%s asks first while text is invalid',
    async buttonName => {
      await createTestDraft(device, unit);
      await openSection(device, 'Prescription');
      await fillField('Minimum temperature', '-');

      await tapControl(buttonName);

      expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    },
  );

  test('input in °C is stored in °F, and the other bound is not rewritten', async () => {
    await device.store.write(context => saveSetting(context, 'temperatureUnit', 'celsius'));
    const draft = await createTestDraft(device, unit, { rxTempMinF: 40 });
    await openSection(device, 'Prescription');

    await fillField('Maximum temperature', '22,5');

    expect(await readPlan(device, draft.id)).toMatchObject({ rxTempMinF: 40, rxTempMaxF: 72.5 });
  });
});

test('the wind rose toggles directions and stores them in compass order', async () => {
  const draft = await createTestDraft(device, unit, { rxWindDirs: ['E'] });
  await openSection(device, 'Prescription');

  for (const direction of ['West', 'South', 'East']) {
    await tapControl(direction, 'checkbox');
  }

  expect((await readPlan(device, draft.id)).rxWindDirs).toEqual(['S', 'W']);
});

test('a date picked in the evening is stored as the local calendar day', async () => {
  const draft = await createTestDraft(device, unit, { templateId: 'FL_FFS' });
  await openSection(device, 'Preparer and authorization');

  await tapControl(/^Planned burn date/);
  await pickDateTime('2027-03-01T22:00:00-06:00');

  expect((await readPlan(device, draft.id)).fields.planned_burn_date).toBe('2027-03-01');
});

test('a map photo is stored with the plan', async () => {
  const draft = await createTestDraft(device, unit);
  await openSection(device, 'Map');

  await tapControl('Library');
  await screen.findByRole('button', { name: 'Retake' });

  const [photo] = await listRows(device, 'photos');
  expect((await readPlan(device, draft.id)).fields.unit_map).toEqual({ photoId: photo.id });
});

describe('lists', () => {
  let draft;

  beforeEach(async () => {
    draft = await createTestDraft(device, unit, {
      fields: { ignition_steps: [{ action: 'Head fire' }, { action: 'Test fire' }] },
    });
    await openSection(device, 'Ignition plan');
  });

  const readActions = async () =>
    (await readPlan(device, draft.id)).fields.ignition_steps.map(step => step.action);

  test('a typed row is stored and a blank row is not', async () => {
    await tapControl('Add step');
    await tapControl('Add step');

    await fillField('Step 4, Action', 'Mop up');

    expect(await readActions()).toEqual(['Head fire', 'Test fire', 'Mop up']);
  });

  test('a moved row keeps its typed text', async () => {
    await fillField('Step 2, Action', 'Test fire at A');

    await tapControl('Move Step 2 up');

    expect(screen.getByLabelText('Step 1, Action')).toHaveDisplayValue('Test fire at A');
    expect(await readActions()).toEqual(['Test fire at A', 'Head fire']);
  });

  test('a filled row is removed after confirmation', async () => {
    await tapControl('Remove Step 1');
    await tapControl('Remove');

    expect(await readActions()).toEqual(['Test fire']);
  });
});

describe('a change from another device while the user types', () => {
  let draft;

  beforeEach(async () => {
    device = await createSignedInDevice();
    draft = await createFilledTestDraft(device, await createTestUnit(device), {
      fields: { unit_map: null },
    });
    await openSection(device, 'Objectives');
    await fillField('Objectives', 'Typed here');
  });

  const receiveChanges = fields =>
    updatePlanOnOtherDevice(device, draft.id, otherDevice =>
      updateTestDraft(otherDevice, draft.id, { fields }),
    );

  test('to another field is shown and survives the next autosave', async () => {
    await receiveChanges({ burn_season: 'March' });

    await fillField('Objectives', 'Typed here, continued');

    expect(await screen.findByDisplayValue('March')).toBeVisible();
    expect((await readPlan(device, draft.id)).fields).toMatchObject({
      objectives: 'Typed here, continued',
      burn_season: 'March',
    });
  });

  test.each([
    ['Keep what I typed', 'Typed here'],
    ['Use the newer version', 'Typed there'],
  ])('to the same field offers "%s"', async (buttonName, expectedText) => {
    await receiveChanges({ objectives: 'Typed there' });

    await tapControl(buttonName);

    expect(screen.getByLabelText('Objectives')).toHaveDisplayValue(expectedText);
    expect((await readPlan(device, draft.id)).fields.objectives).toBe(expectedText);
  });

  test('that a keystroke overwrites is pushed as concurrent, so the server keeps a copy', async () => {
    await receiveChanges({ objectives: 'Typed there' });

    await fillField('Objectives', 'Still typing');

    expect(await listRows(device, 'syncQueue')).toMatchObject([{ baseCursor: null }]);
  });

  test('that deletes the Draft is undone by the next keystroke', async () => {
    await updatePlanOnOtherDevice(device, draft.id, ({ store }) =>
      store.write(context => setDraftDeleted(context, draft.id, true)),
    );
    await screen.findByText('Deleted on another device');

    await fillField('Objectives', 'Still typing');

    expect(await readPlan(device, draft.id)).toMatchObject({
      deleted: false,
      fields: { objectives: 'Still typing' },
    });
  });

  test('that finalizes the Draft moves further text to one conflict copy', async () => {
    await updatePlanOnOtherDevice(device, draft.id, finalizeTestDraft);

    await fillField('Objectives', 'Still');
    await fillField('Objectives', 'Still typing');
    await tapControl('Done');

    expect(await screen.findByText('Conflict copy')).toBeVisible();
    expect(await listRows(device, 'plans')).toMatchObject([
      { status: 'final', fields: { objectives: 'Typed here' } },
      { status: 'draft', sourcePlanId: draft.id, fields: { objectives: 'Still typing' } },
    ]);
  });
});
