import { expect, test } from '../support/weatherFixtures';

test('a live reading from the server is recorded as Out of Rx', async ({ phone, server }) => {
  await phone.launchApp({ sample: 'standard', apiUrl: server.url });
  await phone.tapControl(/North Pasture is burning/);
  await phone.expectText(/^Sample data, not a real station · /);

  await phone.tapControl('Record weather');

  const entry = phone.getControl(/58 °F · RH 34% · SW 18 mph.*live/);
  await expect(entry).toContainText('Out of Rx');
});

test('burn windows from the server stay readable after an offline restart', async ({
  phone,
  server,
}) => {
  await phone.launchApp({ sample: 'standard', apiUrl: server.url });
  await phone.openUnitTab('Plans', 'Highway 90 Flatwoods');
  await phone.expectText('Red Flag Warning');
  await expect(phone.getControl(/^Next burn window.* to /)).toBeVisible();

  await phone.launchApp({ isOffline: true });
  await phone.openUnitTab('Plans', 'Highway 90 Flatwoods');
  await phone.tapControl(/^Next burn window/);

  await phone.expectText('You’re offline');
  await phone.expectText('Red Flag Warning');
  await phone.expectText('Longest window');
});

test('the tapped hour stays above its details on a small phone', async ({ phone, server }) => {
  await phone.page.setViewportSize({ width: 320, height: 640 });
  await phone.launchApp({ sample: 'standard', apiUrl: server.url });
  await phone.openUnitTab('Plans', 'Longleaf Block 4');
  await phone.tapControl(/^Next burn window/);
  await phone.expectText('Longest window');
  const lastHour = phone.page.getByRole('radio').last();

  await phone.tapElement(lastHour);

  await phone.expectText('Transport wind');
  await expect(lastHour).toBeInViewport({ ratio: 0.9 });
});
