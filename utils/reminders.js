import { MAX_ABSENCE_DAYS } from '../data/limits';
import { addDays, coversDate, getInstant, isMeasurementDay, listDates, parseDate } from './dates';

// iOS keeps at most 64 scheduled notifications.
export const MAX_REMINDER_COUNT = 60;
// Reaches past the longest absence, so that reminders resume without the app being opened.
const HORIZON_DAYS = MAX_ABSENCE_DAYS + MAX_REMINDER_COUNT;
const DEFAULT_REMINDER_TIME = '08:00';
const DEADLINE_LEAD_MINUTES = 30;

/** The time that a newly enabled reminder starts with: shortly before the group's deadline. */
export const getDefaultReminderTime = (group) => {
  if (!group) return DEFAULT_REMINDER_TIME;
  const deadline = parseDate(`2001-01-01T${group.dailyDeadline}`);
  const reminder = deadline.subtract(DEADLINE_LEAD_MINUTES, 'minute');
  return reminder.isSame(deadline, 'day') ? reminder.format('HH:mm') : '00:00';
};

/** Lists the ISO instants after `nowMs` at which to remind, earliest first. */
export const listReminderInstants = ({
  reminderTime,
  timezone,
  group,
  absence,
  isMeasuredToday,
  today,
  nowMs,
}) =>
  listDates(isMeasuredToday ? addDays(today, 1) : today, addDays(today, HORIZON_DAYS))
    .filter((date) => isMeasurementDay(group, date) && !(absence && coversDate(absence, date)))
    .slice(0, MAX_REMINDER_COUNT)
    .map((date) => getInstant(date, reminderTime, timezone))
    .filter((instant) => Date.parse(instant) > nowMs);
