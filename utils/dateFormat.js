import { addDays, parseDate } from './dates';

const getYearFormat = (date, today) => (date.slice(0, 4) === today.slice(0, 4) ? '' : ' YYYY');

const getRelativeDayName = (date, today) => {
  if (date === today) return 'Today';
  if (date === addDays(today, -1)) return 'Yesterday';
  if (date === addDays(today, 1)) return 'Tomorrow';
  return null;
};

/** "Tue 12 Jan 2027" */
export const formatFullDate = (date) => parseDate(date).format('ddd D MMM YYYY');

/** "Tuesday 12 January", with the year when it is not today's. */
export const formatLongDate = (date, today) =>
  parseDate(date).format(`dddd D MMMM${getYearFormat(date, today)}`);

/** "12 Jan", with the year when it is not today's. */
const formatShortDate = (date, today) =>
  parseDate(date).format(`D MMM${getYearFormat(date, today)}`);

/** "Today", "Yesterday" or "Sunday 10 January" */
export const formatDayHeading = (date, today) =>
  getRelativeDayName(date, today) ?? formatLongDate(date, today);

/** "Today", "Yesterday" or "8 Jan" */
export const formatRelativeDate = (date, today) =>
  getRelativeDayName(date, today) ?? formatShortDate(date, today);

/** "today", "yesterday" or "8 Jan", for the middle of a sentence. */
export const formatInlineDate = (date, today) =>
  getRelativeDayName(date, today)?.toLowerCase() ?? formatShortDate(date, today);

/** "8 Jan", "8–9 Jan" or "30 Jan – 2 Feb" */
export const formatDateRange = (startDate, endDate, today) => {
  const formattedEnd = formatShortDate(endDate, today);
  if (startDate === endDate) return formattedEnd;
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  if (isSameMonth) return `${parseDate(startDate).date()}–${formattedEnd}`;
  return `${formatShortDate(startDate, today)} – ${formattedEnd}`;
};

/** "W" */
export const formatWeekdayInitial = (date) => parseDate(date).format('dd')[0];
