import { screen } from '@testing-library/react-native';
import { sql } from 'kysely';
import { useLiveWeather, WeatherPanel } from '../../src/features/weather';
import { saveSetting } from '../../src/services/settings/settings.repository';
import { TEST_START_TIME } from '../../test/fakeClock';
import { TEST_COORDINATES } from '../../test/fakeServices';
import { TEST_OBSERVATION } from '../../test/fakeWeather';
import { TEST_PRESCRIPTION } from '../../test/planValues';
import { tapControl } from '../../test/renderApp';
import {
  advanceMinutes,
  createWeatherDevice,
  expectText,
  renderWithProviders,
  setOnline,
} from '../../test/weatherHelpers';

const UNAVAILABLE_MESSAGE = 'Live weather unavailable — enter manually';
const WIND_VIOLATION = 'Out of Rx: wind 3 mph over';

let liveWeather;

function ConnectedPanel({ coordinates = TEST_COORDINATES, ...props }) {
  liveWeather = useLiveWeather(coordinates);
  return (
    <WeatherPanel
      weather={liveWeather}
      prescription={TEST_PRESCRIPTION}
      lastRecordedAt={null}
      {...props}
    />
  );
}

async function renderPanel({ observation = {}, weather = {}, ...props } = {}) {
  const device = await createWeatherDevice({
    observation: { ...TEST_OBSERVATION, ...observation },
    ...weather,
  });
  await renderWithProviders(device, <ConnectedPanel {...props} />);
  return device;
}

/** Loads the default reading, then makes every later request fail. */
async function renderPanelThenFail() {
  const device = await renderPanel();
  await screen.findByText(WIND_VIOLATION);
  device.weather.isFailing = true;
  return device;
}

describe('prescription flags', () => {
  it('flags each value against the plan', async () => {
    await renderPanel();

    await expectText(WIND_VIOLATION);
    expect(screen.getByLabelText('Temp 58 °F, in Rx, Rx 40–70')).toBeOnTheScreen();
    expect(screen.getByLabelText('Wind 18 mph, out of Rx, Rx 5–15')).toBeOnTheScreen();
    expect(screen.getByLabelText('From SW · gusts 24, in Rx')).toBeOnTheScreen();
  });

  it('checks the rounded value', async () => {
    await renderPanel({ observation: { windMph: 15.4 } });

    await expectText('In Rx');
  });

  it('names a prescribed value that the station does not measure', async () => {
    await renderPanel({
      observation: { windMph: 10 },
      prescription: { ...TEST_PRESCRIPTION, rxFuelMoistureMin: 7 },
    });

    await expectText('Measured values in Rx');
    await expectText('Not checked: fuel moisture');
  });

  it('shows the adjusted and the reported wind', async () => {
    await renderPanel({ prescription: { ...TEST_PRESCRIPTION, rxWindHeight: 'eye_level_open' } });

    await expectText('Wind adjusted to eye level, open. Station: 18 mph, gusts 24 mph.');
    expect(screen.getByLabelText('Wind 6.3 mph, in Rx, Rx 5–15')).toBeOnTheScreen();
  });

  it('runs no check without a plan', async () => {
    await renderPanel({ prescription: null });

    expect(await screen.findByLabelText('Wind 18 mph')).toBeOnTheScreen();
    expect(screen.queryByText(/Out of Rx/)).toBeNull();
  });

  it('uses the preferred units', async () => {
    const device = await createWeatherDevice();
    await device.store.write(context => saveSetting(context, 'speedUnit', 'kmh'));
    await renderWithProviders(device, <ConnectedPanel />);

    expect(await screen.findByLabelText('Wind 29 km/h, out of Rx, Rx 8.1–24.1')).toBeOnTheScreen();
  });
});

describe('source and age', () => {
  it('shows the station, its distance and the observation time', async () => {
    await renderPanel();

    await expectText('Test Airport · 6.2 mi away · observed 9:56 AM');
  });

  it('marks a reading as stale after 15 minutes and keeps its flags', async () => {
    const device = await renderPanel();
    await screen.findByText('Live · 4 min ago');
    await advanceMinutes(device, 11);
    await expectText('Live · 15 min ago');

    await advanceMinutes(device, 1);

    await expectText('16 min old');
    await expectText(WIND_VIOLATION);
  });

  it('shows no age in the first minute after a recorded reading', async () => {
    await renderPanel({ lastRecordedAt: TEST_START_TIME });

    await expectText('Recorded just now');
  });

  it('asks for a reading one hour after the last recorded one', async () => {
    const device = await renderPanel({ lastRecordedAt: TEST_START_TIME });
    await advanceMinutes(device, 59);
    await expectText('Last recorded 59 min ago');

    await advanceMinutes(device, 1);

    await expectText('Reading due. Last one 1 h 0 min ago');
  });

  it('asks for the first reading one hour after ignition', async () => {
    const device = await renderPanel({ ignitedAt: TEST_START_TIME });
    await advanceMinutes(device, 59);
    await expectText('No reading recorded yet');

    await advanceMinutes(device, 1);

    await expectText('Reading due. None recorded yet');
  });
});

describe('refresh and failures', () => {
  it('refreshes every two minutes', async () => {
    const device = await renderPanel();
    await screen.findByText(WIND_VIOLATION);

    for (const windMph of [20, 21]) {
      device.weather.observation = { ...TEST_OBSERVATION, windMph };
      await advanceMinutes(device, 2);
      await expectText(`Out of Rx: wind ${windMph - 15} mph over`);
    }
  });

  it('keeps retrying after consecutive failures', async () => {
    const device = await renderPanel({ weather: { isFailing: true } });
    await screen.findByText(UNAVAILABLE_MESSAGE);
    device.weather.isFailing = false;
    device.weather.isOutsideCoverage = true;
    await advanceMinutes(device, 1);
    await expectText('The National Weather Service doesn’t cover this position.');

    device.weather.isOutsideCoverage = false;
    await advanceMinutes(device, 1);

    await expectText(WIND_VIOLATION);
    expect(screen.queryByText(UNAVAILABLE_MESSAGE)).toBeNull();
  });

  it('follows connectivity without waiting for the next refresh', async () => {
    const device = await renderPanel();
    await screen.findByText(WIND_VIOLATION);

    await setOnline(device, false);
    await expectText('You’re offline.');
    await setOnline(device, true);
    await expectText('Live · 4 min ago');
  });

  it('treats a response that a log entry could not store as a failure', async () => {
    await renderPanel({ observation: { rh: 140 } });

    await expectText(UNAVAILABLE_MESSAGE);
    expect(liveWeather.getFreshReading()).toBeNull();
  });

  it('offers to set a missing position', async () => {
    const onSetPosition = jest.fn();
    await renderPanel({ coordinates: null, onSetPosition });

    await tapControl('Set unit position');

    await expectText(UNAVAILABLE_MESSAGE);
    expect(onSetPosition).toHaveBeenCalledTimes(1);
  });
});

describe('cache', () => {
  it('shows the last reading after a restart', async () => {
    const device = await renderPanelThenFail();
    screen.unmount();
    await advanceMinutes(device, 30);

    await renderWithProviders(device, <ConnectedPanel />);

    await expectText('34 min old');
    await expectText(UNAVAILABLE_MESSAGE);
  });

  it('does not show the reading of another location', async () => {
    const device = await renderPanelThenFail();
    screen.unmount();

    await renderWithProviders(device, <ConnectedPanel coordinates={{ lat: 30.5, lon: -84 }} />);

    await expectText(UNAVAILABLE_MESSAGE);
    expect(screen.queryByText(WIND_VIOLATION)).toBeNull();
  });

  it('shows a live reading although the cache write fails', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const device = await createWeatherDevice();
    await sql`DROP TABLE weather_cache`.execute(device.store.database);

    await renderWithProviders(device, <ConnectedPanel />);

    await expectText(WIND_VIOLATION);
    warn.mockRestore();
  });
});

describe('getFreshReading', () => {
  it('returns whole values with the observation time, although the observation is stale', async () => {
    const observedAt = '2027-01-09T15:20:00.000Z';
    await renderPanel({ observation: { tempF: 58.4, rh: 33.6, observedAt } });
    await screen.findByText('40 min old');

    expect(liveWeather.getFreshReading()).toEqual({ ...TEST_OBSERVATION, observedAt });
  });

  it.each([
    { minutes: 15, expected: TEST_OBSERVATION },
    { minutes: 15.1, expected: null },
    { minutes: -60, expected: null },
  ])(
    'applies the 15-minute limit $minutes minutes after the fetch',
    async ({ minutes, expected }) => {
      const device = await renderPanelThenFail();
      const { getFreshReading } = liveWeather;

      await advanceMinutes(device, minutes);

      expect(getFreshReading()).toEqual(expected);
    },
  );
});
