import { expect } from '@playwright/test';
import type { Phone } from './phone';

/** From the burn log, opens an entry form through `buttonNames`, fills `fields` and saves. */
export async function logEntry(
  phone: Phone,
  buttonNames: string[],
  fields: Record<string, string>,
) {
  for (const buttonName of buttonNames) {
    await phone.tapControl(buttonName);
  }
  await phone.fillFields(fields);
  await phone.tapControl('Save entry');
}

/** From an Active burn's log, adds the smoke report and stops on the Complete burn. */
export async function completeBurn(phone: Phone, acresBurned: string) {
  await phone.tapControl('Mop-up', 'radio');
  await phone.tapControl('Start mop-up');
  await expect(phone.getControl('Mop-up', 'radio')).toBeChecked();
  await logEntry(phone, ['Smoke'], { Notes: 'Smoke lifted clear of the road.' });
  await phone.expectText(/Smoke lifted clear of the road/);
  await phone.tapControl('Complete', 'radio');
  await phone.fillField('Acres burned', acresBurned);
  await phone.tapControl('Complete and lock');
  await phone.expectText('Complete and locked');
}
