import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createDialUrl } from '../../src/features/burns/callList.rules';
import { createBurnFixture } from '../../test/burnHelpers';
import { openBurnLog } from '../../test/burnSteps';
import { fillField, tapControl } from '../../test/renderApp';
import { listRows } from '../../test/testDevice';

test.each([
  ['(573) 555-0101', 'tel:5735550101'],
  ['+1 573.555.0101', 'tel:+15735550101'],
  ['573–555–0101 ext. 12', 'tel:5735550101'],
  ['Office 555-0101, cell 555-0102', 'tel:5550101'],
  ['911', 'tel:911'],
  ['1-800-EXAMPLE', null],
  ['Radio channel 4', null],
  [null, null],
])('the phone number %j dials %j', (phone, expectedUrl) => {
  expect(createDialUrl(phone)).toBe(expectedUrl);
});

describe('the call list', () => {
  let device;

  beforeEach(async () => {
    const contact = { name: 'County dispatch', role: 'Sheriff', phone: '573-555-0101' };
    ({ device } = await createBurnFixture({
      planOverrides: { fields: { notification_contacts: [contact] } },
    }));
    await openBurnLog(device);
    await tapControl('Call list');
  });

  test('dials a contact, then logs who was reached', async () => {
    await tapControl('Call County dispatch');
    await tapControl('Reached', 'radio');
    await fillField('Person reached', 'Duty dispatcher');
    await tapControl('Save entry');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:5735550101');
    expect(await screen.findByText(/^1 of \d reached$/)).toBeVisible();
    expect(await listRows(device, 'logEntries')).toMatchObject([
      {
        kindDetails: {
          contactName: 'County dispatch',
          outcome: 'reached',
          personReached: 'Duty dispatcher',
        },
      },
    ]);
  });

  test('assumes no outcome', async () => {
    await tapControl('Log outcome for County dispatch');
    await tapControl('Save entry');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Choose how the call went/);
    expect(await listRows(device, 'logEntries')).toEqual([]);
  });

  test('says so if the device cannot dial', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('no handler for tel:'));

    await tapControl('Call County dispatch');

    expect(await screen.findByText(/The call wasn’t placed/)).toBeVisible();
  });

  test('lists a call to a party outside the plan', async () => {
    await tapControl('Log a call');
    await fillField('Contact', 'Airport tower');
    await tapControl('No answer', 'radio');
    await tapControl('Save entry');

    expect(await screen.findByText('Airport tower · No answer')).toBeVisible();
  });
});
