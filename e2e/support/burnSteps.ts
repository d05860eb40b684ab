import { expect } from '@playwright/test';
import type { Phone } from './phone';

/** From the burn log, opens an entry form through `buttonNames`, fills `fields` and saves. */
export async function logEntry(
  phone: Phone,
  buttonNames: string[],
  fields: Record<string, string>,
) {
  for (const buttonName of buttonNames) {
    await phone.tap(buttonName);
  }
  await phone.fillFields(fields);
  await phone.tap('Save entry');
}

/** From an Active burn's log, adds the smoke report and stops on the Complete burn. */
export async function completeBurn(phone: Phone, acresBurned: string) {
  await phone.tap('Mop-up', 'radio');
  await phone.tap('Start mop-up');
  await expect(phone.getControl('Mop-up', 'radio')).toBeChecked();
  await logEntry(phone, ['Smoke'], { Notes: 'Smoke lifted clear of the road.' });
  await phone.expectText(/Smoke lifted clear of the road/);
  await phone.tap('Complete', 'radio');
  await phone.fillField('Acres burned', acresBurned);
  await phone.tap('Complete and lock');
  await phone.expectText('Complete and locked');
}
