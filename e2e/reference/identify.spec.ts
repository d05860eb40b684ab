import path from 'node:path';
import { expect, test } from '../support/serverFixtures';

const SPECIES_DIRECTORY = path.resolve(process.env.REFERENCE_DATA_DIR ?? '', 'species');

test.use({ serverEnvironment: { SPECIES_MODEL_DIR: path.join(SPECIES_DIRECTORY, 'models') } });

test('the real model identifies a purple coneflower', async ({ phone, server, signIn }) => {
  expect(process.env.REFERENCE_DATA_DIR, 'REFERENCE_DATA_DIR').toBeDefined();
  await phone.launchApp({ sample: 'empty', apiUrl: server.url });
  await signIn(phone, 'landowner@example.com');
  await phone.tapControl('New unit');
  await phone.fillField('Name', 'North Pasture');
  await phone.fillField('Acres', '40');
  await phone.tapControl('Save unit');
  await phone.openUnitTab('Stewardship', 'North Pasture');
  await phone.tapControl('Species', 'radio');
  await phone.tapControl('Add species');
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapControl('Library');
  await (
    await fileChooser
  ).setFiles(path.join(SPECIES_DIRECTORY, 'photos/plant_purple_coneflower.jpg'));

  await phone.tapControl('Identify');
  await phone.tapControl('Confirm Purple Coneflower');

  await expect(
    phone.getControl(/Purple Coneflower Echinacea purpurea Confirmed [89]\d% match/),
  ).toBeVisible();
});
