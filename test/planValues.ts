export const TEST_PRESCRIPTION = {
  rxTempMinF: 40,
  rxTempMaxF: 70,
  rxRhMin: 30,
  rxRhMax: 55,
  rxWindMinMph: 5,
  rxWindMaxMph: 15,
  rxWindDirs: ['S', 'SW', 'W'],
  rxFuelMoistureMin: null,
  rxFuelMoistureMax: null,
  rxGustMaxMph: null,
  rxMixingHeightMinFt: null,
  rxWindHeight: null,
};

export const TEST_SIGNATURE = {
  role: 'burn_manager',
  name: 'Test Manager',
  certificationNumber: 'CBM-0142',
  path: 'M60 140L140 50L220 150L320 60L540 120',
};

const TEMPLATE_SPECIFIC_LIMITS = {
  fuel_moisture: { rxFuelMoistureMin: 7, rxFuelMoistureMax: 12 },
  mixing_height: { rxMixingHeightMinFt: 1700 },
};

/** Returns `TEST_PRESCRIPTION` plus the other limits that `template` requires. */
export function createTestPrescription(template) {
  const requiredLimits = template.sections
    .flatMap(section => section.fields)
    .filter(field => field.type === 'rx_range' && !field.isOptional)
    .map(field => TEMPLATE_SPECIFIC_LIMITS[field.parameter]);
  return Object.assign({}, TEST_PRESCRIPTION, ...requiredLimits);
}

function createListRow(field, rowNumber) {
  return Object.fromEntries(
    field.columns.map(column => [
      column.key,
      column.format === 'phone'
        ? `555-010${rowNumber}`
        : `${field.rowLabel} ${rowNumber} ${column.key}`,
    ]),
  );
}

/** Returns a valid value for `field`, or undefined if it is a photo or part of the prescription. */
export function createTestFieldValue(field) {
  switch (field.type) {
    case 'text':
      return field.format === 'phone' ? '555-0100' : `Test ${field.label.toLowerCase()}`;
    case 'number':
      return 12;
    case 'select':
      return field.options[0];
    case 'date':
      return '2027-03-01';
    case 'directions':
      return 'S, SW';
    case 'list':
      return [createListRow(field, 1), createListRow(field, 2)];
    default:
      return undefined;
  }
}
