import { TextInput } from 'react-native';

import { clampPickerValue } from '../services/device/pickerValues';

/** Confirms on `fireEvent.changeText(screen.getByTestId('date-time-picker'), value)`. */
const TestDateTimePicker = ({ title, value, minimum, maximum, onConfirm, onDismiss }) => (
  <TextInput
    testID="date-time-picker"
    aria-label={title}
    value={value}
    onChangeText={(text) => onConfirm(clampPickerValue(text, { minimum, maximum }))}
    onBlur={onDismiss}
  />
);

export default TestDateTimePicker;
