import { startTestServer, type TestServer } from '../../test/server';
import { test as base, expect } from './fixtures';
import { Phone } from './phone';

interface ServerFixtures {
  /** Further server configuration. Set it with `test.use`, or override it with `test.extend`. */
  serverEnvironment: Record<string, string>;
  /** The real server with its own database. Launch a phone with `apiUrl: server.url`. */
  server: TestServer;
  /** A phone in another browser context. */
  secondPhone: Phone;
  /** From the welcome or the home screen, signs in with the emailed code and waits for the badge. */
  signIn(phone: Phone, email: string, expectedBadge?: string): Promise<void>;
}

export const test = base.extend<ServerFixtures>({
  serverEnvironment: [{}, { option: true }],

  server: async ({ serverEnvironment }, provideFixture) => {
    const environment = { CORS_ORIGIN: process.env.PREVIEW_URL, ...serverEnvironment };
    const server = await startTestServer({ profile: 'debug', environment });
    await provideFixture(server);
    await server.stop();
  },

  secondPhone: async ({ browser }, provideFixture) => {
    const page = await browser.newPage();
    await provideFixture(new Phone(page));
    const pageErrors = await page.pageErrors();
    await page.close();
    expect(pageErrors).toEqual([]);
  },

  signIn: async ({ server }, provideFixture) => {
    await provideFixture(async (phone, email, expectedBadge = 'Synced') => {
      await phone.tapControl(/^(Sign in|On this phone only)$/);
      await phone.fillField('Email', email);
      await phone.tapControl('Send code');
      await phone.expectText('Check your email');
      await phone.fillField('Code', server.getLastCode(email));
      await phone.expectText(expectedBadge);
    });
  },
});

export { expect };
