import path from 'node:path';
import { expect, test } from '../support/serverFixtures';

const SPECIES_DIRECTORY = path.resolve(process.env.REFERENCE_DATA_DIR ?? '', 'species');

test.use({ serverEnvironment: { SPECIES_MODEL_DIR: path.join(SPECIES_DIRECTORY, 'models') } });

test('the real model identifies a purple coneflower', async ({ phone, server, signIn }) => {
  expect(process.env.REFERENCE_DATA_DIR, 'REFERENCE_DATA_DIR').toBeDefined();
  await phone.launch({ sample: 'empty', apiUrl: server.url });
  await signIn(phone, 'landowner@example.com');
  await phone.tap('New unit');
  await phone.fillField('Name', 'North Pasture');
  await phone.fillField('Acres', '40');
  await phone.tap('Save unit');
  await phone.openUnitTab('Stewardship', 'North Pasture');
  await phone.tap('Species', 'radio');
  await phone.tap('Add species');
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Library');
  await (
    await fileChooser
  ).setFiles(path.join(SPECIES_DIRECTORY, 'photos/plant_purple_coneflower.jpg'));

  await phone.tap('Identify');
  await phone.tap('Confirm Purple Coneflower');

  await expect(
    phone.getControl(/Purple Coneflower Echinacea purpurea Confirmed [89]\d% match/),
  ).toBeVisible();
});
