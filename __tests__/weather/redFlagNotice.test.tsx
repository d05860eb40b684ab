import { screen, waitFor } from '@testing-library/react-native';
import { RedFlagNotice } from '../../src/features/weather';
import { TEST_COORDINATES } from '../../test/fakeServices';
import { createTestAlert, getHourStart } from '../../test/fakeWeather';
import {
  advanceMinutes,
  createWeatherDevice,
  renderWithProviders,
} from '../../test/weatherHelpers';

async function renderNotice(weatherOverrides) {
  const device = await createWeatherDevice(weatherOverrides);
  await renderWithProviders(device, <RedFlagNotice coordinates={TEST_COORDINATES} />);
  await waitFor(() => expect(screen.queryByText(/^Checking/)).toBeNull());
  return device;
}

async function failRequestsAfter(device, minutes) {
  device.weather.isFailing = true;
  await advanceMinutes(device, minutes);
}

describe('RedFlagNotice', () => {
  it('shows a warning in effect and a watch that begins later', async () => {
    const watch = createTestAlert({
      id: 'watch',
      kind: 'fire_weather_watch',
      startsAt: getHourStart(26),
      endsAt: getHourStart(33),
    });
    await renderNotice({ alerts: [watch, createTestAlert()] });

    expect(screen.getByTestId('content')).toHaveTextContent(
      /Red Flag WarningIn effect until 6 PM.*Fire Weather WatchSun 12 PM to 7 PM/,
    );
  });

  it('shows nothing after a successful request without alerts', async () => {
    await renderNotice({ alerts: [] });

    expect(screen.getByTestId('content')).toBeEmptyElement();
  });

  it('reports an unknown status after a failure, although the last response had no alerts', async () => {
    await failRequestsAfter(await renderNotice({ alerts: [] }), 5);

    expect(await screen.findByText('Red Flag status unknown')).toBeOnTheScreen();
  });

  it.each([
    ['a watch', { kind: 'fire_weather_watch' }],
    ['a warning that begins later', { startsAt: getHourStart(26), endsAt: getHourStart(33) }],
  ])('reports an unknown status after a failure, although %s is cached', async (_, overrides) => {
    await failRequestsAfter(await renderNotice({ alerts: [createTestAlert(overrides)] }), 5);

    expect(await screen.findByText('Red Flag status unknown')).toBeOnTheScreen();
  });

  it('keeps a known warning after a failure', async () => {
    await failRequestsAfter(await renderNotice({ alerts: [createTestAlert()] }), 5);

    expect(
      await screen.findByText('In effect until 6 PM. Last checked 5 min ago.'),
    ).toBeOnTheScreen();
  });

  it('hides a cached warning that has ended', async () => {
    await failRequestsAfter(await renderNotice({ alerts: [createTestAlert()] }), 8 * 60);

    expect(await screen.findByText('Red Flag status unknown')).toBeOnTheScreen();
    expect(screen.queryByText('Red Flag Warning')).toBeNull();
  });
});
