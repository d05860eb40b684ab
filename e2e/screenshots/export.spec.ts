import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

/** From the export screen, saves the PDF as screenshots/pdf/<name>.pdf. */
async function savePdf(phone, name) {
  const downloadPromise = phone.page.waitForEvent('download');
  await phone.tapControl('Share PDF');
  await (await downloadPromise).saveAs(`screenshots/pdf/${name}.pdf`);
}

async function openUnitExport(phone, unitName) {
  await phone.launchApp({ sample: 'standard' });
  await phone.openUnitTab('Audits', unitName);
  await phone.tapControl('Export unit');
  await phone.expectText('What to export');
}

test('sample PDFs', async ({ phone }) => {
  await openUnitExport(phone, 'Longleaf Block 4');
  await savePdf(phone, 'unit');
  await phone.tapControl('Back');
  for (const [name, tabName, cardName, actionName] of [
    ['burn', 'Burns', /208 acres burned/, 'Export'],
    ['audit', 'Audits', /Yellow · 16.5/, 'Export'],
    ['plan', 'Plans', /^Dormant burn.*Final/, /^Share this plan/],
  ] as const) {
    await phone.tapControl(tabName, 'tab');
    await phone.tapControl(cardName);
    await phone.tapControl(actionName);
    await savePdf(phone, name);
    await phone.tapControl('Back');
    await phone.tapControl('Back');
  }
  await phone.tapControl('Back');
  await phone.openUnitTab('Audits', 'North Pasture');
  await phone.tapControl('Export unit');
  await phone.tapControl(/^Stewardship/, 'radio');
  await savePdf(phone, 'stewardship');
});

test('burn export', async ({ phone }) => {
  await phone.launchApp({ sample: 'standard' });
  await phone.openUnitTab('Burns', 'Longleaf Block 4');
  await phone.tapControl(/208 acres burned/);
  await phone.tapControl('Export');
  await phone.expectText('What to export');
  await captureScreen(phone, 'export-burn');
  await phone.tapControl('Share PDF');
  await phone.expectText('Export ready');
  await captureScreen(phone, 'export-ready');
  await phone.tapControl('Options');
  await phone.tapControl('CSV', 'radio');
  await phone.tapControl(/^All of this client’s units/, 'radio');
  await captureScreen(phone, 'export-client');
  await phone.tapControl('Share CSV');
  await phone.expectText('Export ready');
  await captureScreen(phone, 'export-ready-csv');
});

test('empty scope and failed export', async ({ phone }) => {
  await openUnitExport(phone, 'Creek Bottom');
  await phone.tapControl(/^Stewardship/, 'radio');
  await captureScreen(phone, 'export-empty');
  await phone.page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('simulated storage failure');
    };
  });
  await phone.tapControl(/^Whole unit/, 'radio');
  await phone.tapControl('Share PDF');
  await phone.expectText('Couldn’t export');
  await captureScreen(phone, 'export-failed');
});

test('export in progress', async ({ phone }) => {
  await openUnitExport(phone, 'Longleaf Block 4');
  // The export stops at the first photo, whose hash never arrives.
  await phone.page.evaluate(() => {
    crypto.subtle.digest = () => new Promise(() => {});
  });
  await phone.tapControl('Share PDF');
  await phone.expectText('Preparing your PDF');
  await captureScreen(phone, 'export-progress');
});

test('export with altered photos', async ({ phone }) => {
  await openUnitExport(phone, 'Longleaf Block 4');
  await phone.page.evaluate(() => {
    crypto.subtle.digest = async () => new ArrayBuffer(32);
  });
  await phone.tapControl('Share PDF');
  await phone.expectText(/photos have changed/);
  await captureScreen(phone, 'export-problems');
});

test('client export of a reassigned unit', async ({ phone }) => {
  await phone.launchApp({ sample: 'standard' });
  await phone.openUnitTab('Audits', 'Longleaf Block 4');
  await phone.tapControl('More actions');
  await phone.tapControl('Edit unit');
  await phone.fillField('Owner or client', 'Cedar Hill Farm');
  await phone.tapControl('Save unit');
  await phone.tapControl('Export unit');
  await phone.tapControl(/^All of this client’s units/, 'radio');
  await phone.expectText(/records are left out/);
  await captureScreen(phone, 'export-client-excluded');
});
