import { formatInlineDate } from './dateFormat';
import { getLocalTime } from './dates';
import { formatAbsenceEnd } from './rosterText';
import { formatTemperature } from './temperature';

/** "36.4 °C at 07:12" */
export const formatValueAndTime = ({ valueC, measuredAt }, timezone) =>
  `${formatTemperature(valueC)} at ${getLocalTime(measuredAt, timezone)}`;

/** The headline for a day without a reading. */
export const getStatusTitle = ({ measurementStatus, absence }, today) => {
  if (measurementStatus === 'absent') return `Away ${formatAbsenceEnd(absence, today)}`;
  if (measurementStatus === 'notRequired') return 'No check today';
  return measurementStatus === 'unknown' ? 'Today’s reading' : 'Not measured yet';
};

/** "Due by 08:30" or "Overdue since 08:30"; null without a deadline. */
export const formatDeadline = ({ deadlineAt, isOverdue }, timezone) =>
  deadlineAt && `${isOverdue ? 'Overdue since' : 'Due by'} ${getLocalTime(deadlineAt, timezone)}`;

/** "Last 36.5 °C, yesterday" or "Last 38.1 °C (fever), 8 Jan" */
export const formatPreviousReading = ({ valueC, isFever, localDate }, today) =>
  `Last ${formatTemperature(valueC)}${isFever ? ' (fever)' : ''}, ${formatInlineDate(localDate, today)}`;
