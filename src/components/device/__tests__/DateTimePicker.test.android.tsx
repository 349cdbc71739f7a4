import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { DateTimePicker } from '../DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const value = new Date('2027-01-14T12:00');
const props = {
  mode: 'date',
  title: 'Date',
  value,
  maximumDate: value,
  onConfirm: jest.fn(),
  onDismiss: jest.fn(),
} as const;

beforeEach(() => {
  jest.clearAllMocks();
  render(<DateTimePicker {...props} />);
});

it('opens the dialog once across renders', () => {
  screen.rerender(<DateTimePicker {...props} value={new Date(value)} />);

  expect(jest.mocked(DateTimePickerAndroid.open).mock.calls).toMatchObject([
    [{ mode: 'date', value, maximumDate: value }],
  ]);
});

it("confirms the dialog's selection", () => {
  const selection = new Date('2027-01-10T12:00');
  const event = { nativeEvent: { timestamp: selection.getTime(), utcOffset: 330 } };

  jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0].onValueChange?.(event, selection);

  expect(props.onConfirm).toHaveBeenCalledWith(selection);
});

it('closes the dialog on unmount', () => {
  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
