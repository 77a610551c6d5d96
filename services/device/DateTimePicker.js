import { Platform } from 'react-native';

import AndroidDateTimePicker from './AndroidDateTimePicker';
import IosDateTimePicker from './IosDateTimePicker';

/**
 * A date or time picker that is open for as long as it is mounted. `value`, `minimum`, `maximum`
 * and the argument of `onConfirm` are wall-clock strings: 'YYYY-MM-DD' when `mode` is 'date', and
 * 'HH:mm' when it is 'time'. The confirmed value is always within the bounds.
 */
const DateTimePicker = Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;

export default DateTimePicker;
