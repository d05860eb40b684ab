import {
  createNameInput,
  createNumberInput,
  createTextInput,
} from '../../src/shared/forms/inputSchemas';
import { TEMPERATURE_UNITS } from '../../src/shared/preferences/unitPreferences';

const celsiusInput = createNumberInput({
  label: 'Temperature',
  min: -58,
  max: 140,
  unit: TEMPERATURE_UNITS.celsius,
});

function getErrorMessage(schema, text) {
  return schema.safeParse(text).error.issues[0].message;
}

test('a value typed in °C is stored in °F', () => {
  expect(celsiusInput.parse('21')).toBe(69.8);
});

test('a limit is named in the unit of the field', () => {
  expect(getErrorMessage(celsiusInput, '70')).toBe('Temperature must be at most 60 °C');
});

test('an empty number field is null', () => {
  expect(celsiusInput.parse('')).toBeNull();
});

test('a name over the limit says how much to remove', () => {
  expect(getErrorMessage(createNameInput('Name'), 'x'.repeat(203))).toBe(
    'Name can be at most 200 characters. Remove 3.',
  );
});

test('an emoji counts as one character, as on the server', () => {
  expect(createNameInput('Name').safeParse('🔥'.repeat(200)).success).toBe(true);
});

test('pasted characters that the server cannot store are removed', () => {
  expect(createTextInput('Notes').parse('east\0 line\ud83d 🔥')).toBe('east line 🔥');
});
