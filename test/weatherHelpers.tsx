import { act, render, screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';
import { View } from 'react-native';
import { AppProviders } from '../src/app/providers/AppProviders';
import { createFakeWeather } from './fakeWeather';
import { createTestDevice } from './testDevice';

/** A test device whose `weather` member is the fake that answers its weather requests. */
export async function createWeatherDevice(overrides = {}) {
  const weather = createFakeWeather(overrides);
  return { ...(await createTestDevice({ endpoints: [weather.handleRequest] })), weather };
}

/** Renders `element` inside the app's providers. Rendering again simulates a restart. */
export async function renderWithProviders({ services, apiClient, clock }, element) {
  render(
    <AppProviders services={services} apiClient={apiClient} clock={clock}>
      <View testID="content">{element}</View>
    </AppProviders>,
  );
  await screen.findByTestId('content');
}

export async function advanceMinutes({ clock }, minutes) {
  await act(async () => clock.advanceTime(minutes * millisecondsInMinute));
}

export async function setOnline({ services }, isOnline) {
  await act(async () => services.network.setOnline(isOnline));
}

export async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
