import { createFakeWeather } from '../../test/fakeWeather';
import type { Phone } from './phone';

/** Answers the phone's weather requests from the fake, and returns the fake. */
export async function routeWeather({ page }: Phone, overrides = {}) {
  const weather = createFakeWeather(overrides);
  await page.route(/\/api\/weather/, route => {
    const url = new URL(route.request().url()).pathname.replace('/api', '');
    const { status, data } = weather.handleRequest({ url });
    return route.fulfill({ status, json: data });
  });
  return weather;
}
