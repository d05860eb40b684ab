import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { completeTestBurn, createTestBurn } from '../../test/burnHelpers';
import { selectMenuItem } from '../../test/burnSteps';
import { TEST_COORDINATES } from '../../test/fakeServices';
import { createFakeWeather, createTestAlert } from '../../test/fakeWeather';
import { createTestFinalPlan } from '../../test/planHelpers';
import { fillField, openUnitTab, renderApp, tapControl } from '../../test/renderApp';
import { createTestDevice, createTestUnit, listRows } from '../../test/testDevice';

const FIRST_QUESTION = 'Are the permits and clearances in hand?';

let weather;
let device;
let unit;

beforeEach(async () => {
  weather = createFakeWeather({ isFailing: true });
  device = await createTestDevice({ endpoints: [weather.handleRequest] });
  unit = await createTestUnit(device, TEST_COORDINATES);
});

async function openStartScreen() {
  await renderApp(device);
  await openUnitTab('Burns');
  await tapControl('Start burn');
  await screen.findByLabelText('Permit number');
}

async function answerQuestion(question, answer) {
  const radio = within(screen.getByLabelText(question)).getByRole('radio', { name: answer });
  await act(async () => fireEvent.press(radio));
}

async function finishStart(buttonLabel = 'Start burn') {
  await tapControl(buttonLabel);
  await screen.findByText('Timeline');
}

test('a burn starts with no plan, details, checklist or forecast', async () => {
  await openStartScreen();

  await finishStart();

  expect(await listRows(device, 'burns')).toMatchObject([
    { status: 'active', planId: null, managerName: null, timeZone: 'America/Chicago' },
  ]);
});

test('the Final plan is selected by default, and the details are stored', async () => {
  const plan = await createTestFinalPlan(device, unit);
  await openStartScreen();

  await fillField('Person in charge', ' Burn  boss ');
  await fillField('Permit number', 'MO-17');
  await finishStart();

  expect(await listRows(device, 'burns')).toMatchObject([
    { planDigest: plan.digest, managerName: 'Burn boss', permitNumber: 'MO-17' },
  ]);
});

test('"No plan" can be chosen although a Final plan exists', async () => {
  await createTestFinalPlan(device, unit);
  await openStartScreen();

  await tapControl('No plan', 'radio');
  await finishStart();

  expect(await listRows(device, 'burns')).toMatchObject([{ prescriptionSnapshot: null }]);
});

test('the person in charge is prefilled from the last burn, but not its permit', async () => {
  const burn = await createTestBurn(device, unit.id, {
    managerName: 'Burn boss',
    permitNumber: '7',
  });
  await completeTestBurn(device, burn.id);

  await openStartScreen();

  expect(screen.getByLabelText('Person in charge')).toHaveDisplayValue('Burn boss');
  expect(screen.getByLabelText('Permit number')).toHaveDisplayValue('');
});

test('a partly answered checklist is logged with its skipped questions', async () => {
  await openStartScreen();

  await answerQuestion(FIRST_QUESTION, 'Yes');
  await finishStart();

  expect(screen.getByText('1 yes · 8 not answered')).toBeVisible();
});

test.each([
  ['Record a no-go day', 'cancelled'],
  ['Start anyway', 'active'],
])('after a No answer, "%s" stores the burn as %s', async (choice, expectedStatus) => {
  await openStartScreen();
  await answerQuestion(FIRST_QUESTION, 'No');
  await tapControl('Start burn');

  await finishStart(choice);

  expect(await listRows(device, 'burns')).toMatchObject([{ status: expectedStatus }]);
  expect(await listRows(device, 'logEntries')).toMatchObject([{ kind: 'checklist' }]);
});

test('the forecast of the day is logged', async () => {
  weather.isFailing = false;
  await openStartScreen();
  await screen.findByText('Today’s forecast will be saved in the log.');

  await finishStart();

  expect(await listRows(device, 'logEntries')).toMatchObject([
    { kind: 'forecast', kindDetails: { issuedAt: weather.forecast.issuedAt } },
  ]);
});

test('a Red Flag Warning is shown before and after the start, and does not block it', async () => {
  Object.assign(weather, { isFailing: false, alerts: [createTestAlert()] });
  await openStartScreen();
  expect(await screen.findByText('Red Flag Warning')).toBeVisible();

  await finishStart();

  expect(await screen.findByText('Red Flag Warning')).toBeVisible();
});

test('a burn that is already in progress is offered instead', async () => {
  await createTestBurn(device, unit.id);
  await openStartScreen();

  await finishStart('Open its log');

  expect(await listRows(device, 'burns')).toHaveLength(1);
});

describe('the checklist of a plan', () => {
  const PLAN_QUESTION = 'The cattle are out of the pasture';
  const TEXAS_PLAN = {
    templateId: 'TX',
    fields: { go_no_go_checklist: [{ item: PLAN_QUESTION }] },
  };
  const NWCG_PLAN = { templateId: 'NWCG', fields: { go_no_go_additions: PLAN_QUESTION } };

  test('replaces the standard questions under a Texas plan', async () => {
    await createTestFinalPlan(device, unit, TEXAS_PLAN);
    await openStartScreen();

    await answerQuestion(PLAN_QUESTION, 'Yes');
    await finishStart();

    expect(await listRows(device, 'logEntries')).toMatchObject([
      { kindDetails: { items: [{ question: PLAN_QUESTION, answer: 'yes' }] } },
    ]);
  });

  test('follows the standard questions under an NWCG plan', async () => {
    await createTestFinalPlan(device, unit, NWCG_PLAN);
    await openStartScreen();

    await answerQuestion(PLAN_QUESTION, 'Yes');

    expect(screen.getByText('1 of 10 answered')).toBeVisible();
  });

  test('is removed when the plan is deselected, and the other answers remain', async () => {
    await createTestFinalPlan(device, unit, NWCG_PLAN);
    await openStartScreen();
    await answerQuestion(FIRST_QUESTION, 'Yes');

    await tapControl('No plan', 'radio');

    expect(screen.getByText('1 of 9 answered')).toBeVisible();
  });

  test('is also used for a checklist that is logged after the start', async () => {
    await createTestFinalPlan(device, unit, TEXAS_PLAN);
    await openStartScreen();
    await finishStart();

    await selectMenuItem('Go/no-go checklist');

    expect(await screen.findByLabelText(PLAN_QUESTION)).toBeVisible();
  });
});
