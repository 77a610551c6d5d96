import { getLocalDate } from './dates';
import {
  coversChartRange,
  createScale,
  describeChart,
  findNearestMeasuredDay,
  getAxis,
  getChartStatistics,
  listChartDays,
} from './temperatureChart';

const TODAY = '2026-03-10';
const DAY_MS = 24 * 60 * 60 * 1000;

const createReading = (localDate, valueC, isFever = valueC >= 37.5) => ({
  localDate,
  valueC,
  isFever,
});

const createDays = (...readings) => listChartDays(readings, TODAY);

const createDaysOfValues = (...values) =>
  createDays(...values.map((valueC, index) => createReading(`2026-03-0${index + 1}`, valueC)));

describe('listChartDays', () => {
  test('runs from 29 days ago to today', () => {
    const days = createDays();

    expect([days[0].date, days.at(-1).date]).toEqual(['2026-02-09', TODAY]);
  });

  test.each([
    ['Europe/Rome', '2026-04-10T10:00Z'],
    ['Europe/Rome', '2026-11-05T11:00Z'],
    ['America/Santiago', '2026-09-20T15:00Z'],
  ])('has 30 distinct days across a daylight-saving change in %s before %s', (timezone, now) => {
    const readings = Array.from({ length: 30 }, (_, index) =>
      createReading(getLocalDate(Date.parse(now) - index * DAY_MS, timezone), 36.5),
    );

    const days = listChartDays(readings, getLocalDate(now, timezone));

    expect(new Set(days.map(({ date }) => date)).size).toBe(30);
    expect(days.map(({ valueC }) => valueC)).toEqual(Array(30).fill(36.5));
  });

  test('takes the highest reading of a day', () => {
    const days = createDays(createReading(TODAY, 36.8), createReading(TODAY, 38.4));

    expect(days.at(-1)).toMatchObject({ valueC: 38.4, hasFever: true });
  });

  test('leaves a missed day without a value', () => {
    const days = createDays(createReading(TODAY, 36.5), createReading('2026-03-08', 36.6));

    expect(days.slice(-3).map(({ valueC }) => valueC)).toEqual([36.6, null, 36.5]);
  });

  test('keeps the fever flag that a reading was stored with', () => {
    expect(createDays(createReading(TODAY, 37.2, true)).at(-1).hasFever).toBe(true);
  });
});

describe('getAxis', () => {
  test.each([
    [
      [36.5, 39],
      [35, 36, 37, 38, 39],
    ],
    [[39.1], [35, 36, 37, 38, 39, 40]],
    [
      [34.9, 42],
      [34, 35, 36, 37, 38, 39, 40, 41, 42],
    ],
  ])('gives the values %j the ticks %j', (values, expectedTicks) => {
    expect(getAxis(createDaysOfValues(...values)).ticks).toEqual(expectedTicks);
  });
});

describe('getChartStatistics', () => {
  test('averages the measured days only', () => {
    expect(getChartStatistics(createDaysOfValues(36.2, 36.4, 37.2)).averageC).toBe(36.6);
  });

  test('rounds an average halfway between two tenths up', () => {
    expect(getChartStatistics(createDaysOfValues(36.3, 36.4)).averageC).toBe(36.4);
  });

  test('counts two fevers on one day as one fever day', () => {
    const days = createDays(createReading(TODAY, 38.1), createReading(TODAY, 38.4));

    expect(getChartStatistics(days).feverDayCount).toBe(1);
  });

  test('is null when every reading is older than 30 days', () => {
    expect(getChartStatistics(createDays(createReading('2026-02-08', 39.5)))).toBeNull();
  });
});

test('findNearestMeasuredDay skips missed days', () => {
  const days = createDays(createReading('2026-02-09', 36.1), createReading(TODAY, 36.9));

  expect([14, 15].map((index) => findNearestMeasuredDay(days, index).valueC)).toEqual([36.1, 36.9]);
});

test('createScale maps the first and last day and the axis onto the padded area', () => {
  const padding = { top: 10, right: 10, bottom: 10, left: 30 };
  const scale = createScale({ width: 330, height: 120, padding, axis: { minC: 35, maxC: 39 } });

  expect([scale.getX(0), scale.getX(29), scale.getY(39), scale.getY(35)]).toEqual([
    30, 320, 10, 110,
  ]);
  expect(scale.getDayIndex(130)).toBe(10);
});

test('describeChart speaks the coverage, statistics and threshold', () => {
  const statistics = getChartStatistics(createDaysOfValues(36.5, 38.3));

  expect(describeChart(statistics, 37.5, TODAY)).toBe(
    'Chart of the highest temperature each day, measured on 2 of the last 30 days. Average 37.4 °C. ' +
      'Highest 38.3 °C, 2 Mar. 1 day with a fever. A fever starts at 37.5 °C.',
  );
});

test.each([
  ['ends on the first day of the chart', '2026-02-09', 'cursor', false],
  ['ends before the first day of the chart', '2026-02-08', 'cursor', true],
  ['is the last page', TODAY, null, true],
])('coversChartRange for a page that %s', (_name, localDate, nextCursor, expected) => {
  expect(coversChartRange([{ items: [{ localDate }], nextCursor }], TODAY)).toBe(expected);
});
