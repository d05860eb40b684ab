import type { Phone } from './phone';

export const EMAIL = 'manager@example.com';

/** From the home screen, adds a unit of 40 acres. */
export async function addUnit(phone: Phone, name: string, otherFields = {}) {
  await phone.tap('New unit');
  await phone.fillFields({ Name: name, Acres: '40', ...otherFields });
  await phone.tap('Save unit');
  await phone.expectText(name);
}

/** From the home screen, deletes the unit. */
export async function deleteUnit(phone: Phone, name: string | RegExp) {
  await phone.getText(name).click();
  await phone.tap('More actions');
  await phone.tap('Delete unit');
  await phone.expectText(/^Delete .*\?$/);
  await phone.tap('Delete unit');
  await phone.expectText('Burn units');
}
