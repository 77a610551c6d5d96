import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import BottomSheet from '../../components/common/BottomSheet';
import ThemeProvider from '../../theme/ThemeProvider';
import IosDateTimePicker from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => () => null);

const renderPicker = async (element) => {
  render(element, { wrapper: ThemeProvider });
  await screen.findByRole('button', { name: 'Done' });
};
const selectDate = (date) =>
  fireEvent(screen.UNSAFE_getByType(NativeDateTimePicker), 'valueChange', {}, date);
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

it('confirms the selection only when Done is pressed', async () => {
  const onConfirm = jest.fn();
  await renderPicker(<IosDateTimePicker mode="time" value="08:00" onConfirm={onConfirm} />);
  selectDate(new Date(2001, 0, 10, 7, 5));
  expect(onConfirm).not.toHaveBeenCalled();
  pressButton('Done');
  expect(onConfirm).toHaveBeenCalledWith('07:05');
});

it('starts within the bounds when there is no value', async () => {
  const onConfirm = jest.fn();
  await renderPicker(<IosDateTimePicker mode="date" maximum="2020-01-31" onConfirm={onConfirm} />);
  pressButton('Done');
  expect(onConfirm).toHaveBeenCalledWith('2020-01-31');
});

it('dismisses when the sheet is closed', async () => {
  const onDismiss = jest.fn();
  await renderPicker(<IosDateTimePicker mode="date" value="2026-03-29" onDismiss={onDismiss} />);
  pressButton('Close');
  expect(onDismiss).toHaveBeenCalled();
});

it('opens from inside another sheet', async () => {
  const onConfirm = jest.fn();
  await renderPicker(
    <BottomSheet isVisible title="Mark away">
      <IosDateTimePicker mode="date" value="2026-03-29" onConfirm={onConfirm} />
    </BottomSheet>,
  );
  selectDate(new Date(2026, 3, 2, 12));
  pressButton('Done');
  expect(onConfirm).toHaveBeenCalledWith('2026-04-02');
});
