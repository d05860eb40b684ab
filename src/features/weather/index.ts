import { BurnWindowsScreen } from './screens/BurnWindowsScreen';

export type { ForecastDetails, WeatherObservation } from '../../services/api/endpoints/weather.api';
export { ForecastSummary } from './components/ForecastSummary';
export { RedFlagNotice } from './components/RedFlagNotice';
export { UnitWeather } from './components/UnitWeather';
export { WeatherPanel } from './components/WeatherPanel';
export { useDayForecast } from './hooks/useDayForecast';
export { useLiveWeather, type LiveWeather } from './hooks/useLiveWeather';
export { calculateRelativeHumidity } from './humidity.rules';

export const weatherScreens = { BurnWindows: BurnWindowsScreen };
