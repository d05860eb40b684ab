import { subMonths } from 'date-fns/subMonths';
import { completeBurn, logEntry } from '../support/burnSteps';
import { sharePdfs } from '../support/exportSteps';
import { writeFinalPlan } from '../support/planSteps';
import { expect, test } from '../support/serverFixtures';
import { addUnit, EMAIL } from '../support/syncSteps';

async function createModerateAudit(phone) {
  await phone.tapControl('New audit');
  for (let stepNumber = 1; stepNumber <= 7; stepNumber += 1) {
    await phone.tapControl(/^Moderate:/, 'radio');
    await phone.tapControl(/^(Next|See result)$/);
  }
  await phone.tapControl('Save audit');
}

test('a certified Florida burn goes from a new unit to its PDFs with no account or signal', async ({
  phone,
}) => {
  await phone.launchApp({ isOffline: true });
  await phone.tapControl('Continue without account');
  await addUnit(phone, 'Pine Flats', {
    State: 'florida',
    County: 'Leon',
    Coordinates: '30.5 N 84.07 W',
  });
  await phone.openUnitTab('Audits', 'Pine Flats');
  await createModerateAudit(phone);
  await phone.tapControl('Plans', 'tab');
  await writeFinalPlan(phone, { templateId: 'FL_FFS', title: 'Winter fuel reduction' });
  await phone.tapControl(/^Share this plan/);
  const [planPdf] = await sharePdfs(phone);
  await phone.tapControl('Back');

  await phone.tapControl('Start burn');
  await phone.fillField(/^Permit/, 'FL-2027-0042');
  await phone.tapControl('Start burn');
  await logEntry(phone, ['Log ignition start'], { Notes: 'Test fire at the northeast corner.' });
  await logEntry(phone, ['Record weather'], {
    Temperature: '58',
    'Relative humidity': '40',
    'Wind speed': '8',
  });
  await completeBurn(phone, '38');
  await phone.tapControl('Export');
  const [burnPdf] = await sharePdfs(phone);

  expect(planPdf.text).toContain('Winter fuel reduction');
  for (const expectedText of [
    'Winter fuel reduction',
    'Leon County, FL',
    'Yellow',
    'Test Manager',
    'FL-2027-0042',
    'Test fire at the northeast corner.',
    'Smoke lifted clear of the road.',
  ]) {
    expect(burnPdf.text).toContain(expectedText);
  }
});

test('a contractor with 60 clients sends one client only that client’s records', async ({
  phone,
}) => {
  await phone.launchApp({ sample: 'contractor', isOffline: true });
  await phone.getControl(/Search/, 'searchbox').fill('client 2');
  await phone.tapControl('Client 2', 'radio');
  await phone.tapControl(/^Export this client’s records/);

  const pdfs = await sharePdfs(phone, 2);

  const names = pdfs.flatMap(({ text }) => text.match(/(Client|Tract) \d+/g));
  expect(new Set(names)).toEqual(new Set(['Client 2', 'Tract 2', 'Tract 62']));
});

test('a landowner who signs in a season later restores the burn with its fingerprint', async ({
  phone,
  secondPhone,
  server,
  signIn,
}) => {
  await phone.page.clock.setSystemTime(subMonths(new Date(), 6));
  await phone.launchApp({ apiUrl: server.url });
  await phone.tapControl('Continue without account');
  await addUnit(phone, 'Home Prairie', { State: 'mo' });
  await phone.openUnitTab('Burns', 'Home Prairie');
  await phone.tapControl('Start burn');
  await phone.expectText('This unit has no Final plan');
  await phone.tapControl('Start burn');
  await logEntry(phone, ['Log ignition start'], {});
  await completeBurn(phone, '40');
  const fingerprint = await phone.getText(/^Fingerprint /).innerText();

  await phone.page.clock.setSystemTime(new Date());
  await phone.launchApp();
  await signIn(phone, EMAIL);
  await secondPhone.launchApp({ apiUrl: server.url });
  await signIn(secondPhone, EMAIL);
  await secondPhone.openUnitTab('Burns', 'Home Prairie');
  await secondPhone.tapControl(/40 acres burned/);

  await expect(secondPhone.getText(fingerprint)).toBeVisible();
  await expect(secondPhone.getText(/^Server receipt /)).toBeVisible();
});
