import { TEST_START_TIME } from '../../test/fakeClock';
import {
  createTestAlert,
  createTestForecast,
  getHourStart,
  TEST_OBSERVATION,
} from '../../test/fakeWeather';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/weatherFixtures';
import { routeWeather } from '../support/weatherRoutes';

const UNAVAILABLE_MESSAGE = 'Live weather unavailable — enter manually';

async function launchWithFake(phone, overrides = {}) {
  await phone.page.clock.setSystemTime(TEST_START_TIME);
  const weather = await routeWeather(phone, overrides);
  await phone.launchApp({ sample: 'standard' });
  return weather;
}

async function captureState(phone, expectedText, name) {
  await phone.expectText(expectedText);
  await captureScreen(phone, name);
}

async function reopenBurnLog(phone, settings = {}) {
  await phone.launchApp(settings);
  await phone.tapControl(/North Pasture is burning/);
}

async function openBurnWindows(phone, unitName = 'North Pasture') {
  await phone.openUnitTab('Plans', unitName);
  await phone.tapControl(/^Next burn window/);
}

test('weather panel readings', async ({ phone }) => {
  const weather = await launchWithFake(phone);
  await phone.tapControl(/North Pasture is burning/);
  await captureState(phone, /^Test Airport/, 'weather-out-of-rx');

  weather.observation = { ...TEST_OBSERVATION, windMph: 9, gustMph: null };
  weather.alerts = [createTestAlert()];
  await reopenBurnLog(phone);
  await captureState(phone, /^Test Airport/, 'weather-in-rx-red-flag');

  weather.observation = { ...TEST_OBSERVATION, rh: 26, windDirDeg: 360 };
  weather.alerts = [];
  await phone.page.clock.setSystemTime(getHourStart(1.2));
  await reopenBurnLog(phone);
  await captureState(phone, /min old$/, 'weather-stale');

  await phone.simulateConditions({ isOffline: true });
  await captureState(phone, UNAVAILABLE_MESSAGE, 'weather-offline');
});

test('weather panel without a reading', async ({ phone }) => {
  await launchWithFake(phone, { isFailing: true });
  await phone.tapControl(/North Pasture is burning/);
  await captureState(phone, UNAVAILABLE_MESSAGE, 'weather-unavailable');

  await phone.page.route(/\/api\/weather/, () => {});
  await reopenBurnLog(phone);
  await captureState(phone, 'Getting live weather…', 'weather-loading');
});

test('weather panel without a position', async ({ phone }) => {
  await launchWithFake(phone);
  await phone.openUnitTab('Burns', /^Upper Blackwater/);
  await phone.tapControl('Start burn');
  await phone.expectText('Red Flag status unknown');
  await phone.tapControl('Start burn');
  await captureState(phone, UNAVAILABLE_MESSAGE, 'weather-no-position');
});

test('burn windows', async ({ phone, server }) => {
  await phone.launchApp({ sample: 'standard', apiUrl: server.url });
  await phone.openUnitTab('Plans', 'Longleaf Block 4');
  await captureState(phone, /M to \d/, 'windows-unit');
  await phone.tapControl(/^Next burn window/);
  await captureState(phone, 'Longest window', 'windows');
  await phone.tapElement(phone.getControl(/: In Rx$/, 'radio').first());
  await phone.tapControl('Previous hour');
  await captureState(phone, 'Transport wind', 'windows-hour');
  await phone.tapControl('Night', 'radio');
  await captureScreen(phone, 'windows-night', phone.getText(/^National Weather Service/));

  await phone.launchApp({ isOffline: true });
  await openBurnWindows(phone, 'Longleaf Block 4');
  await captureState(phone, 'You’re offline', 'windows-offline');
});

test('burn windows with alerts and missing values', async ({ phone }) => {
  const watch = {
    id: 'watch',
    kind: 'fire_weather_watch',
    startsAt: getHourStart(26),
    endsAt: getHourStart(33),
  };
  await launchWithFake(phone, {
    alerts: [createTestAlert(), watch],
    forecast: createTestForecast(hourIndex => ({ rh: hourIndex < 50 ? 22 : null })),
  });
  await phone.openUnitTab('Plans', 'North Pasture');
  await captureState(phone, 'No window in this forecast', 'windows-unit-alerts');
  await phone.tapControl(/^Next burn window/);
  await captureState(phone, 'Value missing', 'windows-none');
});

test('burn windows without a forecast', async ({ phone }) => {
  const weather = await launchWithFake(phone, { isFailing: true });
  await openBurnWindows(phone);
  await captureState(phone, 'Try again', 'windows-unavailable');

  Object.assign(weather, { isFailing: false, isOutsideCoverage: true });
  await phone.tapControl('Try again');
  await captureState(phone, 'Set unit position', 'windows-outside-coverage');

  await phone.page.route(/\/api\/weather/, () => {});
  await phone.launchApp();
  await openBurnWindows(phone);
  await captureState(phone, 'Burn windows', 'windows-loading');
});

test('burn windows without a position', async ({ phone }) => {
  await launchWithFake(phone, { isOutsideCoverage: true });
  await openBurnWindows(phone);
  await phone.tapControl('Set unit position');
  await phone.fillField('Coordinates', '');
  await phone.tapControl(/^Save/);
  await captureState(phone, 'This unit has no position', 'windows-no-position');
});
