import { formatInlineDate } from './dateFormat';
import { addDays, listDates } from './dates';
import { summariseReadings } from './readings';
import { formatTemperature } from './temperature';
import { formatCount } from './text';

export const CHART_DAY_COUNT = 30;
export const LAST_DAY_INDEX = CHART_DAY_COUNT - 1;

const DEFAULT_AXIS_RANGE = { minC: 35, maxC: 39 };

export const getChartStartDate = (today) => addDays(today, -LAST_DAY_INDEX);

/** Lists the chart's days, oldest first, each with its highest `valueC` or null. */
export const listChartDays = (readings, today) => {
  const startDate = getChartStartDate(today);
  const recentReadings = readings.filter(({ localDate }) => localDate >= startDate);
  return listDates(startDate, today).map((date, index) => {
    const { highestReading, hasFever } = summariseReadings(
      recentReadings.filter(({ localDate }) => localDate === date),
    );
    return { index, date, valueC: highestReading?.valueC ?? null, hasFever };
  });
};

export const filterMeasuredDays = (days) => days.filter(({ valueC }) => valueC !== null);

/** Returns the default range, widened in whole degrees to include every value, and its ticks. */
export const getAxis = (days) => {
  const values = filterMeasuredDays(days).map(({ valueC }) => valueC);
  const minC = Math.floor(Math.min(DEFAULT_AXIS_RANGE.minC, ...values));
  const maxC = Math.ceil(Math.max(DEFAULT_AXIS_RANGE.maxC, ...values));
  return { minC, maxC, ticks: Array.from({ length: maxC - minC + 1 }, (_, index) => minC + index) };
};

/** Summarises the daily highest values, or returns null when no day has one. */
export const getChartStatistics = (days) => {
  const measuredDays = filterMeasuredDays(days);
  if (measuredDays.length === 0) return null;
  // Summing whole tenths keeps binary rounding errors out of the average.
  const totalTenths = measuredDays.reduce(
    (total, { valueC }) => total + Math.round(valueC * 10),
    0,
  );

  return {
    measuredDayCount: measuredDays.length,
    averageC: Math.round(totalTenths / measuredDays.length) / 10,
    highestDay: measuredDays.reduce((highest, day) =>
      day.valueC >= highest.valueC ? day : highest,
    ),
    feverDayCount: measuredDays.filter(({ hasFever }) => hasFever).length,
  };
};

/** Returns the measured day closest to a fractional `dayIndex`, or null when there is none. */
export const findNearestMeasuredDay = (days, dayIndex) => {
  const getDistance = ({ index }) => Math.abs(index - dayIndex);
  return filterMeasuredDays(days).reduce(
    (nearest, day) => (nearest && getDistance(nearest) < getDistance(day) ? nearest : day),
    null,
  );
};

/** Converts between the data and the coordinates of a plot of `width` by `height` points. */
export const createScale = ({ width, height, padding, axis: { minC, maxC } }) => {
  const dayWidth = (width - padding.left - padding.right) / LAST_DAY_INDEX;
  const degreeHeight = (height - padding.top - padding.bottom) / (maxC - minC);
  return {
    getX: (dayIndex) => padding.left + dayIndex * dayWidth,
    getY: (valueC) => padding.top + (maxC - valueC) * degreeHeight,
    getDayIndex: (x) => (x - padding.left) / dayWidth,
  };
};

/** Returns the text that a screen reader speaks in place of the chart. */
export const describeChart = (statistics, feverThresholdC, today) => {
  const { measuredDayCount, averageC, highestDay, feverDayCount } = statistics;
  return [
    `Chart of the highest temperature each day, measured on ${measuredDayCount} of the last ${CHART_DAY_COUNT} days.`,
    `Average ${formatTemperature(averageC)}.`,
    `Highest ${formatTemperature(highestDay.valueC)}, ${formatInlineDate(highestDay.date, today)}.`,
    `${formatCount(feverDayCount, 'day')} with a fever.`,
    `A fever starts at ${formatTemperature(feverThresholdC)}.`,
  ].join(' ');
};

/** Whether the loaded `pages` of a newest-first history include every reading of the chart. */
export const coversChartRange = (pages, today) => {
  const { items, nextCursor } = pages.at(-1);
  return nextCursor === null || items.at(-1).localDate < getChartStartDate(today);
};
