import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import AndroidDateTimePicker from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

it("opens on the given date in the phone's timezone", () => {
  render(<AndroidDateTimePicker mode="date" value="2026-03-29" maximum="2026-03-29" />);
  expect(getDialogOptions()).toMatchObject({
    value: new Date(2026, 2, 29, 12),
    maximumDate: new Date(2026, 2, 29, 23, 59),
  });
});

it('confirms the chosen date as a string', () => {
  const onConfirm = jest.fn();
  render(<AndroidDateTimePicker mode="date" value="2026-03-29" onConfirm={onConfirm} />);
  getDialogOptions().onValueChange({}, new Date(2026, 3, 2, 23, 30));
  expect(onConfirm).toHaveBeenCalledWith('2026-04-02');
});

it('limits the chosen time to the maximum', () => {
  const onConfirm = jest.fn();
  render(<AndroidDateTimePicker mode="time" value="08:00" maximum="09:15" onConfirm={onConfirm} />);
  getDialogOptions().onValueChange({}, new Date(2001, 0, 10, 15, 0));
  expect(onConfirm).toHaveBeenCalledWith('09:15');
});

it('does not reopen on a re-render, and calls the latest handler', () => {
  const onDismiss = jest.fn();
  render(<AndroidDateTimePicker mode="time" value="08:00" onDismiss={jest.fn()} />);
  screen.rerender(<AndroidDateTimePicker mode="time" value="08:01" onDismiss={onDismiss} />);
  getDialogOptions().onDismiss();
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  expect(onDismiss).toHaveBeenCalled();
});

it('closes the dialog on unmount', () => {
  render(<AndroidDateTimePicker mode="time" value="08:00" />).unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
