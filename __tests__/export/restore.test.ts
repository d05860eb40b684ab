import { createSignedInDevice, syncDevice } from '../../test/accountHelpers';
import { createTestAudit } from '../../test/auditHelpers';
import {
  addTestReading,
  completeTestBurn,
  createTestBurn,
  importTestPhoto,
} from '../../test/burnHelpers';
import { exportPdf, runTestExport, TEST_FORECAST_DETAILS } from '../../test/exportHelpers';
import { createTestFinalPlan } from '../../test/planHelpers';
import { createTestUnit } from '../../test/testDevice';

let firstDevice;
let secondDevice;
let scope;

beforeAll(async () => {
  firstDevice = await createSignedInDevice();
  const unit = await createTestUnit(firstDevice, { lat: 38.9517, lon: -92.3341 });
  await createTestAudit(firstDevice, unit.id, { notes: 'Peña ≥ 🔥' });
  const plan = await createTestFinalPlan(firstDevice, unit);
  const burn = await createTestBurn(firstDevice, unit.id, {
    planId: plan.id,
    forecast: TEST_FORECAST_DETAILS,
  });
  const photo = await importTestPhoto(firstDevice);
  await addTestReading(firstDevice, burn.id, { windMph: 30 / 1.609344 }, { photo });
  await completeTestBurn(firstDevice, burn.id, 38.5);
  await syncDevice(firstDevice);
  secondDevice = await createSignedInDevice({ server: firstDevice.server });
  scope = { kind: 'burn', burnId: burn.id };
});

test('a second device exports the same hashed content after a restore', async () => {
  const { stagedFiles } = await runTestExport(firstDevice, scope, 'json');

  expect(await runTestExport(secondDevice, scope, 'json')).toEqual({ stagedFiles, problems: [] });
});

test('a second device exports the same PDF text and photos after a restore', async () => {
  expect(await exportPdf(secondDevice, scope)).toEqual(await exportPdf(firstDevice, scope));
});
