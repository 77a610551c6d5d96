import { getDefaultReminderTime, listReminderInstants, MAX_REMINDER_COUNT } from './reminders';

// 10 March 2026 is a Tuesday.
const listInstants = (overrides) =>
  listReminderInstants({
    reminderTime: '08:00',
    timezone: 'UTC',
    group: null,
    absence: null,
    isMeasuredToday: false,
    today: '2026-03-10',
    nowMs: Date.parse('2026-03-10T07:30Z'),
    ...overrides,
  });

describe('listReminderInstants', () => {
  it('starts today before the reminder time', () => {
    expect(listInstants()[0]).toBe('2026-03-10T08:00:00.000Z');
  });

  it('starts tomorrow after the reminder time', () => {
    const nowMs = Date.parse('2026-03-10T08:00Z');
    expect(listInstants({ nowMs })[0]).toBe('2026-03-11T08:00:00.000Z');
  });

  it('skips today after a reading', () => {
    expect(listInstants({ isMeasuredToday: true })[0]).toBe('2026-03-11T08:00:00.000Z');
  });

  it('skips days that are not measurement weekdays', () => {
    const instants = listInstants({ group: { measurementWeekdays: [1, 5] } });
    expect(instants.slice(0, 2)).toEqual(['2026-03-13T08:00:00.000Z', '2026-03-16T08:00:00.000Z']);
  });

  it('resumes after the longest absence', () => {
    const absence = { startDate: '2026-03-10', endDate: '2026-06-07' };
    expect(listInstants({ absence })[0]).toBe('2026-06-08T08:00:00.000Z');
  });

  it('keeps the local time across a daylight-saving change', () => {
    expect(listInstants({ timezone: 'Europe/Rome', today: '2026-03-28' }).slice(0, 2)).toEqual([
      '2026-03-28T07:00:00.000Z',
      '2026-03-29T06:00:00.000Z',
    ]);
  });

  it('schedules no more than MAX_REMINDER_COUNT', () => {
    expect(listInstants()).toHaveLength(MAX_REMINDER_COUNT);
  });
});

describe('getDefaultReminderTime', () => {
  it.each([
    [{ dailyDeadline: '09:15' }, '08:45'],
    [{ dailyDeadline: '00:10' }, '00:00'],
    [null, '08:00'],
  ])('for the group %j is %s', (group, expectedTime) => {
    expect(getDefaultReminderTime(group)).toBe(expectedTime);
  });
});
