import {
  createRosterPerson,
  createRosterReading,
  DEADLINE_AT,
  TODAY,
} from '../test/rosterFactories';
import { describeDeadline, describeReminderResult, describeStatus } from './rosterText';

const describePerson = (fields, context) =>
  describeStatus(createRosterPerson('mei', fields), {
    timezone: 'Europe/Rome',
    today: TODAY,
    viewerId: 'admin',
    ...context,
  });

const laterReading = createRosterReading({ valueC: 36.9, measuredAt: `${TODAY}T08:20:00.000Z` });

describe('describeStatus', () => {
  it('gives the latest value after a fever', () => {
    const readings = [laterReading, createRosterReading({ valueC: 37.6, isFever: true })];

    expect(describePerson({ readings }).details).toBe('08:30 · now 36.9° at 09:20');
  });

  it('gives the highest value when it is not the latest', () => {
    const readings = [laterReading, createRosterReading({ valueC: 37.2 })];

    expect(describePerson({ readings }).details).toBe('09:20 · highest 37.2° at 08:30');
  });

  it('names who entered a proxy reading', () => {
    const readings = [createRosterReading({ isProxy: true, enteredByName: 'Ada Obi' })];

    expect(describePerson({ readings }).details).toBe('08:30 · Filled in by Ada Obi');
  });

  it('gives the time of the reminder of an overdue person', () => {
    expect(describePerson({ remindedAt: `${TODAY}T08:34:00.000Z` }, { isOverdue: true })).toEqual({
      alert: 'Overdue',
      details: 'reminded 09:34',
    });
  });

  it('shows nobody as overdue on a past date', () => {
    expect(describePerson({}, { isOverdue: true, isPastDate: true })).toEqual({
      details: 'Not measured',
    });
  });
});

it.each([
  ['07:00', 'Due by 08:30'],
  ['08:29', 'Due 08:30 · in 1 min'],
  ['08:30', 'Deadline 08:30 passed'],
])('describes the deadline at %s as "%s"', (time, expectedLabel) => {
  const roster = { dailyDeadline: '08:30', deadlineAt: DEADLINE_AT };

  expect(describeDeadline(roster, Date.parse(`${TODAY}T${time}Z`)).label).toBe(expectedLabel);
});

it('explains why no reminder was sent', () => {
  expect(
    describeReminderResult({ remindedCount: 0, recentlyRemindedCount: 2, noEmailCount: 1 }),
  ).toBe('No reminders sent. 2 were reminded in the last 30 minutes. 1 has no email.');
});
