import { describeChart, getChartRange, getListRange, limitRange } from './recordsPeriod';

const TODAY = '2027-01-12';

test('a preset ends today and includes it', () => {
  expect(getListRange({ preset: 'last7' }, TODAY)).toEqual({ from: '2027-01-06', to: TODAY });
});

test('all time has no bounds', () => {
  expect(getListRange({ preset: 'all' }, TODAY)).toEqual({});
});

test('a selected day narrows the list but not the chart', () => {
  const period = { preset: 'last7', selectedDate: '2027-01-08' };
  expect(getListRange(period, TODAY)).toEqual({ from: '2027-01-08', to: '2027-01-08' });
  expect(getChartRange(period, TODAY)).toEqual({ from: '2027-01-06', to: TODAY });
});

test('the chart shows a single day as the last of 14', () => {
  expect(getChartRange({ preset: 'yesterday' }, TODAY)).toEqual({
    from: '2026-12-29',
    to: '2027-01-11',
  });
});

test('a long range is limited to its last 31 days', () => {
  expect(limitRange({ from: '2026-06-01', to: '2026-12-31' }, TODAY)).toEqual({
    from: '2026-12-01',
    to: '2026-12-31',
  });
});

test('the caption gives no reading count when the chart covers only part of the list', () => {
  const chartRange = getChartRange({ preset: 'all' }, TODAY);
  expect(describeChart({ listRange: {}, chartRange, totalsByDate: new Map(), today: TODAY })).toBe(
    '13 Dec 2026 – 12 Jan',
  );
});
