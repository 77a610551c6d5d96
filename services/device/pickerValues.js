import dayjs from 'dayjs';

// Native pickers take Dates in the phone's timezone, while the app passes wall-clock strings. Times
// are placed on a date without a daylight-saving transition, so that every HH:mm exists.
const TIME_REFERENCE_DATE = '2001-01-10';
const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

const parsePickerValue = (mode, value, timeOfDay) =>
  dayjs(mode === 'date' ? `${value}T${timeOfDay}` : `${TIME_REFERENCE_DATE}T${value}`).toDate();

export const formatPickerValue = (mode, date) => dayjs(date).format(FORMATS[mode]);

export const clampPickerValue = (value, { minimum, maximum }) => {
  if (minimum && value < minimum) return minimum;
  if (maximum && value > maximum) return maximum;
  return value;
};

/** The value to open on: `value`, or the current date or time when it is empty, within bounds. */
export const getInitialPickerValue = ({ mode, value, minimum, maximum }) =>
  clampPickerValue(value || formatPickerValue(mode, new Date()), { minimum, maximum });

export const getNativePickerProps = ({ mode, value, minimum, maximum }) => ({
  mode,
  value: parsePickerValue(mode, value, '12:00'),
  minimumDate: minimum ? parsePickerValue(mode, minimum, '00:00') : undefined,
  maximumDate: maximum ? parsePickerValue(mode, maximum, '23:59') : undefined,
});
