import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AndroidDateTimePicker } from '../../src/services/platform/AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_VALUE = new Date('2027-03-02T16:00:00Z');
const SELECTED_VALUE = new Date('2027-03-02T17:30:00Z');
const props = { mode: 'time', value: INITIAL_VALUE, onConfirm: jest.fn(), onCancel: jest.fn() };

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

test('opens the dialog in the given time zone', () => {
  render(<AndroidDateTimePicker {...props} timeZone="America/Chicago" />);

  expect(getDialogOptions()).toMatchObject({
    mode: 'time',
    value: INITIAL_VALUE,
    timeZoneName: 'America/Chicago',
  });
});

test('does not reopen the dialog on a re-render', () => {
  render(<AndroidDateTimePicker {...props} />);

  screen.rerender(<AndroidDateTimePicker {...props} value={SELECTED_VALUE} onCancel={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('opens another dialog when the mode changes', () => {
  render(<AndroidDateTimePicker {...props} mode="date" />);

  screen.rerender(<AndroidDateTimePicker {...props} mode="time" />);

  expect(getDialogOptions().mode).toBe('time');
});

test('passes the selection to the latest onConfirm', () => {
  const latestOnConfirm = jest.fn();
  render(<AndroidDateTimePicker {...props} />);
  screen.rerender(<AndroidDateTimePicker {...props} onConfirm={latestOnConfirm} />);

  getDialogOptions().onValueChange({}, SELECTED_VALUE);

  expect(latestOnConfirm).toHaveBeenCalledWith(SELECTED_VALUE);
});

test.each(['onDismiss', 'onError'])('cancels after %s', callbackName => {
  render(<AndroidDateTimePicker {...props} />);

  getDialogOptions()[callbackName]();

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

test('closes an open dialog on unmount without a callback', () => {
  render(<AndroidDateTimePicker {...props} />);

  screen.unmount();
  getDialogOptions().onDismiss();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  expect(props.onCancel).not.toHaveBeenCalled();
});
