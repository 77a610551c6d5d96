import { MAX_REPORT_DAYS } from '../data/limits';
import { formatDateRange, formatRelativeDate } from './dateFormat';
import { addDays, listDates } from './dates';
import { formatCount } from './text';

/**
 * @typedef {object} Period The dates that Records shows.
 * @property {string} [preset] A key of PERIOD_PRESETS, which follows today's date.
 * @property {{ from: string, to: string }} [range] Dates chosen with the picker.
 * @property {string} [selectedDate] One day of the chart, which narrows the list to it.
 */

const SINGLE_DAY_CHART_DAYS = 14;

export const PERIOD_PRESETS = {
  today: { label: 'Today', dayCount: 1 },
  yesterday: { label: 'Yesterday', dayCount: 1, endOffset: -1 },
  last7: { label: 'Last 7 days', dayCount: 7 },
  last14: { label: 'Last 14 days', dayCount: 14 },
  last30: { label: 'Last 30 days', dayCount: 30 },
  all: { label: 'All time' },
};

export const DEFAULT_PERIOD = { preset: 'last14' };

const getRangeEndingOn = (to, dayCount) => ({ from: addDays(to, 1 - dayCount), to });

const getBaseRange = ({ preset, range }, today) => {
  if (range) return range;
  const { dayCount, endOffset = 0 } = PERIOD_PRESETS[preset];
  return dayCount ? getRangeEndingOn(addDays(today, endOffset), dayCount) : {};
};

/** Returns the range of the list. It has no `from` or `to` for all time. */
export const getListRange = (period, today) =>
  period.selectedDate
    ? { from: period.selectedDate, to: period.selectedDate }
    : getBaseRange(period, today);

/** Shortens a range to its last 31 days, the most that a report or the chart covers. */
export const limitRange = ({ from, to }, today) => {
  const longestRange = getRangeEndingOn(to ?? today, MAX_REPORT_DAYS);
  return from && from >= longestRange.from ? { from, to } : longestRange;
};

/** Returns the range of the chart, which shows a single day among the days before it. */
export const getChartRange = (period, today) => {
  const range = limitRange(getBaseRange(period, today), today);
  return range.from === range.to ? getRangeEndingOn(range.to, SINGLE_DAY_CHART_DAYS) : range;
};

export const formatPeriod = (period, today) => {
  if (period.selectedDate) return formatRelativeDate(period.selectedDate, today);
  if (period.range) return formatDateRange(period.range.from, period.range.to, today);
  return PERIOD_PRESETS[period.preset].label;
};

/** The chart's caption: the list's reading count, or the chart's dates when it covers only a part. */
export const describeChart = ({ listRange, chartRange, totalsByDate, today }) => {
  if (!listRange.from || listRange.from < chartRange.from) {
    return formatDateRange(chartRange.from, chartRange.to, today);
  }
  if (!totalsByDate) return '';
  const readingCount = listDates(listRange.from, listRange.to).reduce(
    (sum, date) => sum + (totalsByDate.get(date)?.readingCount ?? 0),
    0,
  );
  return `${formatCount(readingCount, 'reading')} in all`;
};
