import { screen } from '@testing-library/react-native';
import { TEST_COORDINATES } from '../../test/fakeServices';
import { createTestAlert, createTestForecast, getHourStart } from '../../test/fakeWeather';
import { createTestDraft, createTestFinalPlan } from '../../test/planHelpers';
import { renderApp, tapControl } from '../../test/renderApp';
import { createTestUnit } from '../../test/testDevice';
import {
  advanceMinutes,
  createWeatherDevice,
  expectText,
  setOnline,
} from '../../test/weatherHelpers';

/** Sunday 12 PM to 2 PM, and Tuesday 11 AM to 4 PM. */
const WINDOW_HOUR_INDEXES = [26, 27, 73, 74, 75, 76, 77];
const FORECAST = createTestForecast(hourIndex => ({
  rh: WINDOW_HOUR_INDEXES.includes(hourIndex) ? 40 : 59,
}));

async function openUnit({
  weather = {},
  position = TEST_COORDINATES,
  plan = {},
  createPlan = createTestFinalPlan,
} = {}) {
  const device = await createWeatherDevice({ forecast: FORECAST, ...weather });
  await createPlan(device, await createTestUnit(device, position), plan);
  await renderApp(device);
  await tapControl('North Pasture');
  return device;
}

async function openBurnWindows(options) {
  const device = await openUnit(options);
  await tapControl(/Next burn window/);
  return device;
}

async function restartOffline(device, elapsedHours) {
  await screen.findByText('Sun 12 PM to 2 PM');
  screen.unmount();
  await setOnline(device, false);
  await advanceMinutes(device, elapsedHours * 60);
  await renderApp(device);
  await tapControl('North Pasture');
  await tapControl(/Next burn window/);
}

describe('unit screen', () => {
  it('shows the next window of a Final plan', async () => {
    await openUnit();

    await expectText('Sun 12 PM to 2 PM');
  });

  it('skips a window under a Red Flag Warning', async () => {
    const alerts = [createTestAlert({ startsAt: getHourStart(24), endsAt: getHourStart(32) })];
    await openUnit({ weather: { alerts } });

    await expectText('Tue 11 AM to 4 PM');
  });

  it('shows a Red Flag Warning but no window without a Final plan', async () => {
    await openUnit({ weather: { alerts: [createTestAlert()] }, createPlan: createTestDraft });

    await expectText('Red Flag Warning');
    expect(screen.queryByText('Next burn window')).toBeNull();
  });
});

describe('burn windows screen', () => {
  it('shows the longest window and marks its hours', async () => {
    await openBurnWindows();

    await expectText('Tue 11 AM to 4 PM');
    expect(screen.getByLabelText('Tue 11 AM: In Rx')).toBeOnTheScreen();
  });

  it('says which value of a tapped hour is out and by how much', async () => {
    await openBurnWindows();

    await tapControl(/^Mon 9 AM/, 'radio');

    await expectText('Mon 9 AM');
    await expectText('RH 4% over');
  });

  it('steps from the first night hour back into the day', async () => {
    await openBurnWindows();
    await tapControl('Night', 'radio');
    await tapControl(/^Tue night, 7 PM/, 'radio');

    await tapControl('Previous hour');

    expect(screen.getByLabelText(/^Tue 6 PM/)).toBeChecked();
  });

  it('names a prescribed value that the forecast does not include', async () => {
    await openBurnWindows({ plan: { rxFuelMoistureMin: 7, rxFuelMoistureMax: 12 } });

    await expectText(/^Not checked.*fuel moisture/);
  });

  it('reports an unknown Red Flag status if only the alerts request fails', async () => {
    await openBurnWindows({ weather: { failingPaths: ['/weather/alerts'] } });

    await expectText('Tue 11 AM to 4 PM');
    await expectText('Red Flag status unknown');
  });

  it('shows the last forecast with its issue time after an offline restart', async () => {
    await restartOffline(await openUnit(), 48);

    await expectText('You’re offline');
    await expectText('Forecast issued Jan 9, 6:05 AM CST');
    await expectText('Tue 11 AM to 4 PM');
  });

  it('does not show a cached forecast whose hours have all passed', async () => {
    await restartOffline(await openUnit(), 168);

    expect(
      await screen.findByRole('heading', { name: 'No forecast while offline' }),
    ).toBeOnTheScreen();
  });

  it('loads the forecast on "Try again"', async () => {
    const device = await openBurnWindows({ weather: { isFailing: true } });
    await screen.findByRole('heading', { name: 'Forecast unavailable' });
    device.weather.isFailing = false;

    await tapControl('Try again');

    await expectText('Tue 11 AM to 4 PM');
  });

  it.each([
    ['This unit has no position', { position: {} }],
    ['No forecast for this position', { weather: { isOutsideCoverage: true } }],
  ])('opens the unit editor from "%s"', async (title, options) => {
    await openBurnWindows(options);
    await screen.findByRole('heading', { name: title });

    await tapControl('Set unit position');

    expect(await screen.findByLabelText('Coordinates')).toBeOnTheScreen();
  });
});

describe('a forecast that the unit screen fetched', () => {
  async function openAfterForecastChange(elapsedMinutes) {
    const device = await openUnit();
    await screen.findByText('Sun 12 PM to 2 PM');
    device.weather.forecast = createTestForecast(() => ({ rh: 59 }));
    await advanceMinutes(device, elapsedMinutes);
    await tapControl(/Next burn window/);
  }

  it('is reused within a minute', async () => {
    await openAfterForecastChange(0.5);

    await expectText('Longest window');
  });

  it('is requested again after a minute', async () => {
    await openAfterForecastChange(2);

    await expectText('Tap an hour to see what keeps it out.');
  });
});
