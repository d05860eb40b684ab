import { act, fireEvent, render, screen } from '@testing-library/react-native';
import '../../src/i18n';
import { IosDateTimePicker } from '../../src/services/platform/IosDateTimePicker';
import { FeedbackProvider } from '../../src/shared/components';
import { ClockContext, systemClock } from '../../src/shared/utils/clock';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return props => <View testID="picker" {...props} />;
});

const INITIAL_VALUE = new Date('2027-03-02T16:00:00Z');
const SELECTED_VALUE = new Date('2027-03-02T17:30:00Z');
const props = { mode: 'time', value: INITIAL_VALUE, onConfirm: jest.fn(), onCancel: jest.fn() };

const selectValue = value => fireEvent(screen.getByTestId('picker'), 'valueChange', {}, value);
const pressButton = name => act(async () => fireEvent.press(screen.getByRole('button', { name })));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  render(
    <ClockContext value={systemClock}>
      <FeedbackProvider>
        <IosDateTimePicker {...props} timeZone="America/New_York" />
      </FeedbackProvider>
    </ClockContext>,
  );
});

test('shows the picker in the given time zone', () => {
  expect(screen.getByTestId('picker')).toHaveProp('timeZoneName', 'America/New_York');
  expect(screen.getByRole('heading')).toHaveTextContent(/11:00\sAM EST/);
});

test('confirms the selection only after Done', async () => {
  selectValue(SELECTED_VALUE);
  expect(props.onConfirm).not.toHaveBeenCalled();

  await pressButton('Done');

  expect(props.onConfirm).toHaveBeenCalledWith(SELECTED_VALUE);
});

test('confirms the initial value when the selection is unchanged', async () => {
  await pressButton('Done');

  expect(props.onConfirm).toHaveBeenCalledWith(INITIAL_VALUE);
});

test.each(['Cancel', 'Close'])('discards the selection after %s', async buttonName => {
  selectValue(SELECTED_VALUE);

  await pressButton(buttonName);

  expect(props.onCancel).toHaveBeenCalledTimes(1);
  expect(props.onConfirm).not.toHaveBeenCalled();
});
