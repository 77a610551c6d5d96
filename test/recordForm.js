import { fireEvent, screen } from '@testing-library/react-native';

export const pressButton = async (name) =>
  fireEvent.press(await screen.findByRole('button', { name }));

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
