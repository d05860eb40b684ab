import { act, screen, waitFor } from '@testing-library/react-native';
import { saveSetting } from '../../src/services/settings/settings.repository';
import { createTestAudit } from '../../test/auditHelpers';
import { createTestBurn, addTestReading } from '../../test/burnHelpers';
import { overwriteRow } from '../../test/exportHelpers';
import { TEST_API_URL } from '../../test/fakeApi';
import { readPdf } from '../../test/pdfReader';
import { openUnitTab, renderApp, tapControl } from '../../test/renderApp';
import { createTestTree } from '../../test/stewardshipHelpers';
import { createTestDevice, createTestUnit } from '../../test/testDevice';

let device;
let unit;
let shareSheet;

beforeEach(async () => {
  device = await createTestDevice();
  unit = await createTestUnit(device, { clientName: 'Cedar Hill Farm' });
  shareSheet = device.services.shareSheet;
});

afterEach(() => jest.restoreAllMocks());

async function openUnitExport() {
  await renderApp(device);
  await tapControl('North Pasture');
  await tapControl('Export unit');
  await screen.findByText('What to export');
}

async function shareFormat(formatName) {
  await tapControl(formatName, 'radio');
  await tapControl(`Share ${formatName}`);
  await screen.findByText('Export ready');
}

function listSharedNames() {
  return shareSheet.sharedFiles.map(file => file.name);
}

/** Starts a PDF export that stops while it stores its file. Returns a function that resumes it. */
async function startPausedExport() {
  let resolveStaging;
  jest.spyOn(shareSheet, 'stageFile').mockImplementationOnce(
    file =>
      new Promise(resolve => {
        resolveStaging = () => resolve(file);
      }),
  );
  await openUnitExport();
  await tapControl('Share PDF');
  await waitFor(() => expect(shareSheet.stageFile).toHaveBeenCalled());
  return () => act(async () => resolveStaging());
}

test('shares an audit as a PDF while offline', async () => {
  const audit = await createTestAudit(device, unit.id);
  device.services.network.setOnline(false);
  await renderApp(device);
  await openUnitTab('Audits');
  await tapControl(/Green · 9/);
  await tapControl('Export');

  await shareFormat('PDF');

  expect(listSharedNames()).toEqual(['North Pasture - Site audit 2027-01-09.pdf']);
  expect((await readPdf(shareSheet.sharedFiles[0])).text).toContain(
    `${TEST_API_URL}/verify/${audit.digest}`,
  );
});

test('counts the records of the selected scope', async () => {
  await createTestAudit(device, unit.id);
  await createTestTree(device, unit.id);
  await createTestTree(device, unit.id);

  await openUnitExport();

  expect(
    screen.getByRole('radio', { name: /^Whole unit.*, 1 audit, 2 tree records$/ }),
  ).toBeChecked();
});

test('widens the scope to all units of the client', async () => {
  await createTestUnit(device, { name: 'Creek Bottom', clientName: 'Cedar Hill Farm' });
  await openUnitExport();

  await tapControl(/^All of this client’s units/, 'radio');
  await shareFormat('CSV');

  expect(shareSheet.sharedFiles).toMatchObject([
    {
      name: 'Cedar Hill Farm - Units 2027-01-09.csv',
      content: expect.stringContaining('Creek Bottom'),
    },
  ]);
});

test('says how many records of an earlier client the client scope excludes', async () => {
  await createTestAudit(device, unit.id);
  await overwriteRow(device, 'units', unit.id, { clientName: 'Gum Creek' });
  await openUnitExport();

  await tapControl(/^All of this client’s units/, 'radio');

  expect(screen.getByText('1 record is left out')).toBeOnTheScreen();
  expect(screen.getByText(/“Whole unit” export has it/)).toBeOnTheScreen();
});

test('applies the saved unit preference', async () => {
  await addTestReading(device, (await createTestBurn(device, unit.id)).id, { tempF: 50 });
  await device.store.write(context => saveSetting(context, 'temperatureUnit', 'celsius'));
  await openUnitExport();

  await shareFormat('CSV');

  expect(shareSheet.sharedFiles.at(-1).content).toContain('Temperature (°C)');
});

test('offers JSON only while the scope has a locked record', async () => {
  await createTestAudit(device, unit.id);
  await openUnitExport();
  await tapControl('JSON', 'radio');

  await tapControl(/^Stewardship/, 'radio');

  expect(screen.queryByRole('radio', { name: 'JSON' })).toBeNull();
  expect(screen.getByRole('radio', { name: 'PDF' })).toBeChecked();
});

test('explains an empty scope and disables sharing', async () => {
  await openUnitExport();

  await tapControl(/^Stewardship/, 'radio');

  expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});

test('shares the same files again after the share sheet was cancelled', async () => {
  jest.spyOn(shareSheet, 'shareFiles').mockResolvedValueOnce('cancelled');
  await openUnitExport();
  await shareFormat('CSV');

  await tapControl('Share again');

  expect(listSharedNames()).toEqual(['North Pasture - Units 2027-01-09.csv']);
});

test('shows progress while it writes the files', async () => {
  await startPausedExport();

  expect(screen.getByRole('progressbar', { name: 'Preparing your PDF' })).toBeOnTheScreen();
});

test('does not share a cancelled export', async () => {
  const resumeExport = await startPausedExport();

  await tapControl('Cancel');
  await resumeExport();
  await shareFormat('CSV');

  expect(listSharedNames()).toEqual(['North Pasture - Units 2027-01-09.csv']);
});

test('does not share an export after the user has left the screen', async () => {
  const resumeExport = await startPausedExport();

  await tapControl('Back');
  await resumeExport();
  await tapControl('Export unit');
  await shareFormat('CSV');

  expect(listSharedNames()).toEqual(['North Pasture - Units 2027-01-09.csv']);
});

test('offers another attempt after a file could not be written', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(shareSheet, 'stageFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await openUnitExport();
  await tapControl('Share PDF');
  await screen.findByText('Couldn’t export');

  await tapControl('Try again');

  expect(await screen.findByText('Export ready')).toBeOnTheScreen();
});

test('shows a fingerprint mismatch before it shares anything', async () => {
  const audit = await createTestAudit(device, unit.id);
  await overwriteRow(device, 'audits', audit.id, { notes: 'Altered' });
  await openUnitExport();

  await tapControl('Share PDF');
  await screen.findByText('1 record doesn’t match its fingerprint');
  expect(listSharedNames()).toEqual([]);

  await tapControl('Share anyway');
  expect(listSharedNames()).toEqual(['North Pasture - Unit records 2027-01-09.pdf']);
});
