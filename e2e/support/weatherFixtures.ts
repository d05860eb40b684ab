import { startWeatherStandIn } from '../../dev/server/weatherStandIn';
import { test as base, expect } from './serverFixtures';

/** The server fixtures, with the weather stand-in as the server's weather service. */
export const test = base.extend({
  serverEnvironment: async ({ serverEnvironment }, provideFixture) => {
    const standIn = await startWeatherStandIn();
    await provideFixture({ ...serverEnvironment, WEATHER_API_URL: standIn.url });
    await standIn.stop();
  },
});

export { expect };
