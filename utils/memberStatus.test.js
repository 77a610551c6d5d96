import { describeMemberDay } from './memberStatus';

const DEADLINE_AT = '2026-03-10T08:30:00Z';
const ROSTER_PERSON = { measurementStatus: 'unmeasured', deadlineAt: DEADLINE_AT };
const ABSENCE = { startDate: '2026-03-10', endDate: '2026-03-13', reason: 'sick' };
const FEVER = { valueC: 38.4, isFever: true, measuredAt: '2026-03-10T07:00:00Z' };

const describeDay = (member, now = '2026-03-10T08:00:00Z') =>
  describeMemberDay(
    { status: 'active', todayReadings: [], isKnown: true, rosterPerson: ROSTER_PERSON, ...member },
    { today: '2026-03-10', timezone: 'UTC', nowMs: Date.parse(now) },
  );

test('keeps a fever after a later normal reading', () => {
  const laterReading = { valueC: 36.8, isFever: false, measuredAt: '2026-03-10T07:45:00Z' };

  expect(describeDay({ todayReadings: [laterReading, FEVER] })).toMatchObject({
    pill: { label: 'Fever today' },
    title: '36.8 °C at 07:45',
    details: 'Highest today 38.4 °C at 07:00',
  });
});

test('shows the absence of a person who also has a reading', () => {
  expect(describeDay({ todayReadings: [FEVER], absence: ABSENCE }).details).toContain(
    'Off sick until 13 Mar',
  );
});

test('becomes overdue at the deadline', () => {
  expect([describeDay({}), describeDay({}, DEADLINE_AT)].map(({ pill }) => pill.label)).toEqual([
    'Not measured',
    'Overdue',
  ]);
});

test.each([
  ['is absent', { absence: ABSENCE }, 'Away'],
  ['is deactivated', { status: 'deactivated' }, 'Deactivated'],
  ['has not joined', { status: 'invited' }, 'Invited'],
  ['is on no roster', { rosterPerson: undefined }, 'Not measured'],
  ['has no check today', { rosterPerson: { measurementStatus: 'notRequired' } }, undefined],
  ['has an unknown status', { isKnown: false }, undefined],
])('is not overdue for a person who %s', (_name, member, expectedLabel) => {
  expect(describeDay(member, DEADLINE_AT).pill?.label).toBe(expectedLabel);
});
