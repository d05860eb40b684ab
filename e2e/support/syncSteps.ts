import type { Phone } from './phone';

export const EMAIL = 'manager@example.com';

/** From the home screen, adds a unit of 40 acres. */
export async function addUnit(phone: Phone, name: string, otherFields = {}) {
  await phone.tapControl('New unit');
  await phone.fillFields({ Name: name, Acres: '40', ...otherFields });
  await phone.tapControl('Save unit');
  await phone.expectText(name);
}

/** From the home screen, deletes the unit. */
export async function deleteUnit(phone: Phone, name: string | RegExp) {
  await phone.tapElement(phone.getText(name));
  await phone.tapControl('More actions');
  await phone.tapControl('Delete unit');
  await phone.expectText(/^Delete .*\?$/);
  await phone.tapControl('Delete unit');
  await phone.expectText('Burn units');
}
