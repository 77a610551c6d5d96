import { describe, expect, it } from 'vitest';
import {
  addDays,
  countDaysBetween,
  getInstant,
  getLocalDate,
  getLocalTime,
  getWeekday,
} from '../../src/dates.js';

describe('dates', () => {
  it('gives the date and time in the timezone', () => {
    const instant = new Date('2026-07-04T22:30Z');
    expect(getLocalDate(instant, 'Europe/Rome')).toBe('2026-07-05');
    expect(getLocalTime(instant, 'Europe/Rome')).toBe('00:30');
  });

  it.each([
    ['2026-03-28', '2026-03-28T08:00:00.000Z'],
    ['2026-03-29', '2026-03-29T07:00:00.000Z'],
  ])('finds 09:00 in Rome on %s, around a daylight-saving change', (localDate, expected) => {
    expect(getInstant(localDate, '09:00', 'Europe/Rome').toISOString()).toBe(expected);
  });

  it('adds and counts days across a leap day', () => {
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
    expect(countDaysBetween('2028-02-28', '2028-03-01')).toBe(2);
  });

  it('numbers Sunday as 0', () => {
    expect(getWeekday('2026-03-08')).toBe(0);
  });
});
