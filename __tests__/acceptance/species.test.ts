import { screen } from '@testing-library/react-native';
import { FAKE_SUGGESTIONS } from '../../test/fakeIdentification';
import { tapControl } from '../../test/renderApp';
import { createIdentificationDevice, startSpeciesEntry } from '../../test/stewardshipSteps';
import { listRows } from '../../test/testDevice';

test('check 11: confirming a suggestion names the entry and marks it confirmed', async () => {
  const device = await createIdentificationDevice();
  await startSpeciesEntry(device);

  await tapControl('Identify');
  expect(await screen.findAllByRole('radio', { name: /% match/ })).toHaveLength(1);
  await tapControl('Confirm Purple coneflower');

  expect(await screen.findByText('Confirmed')).toBeVisible();
  expect(await listRows(device, 'speciesEntries')).toMatchObject([
    {
      commonName: 'Purple coneflower',
      scientificName: 'Echinacea purpurea',
      confirmed: true,
      nameSource: 'suggested',
      aiSuggestions: FAKE_SUGGESTIONS.plant,
    },
  ]);
});
