import { screen } from '@testing-library/react-native';
import { ForecastSummary, useDayForecast } from '../../src/features/weather';
import { getDayForecast } from '../../src/features/weather/weather.rules';
import { TEST_COORDINATES } from '../../test/fakeServices';
import { createTestForecast } from '../../test/fakeWeather';
import {
  advanceMinutes,
  createWeatherDevice,
  renderWithProviders,
} from '../../test/weatherHelpers';

function DayForecast() {
  const forecast = useDayForecast(TEST_COORDINATES);
  return forecast && <ForecastSummary forecast={forecast} />;
}

describe('day forecast', () => {
  it('ends at midnight in the time zone of the location', () => {
    const forecast = { ...createTestForecast(), timeZone: 'America/New_York' };

    expect(getDayForecast(forecast, '2027-01-09')).toEqual({
      ...forecast,
      kind: 'forecast',
      hours: forecast.hours.slice(0, 13),
    });
  });

  it('is null for a date that the forecast does not cover', () => {
    expect(getDayForecast(createTestForecast(), '2027-01-20')).toBeNull();
  });

  it('comes from the cached forecast of an earlier day while requests fail', async () => {
    const forecast = createTestForecast(hourIndex => ({ tempF: Math.min(40 + hourIndex, 90) }));
    const device = await createWeatherDevice({ forecast });
    await renderWithProviders(device, <DayForecast />);
    await screen.findByText('40–53 °F');
    screen.unmount();
    device.weather.isFailing = true;
    await advanceMinutes(device, 24 * 60);

    await renderWithProviders(device, <DayForecast />);

    expect(await screen.findByText('54–77 °F')).toBeOnTheScreen();
    expect(screen.getByText(/issued Jan 9, 6:05 AM CST/)).toBeOnTheScreen();
  });
});
