import { formatDateRange, formatDayHeading } from './dateFormat';
import { countDays, getInstant, getLocalDate, listDates } from './dates';

test('takes the local date from the given timezone', () => {
  expect(getLocalDate('2026-07-04T22:30:00Z', 'Europe/Rome')).toBe('2026-07-05');
});

test('converts a wall-clock time with the offset that applies on its date', () => {
  expect(getInstant('2027-03-28', '08:30', 'Europe/London')).toBe('2027-03-28T07:30:00.000Z');
});

test('lists distinct dates across a daylight-saving change', () => {
  expect(listDates('2027-03-27', '2027-03-29')).toEqual(['2027-03-27', '2027-03-28', '2027-03-29']);
});

test('counts both ends of a date range', () => {
  expect(countDays('2027-01-01', '2027-01-31')).toBe(31);
});

test.each([
  ['2027-01-12', 'Today'],
  ['2027-01-11', 'Yesterday'],
  ['2027-01-10', 'Sunday 10 January'],
  ['2026-12-31', 'Thursday 31 December 2026'],
])('formats the heading of %s as "%s"', (date, expected) => {
  expect(formatDayHeading(date, '2027-01-12')).toBe(expected);
});

test.each([
  ['2027-01-08', '2027-01-08', '8 Jan'],
  ['2027-01-08', '2027-01-09', '8–9 Jan'],
  ['2026-12-30', '2027-01-02', '30 Dec 2026 – 2 Jan'],
])('formats the range %s to %s as "%s"', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate, '2027-01-12')).toBe(expected);
});
