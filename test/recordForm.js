import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

export const pressButton = async (name) =>
  fireEvent.press(await screen.findByRole('button', { name }));

/** Presses Android's back button, or on iOS the Close button of the top screen or sheet. */
export const goBack = async (device) => {
  if (Platform.OS === 'android') await device.pressAndroidBack();
  else fireEvent.press((await screen.findAllByLabelText('Close')).at(-1));
};

/** Presses keypad digits on the open record form. */
export const pressDigits = async (digits) => {
  await screen.findByLabelText('Keypad');
  for (const digit of digits) fireEvent.press(screen.getByLabelText(digit));
};

/** Records a reading from a member's Home. */
export const recordTemperature = async (digits) => {
  await pressButton('Record temperature');
  await pressDigits(digits);
  await pressButton('Save');
};
