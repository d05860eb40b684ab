import { createFactors, createTestAudit } from '../../test/auditHelpers';
import {
  addTestEntry,
  addTestLiveReading,
  addTestReading,
  completeTestBurn,
  correctTestEntry,
  createTestBurn,
  importTestPhoto,
  setTestBurnStatus,
} from '../../test/burnHelpers';
import {
  exportPdf,
  METRIC_PREFERENCES,
  overwriteRow,
  TEST_FORECAST_DETAILS,
} from '../../test/exportHelpers';
import { TEST_JPEG } from '../../test/fakeServices';
import { createTestFinalPlan } from '../../test/planHelpers';
import { createTestDevice, createTestUnit } from '../../test/testDevice';

const MINUTE_MS = 60_000;

let device;
let unit;

beforeEach(async () => {
  device = await createTestDevice();
  unit = await createTestUnit(device);
});

function exportBurn(burn, overrides) {
  return exportPdf(device, { kind: 'burn', burnId: burn.id }, overrides);
}

async function createPlannedBurn(overrides = {}) {
  const plan = await createTestFinalPlan(device, unit);
  return createTestBurn(device, unit.id, { planId: plan.id, ...overrides });
}

describe('the summary page', () => {
  test('names the person in charge, the permit and the signed plan', async () => {
    const burn = await createPlannedBurn({ managerName: 'Burn boss', permitNumber: 'MO-2027-14' });

    const [{ text }] = (await exportBurn(burn)).pages;

    expect(text).toContain('Person in charge Burn boss');
    expect(text).toContain('Permit number MO-2027-14');
    expect(text).toContain(`Signed by Test Manager Plan fingerprint ${burn.planDigest}`);
  });

  test.each([
    'No plan was linked',
    'Out of Rx readings Not checked (no plan)',
    'No site audit was saved before the burn.',
    'No permit number is recorded.',
    'No notification is logged.',
    'The burn has not been marked Complete.',
  ])('of an empty burn says "%s"', async expectedText => {
    const { text } = await exportBurn(await createTestBurn(device, unit.id));

    expect(text).toContain(expectedText);
  });

  test('prints a stored ignition end that precedes its start', async () => {
    const burn = await createTestBurn(device, unit.id);
    await addTestEntry(device, burn.id, { kind: 'ignition_start' });
    const ignitionEnd = await addTestEntry(device, burn.id, { kind: 'ignition_end' });
    await overwriteRow(device, 'logEntries', ignitionEnd.id, { at: '2026-01-09T16:00:00.000Z' });

    const [{ text }] = (await exportBurn(burn)).pages;

    expect(text).toContain('Ignition start Jan 9, 2027, 10:00 AM CST');
    expect(text).toContain('Ignition end Jan 9, 2026, 10:00 AM CST');
  });

  test('does not list a recorded item as missing', async () => {
    const burn = await createPlannedBurn({ permitNumber: 'MO-2027-14' });
    await completeTestBurn(device, burn.id);

    expect((await exportBurn(burn)).text).not.toMatch(
      /No plan|No permit|No smoke report|not been marked/,
    );
  });

  test('does not expect ignition or a smoke report on a Cancelled burn', async () => {
    const burn = await createTestBurn(device, unit.id);
    await setTestBurnStatus(device, burn.id, 'cancelled');

    expect((await exportBurn(burn)).text).not.toMatch(/ignition is not logged|No smoke report/);
  });

  test('lists an Out of Rx reading that no note follows', async () => {
    const burn = await createPlannedBurn();
    await addTestReading(device, burn.id, { windMph: 18 });

    expect((await exportBurn(burn)).text).toContain('with no later note: 1 (entry 1)');
  });

  describe('after an Out of Rx reading of a Complete burn is corrected', () => {
    let burn;

    beforeEach(async () => {
      burn = await createPlannedBurn();
      const entry = await addTestReading(device, burn.id, { windMph: 18 });
      device.clock.advanceTime(MINUTE_MS);
      await completeTestBurn(device, burn.id);
      device.clock.advanceTime(MINUTE_MS);
      const input = { kind: 'weather', reading: { windMph: 8 }, at: entry.at };
      await correctTestEntry(device, entry.id, input, 'Typed 18 for 8');
    });

    test('still mentions the reading', async () => {
      const [{ text }] = (await exportBurn(burn)).pages;

      expect(text).toContain('Out of Rx readings None Plus corrected: 1 (entry 1)');
    });

    test('says that the correction followed completion', async () => {
      const [{ text }] = (await exportBurn(burn)).pages;

      expect(text).toContain('Corrections 1 (entry 2) After completion: 1 (entry 2)');
    });
  });
});

describe('the attachments', () => {
  test('print the permit number with the plan', async () => {
    const burn = await createPlannedBurn({ permitNumber: 'MO-2027-14' });

    const { pages } = await exportBurn(burn);

    const planPage = pages.find(({ text }) => text.includes('Prescribed burn plan'));
    expect(planPage.text).toContain('Permit number (burn record) MO-2027-14');
  });

  test('hold the plan with the digest of the burn, not the plan with its planId', async () => {
    const burn = await createPlannedBurn();
    const otherPlan = await createTestFinalPlan(device, unit, { title: 'Winning version' });
    await overwriteRow(device, 'burns', burn.id, { planId: otherPlan.id });

    const { text } = await exportBurn(burn);

    expect(text).toContain('Spring burn');
    expect(text).not.toContain('Winning version');
  });

  test('hold only the last audit before the burn', async () => {
    await createTestAudit(device, unit.id, { notes: 'First walk' });
    device.clock.advanceTime(MINUTE_MS);
    await createTestAudit(device, unit.id, { notes: 'Second walk' });
    const burn = await createTestBurn(device, unit.id);
    device.clock.advanceTime(MINUTE_MS);
    await createTestAudit(device, unit.id, { notes: 'Third walk' });

    expect((await exportBurn(burn)).text.match(/\w+ walk/g)).toEqual(['Second walk']);
  });

  test('have their own fingerprints in the footer', async () => {
    const audit = await createTestAudit(device, unit.id, { factors: createFactors(2) });
    const burn = await completeTestBurn(device, (await createPlannedBurn()).id);

    const { pages } = await exportBurn(burn);

    const footerDigests = pages.map(({ text }) => text.match(/Fingerprint (\w{64}) Exported/)[1]);
    expect([...new Set(footerDigests)]).toEqual([burn.digest, burn.planDigest, audit.digest]);
  });
});

describe('the timeline', () => {
  test('prints times in the zone of the burn', async () => {
    const burn = await createTestBurn(device, unit.id, { timeZone: 'America/New_York' });
    await addTestEntry(device, burn.id, { kind: 'ignition_start', text: 'Test fire' });

    expect((await exportBurn(burn)).text).toContain(
      '11:00 AM EST Jan 9, 2027 Ignition start Test fire',
    );
  });

  test('marks an Out of Rx reading with its limit', async () => {
    const burn = await createPlannedBurn();
    await addTestReading(device, burn.id, { windMph: 18 });

    expect((await exportBurn(burn)).text).toContain(
      'Out of Rx Wind 18 mph is over the 15 mph maximum',
    );
  });

  test('names the station and the observation time of a live reading', async () => {
    const burn = await createTestBurn(device, unit.id);
    await addTestLiveReading(device, burn.id);

    expect((await exportBurn(burn)).text).toContain(
      'Station: Regional Airport · KCOU · 10.9 mi away Observed: Jan 9, 2027, 9:54 AM CST',
    );
  });

  test('links a corrected entry and its replacement', async () => {
    const burn = await createTestBurn(device, unit.id);
    const entry = await addTestEntry(device, burn.id, { kind: 'spot', text: 'East line' });
    device.clock.advanceTime(MINUTE_MS);
    await correctTestEntry(device, entry.id, { kind: 'spot', text: 'West line' }, 'Wrong side');

    const { text } = await exportBurn(burn);

    expect(text).toContain('East line Corrected Replaced by entry 2');
    expect(text).toContain('West line Correction: Wrong side Written 10:01 AM Replaces entry 1');
  });

  test('labels an entry that was added after completion', async () => {
    const burn = await createTestBurn(device, unit.id);
    await completeTestBurn(device, burn.id);
    device.clock.advanceTime(MINUTE_MS);
    await addTestEntry(device, burn.id, { kind: 'note', text: 'Stump rekindled' });

    expect((await exportBurn(burn)).text).toContain('Stump rekindled Added after completion');
  });
});

test('prints each checklist answer', async () => {
  const checklist = [
    { question: 'Is the crew briefed?', answer: 'no' },
    { question: 'Is water on site?', answer: null },
  ];

  const { text } = await exportBurn(await createTestBurn(device, unit.id, { checklist }));

  expect(text).toContain('Is the crew briefed? No Is water on site? Not answered');
});

test('prints who was notified', async () => {
  const burn = await createTestBurn(device, unit.id);
  const kindDetails = {
    kind: 'notification',
    contactName: 'County dispatch',
    contactRole: 'Fire',
    phone: '555-0101',
    outcome: 'reached',
    personReached: 'Duty officer',
  };
  await addTestEntry(device, burn.id, { kind: 'notification', kindDetails });

  expect((await exportBurn(burn)).text).toContain(
    'County dispatch Fire 555-0101 Reached Duty officer',
  );
});

test('prints the saved forecast by the hour in the preferred units', async () => {
  const burn = await createTestBurn(device, unit.id, { forecast: TEST_FORECAST_DETAILS });

  const { text } = await exportBurn(burn, { preferences: METRIC_PREFERENCES });

  expect(text).toContain('forecast, issued Jan 9, 2027, 6:05 AM CST');
  expect(text).toContain('Temp. (°C) RH (%) Wind (km/h)');
  expect(text).toContain('11:00 AM CST 15 38 SW 16 – 5 2,400 NW 19 41');
});

test('charts each reading against its prescribed range', async () => {
  const burn = await createPlannedBurn();
  await addTestReading(device, burn.id, { tempF: 58, rh: 34, windMph: 9 });

  const { text } = await exportBurn(burn);

  expect(text).toContain('Temperature, °F Prescribed: 40–70 °F');
  expect(text).toContain('Relative humidity, % Prescribed: 30–55%');
  expect(text).toContain('Wind speed, mph Prescribed: 5–15 mph');
});

test('embeds a photo unchanged, with its entry number and SHA-256', async () => {
  const burn = await createTestBurn(device, unit.id);
  const photo = await importTestPhoto(device);
  await addTestEntry(device, burn.id, { kind: 'spot', photo });

  const { text, images } = await exportBurn(burn);

  expect(images).toEqual([TEST_JPEG]);
  expect(text).toContain(
    `Entry 1 · Spot fire Taken Jan 9, 2027, 10:00 AM CST · SHA-256: ${photo.sha256}`,
  );
});
