import { formatWithMask } from 'react-native-mask-input';

import TextField from './TextField';

const TIME_MASK = [/\d/, /\d/, ':', /\d/, /\d/];

// A first digit above 2, or one followed by a colon, can only be a one-digit hour.
const ONE_DIGIT_HOUR = /^([3-9]|\d:)/;

const formatTimeText = (text) =>
  formatWithMask({ text: text.replace(ONE_DIGIT_HOUR, '0$1'), mask: TIME_MASK }).masked;

/** A 24-hour time, masked as HH:mm. */
const TimeField = (fieldProps) => (
  <TextField
    type="code"
    inputMode="numeric"
    placeholder="HH:MM"
    formatText={formatTimeText}
    {...fieldProps}
  />
);

export default TimeField;
