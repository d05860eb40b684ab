import { test as base, expect } from '@playwright/test';
import { Phone } from './phone';

export const test = base.extend<{ phone: Phone }>({
  phone: async ({ page }, provideFixture) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error));
    await provideFixture(new Phone(page));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
