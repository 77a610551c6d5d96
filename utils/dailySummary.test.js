import { describeProgress, describeUncounted, listGroupRows } from './dailySummary';

const TODAY = '2027-01-12';
const NOW_MS = Date.parse('2027-01-12T09:00:00Z');
const NO_COUNTS = { measuredCount: 0, unmeasuredCount: 0, feverCount: 0, absentCount: 0 };

const createGroup = (name, counts, deadlineAt = '2027-01-12T08:30:00Z') => ({
  groupId: name,
  name,
  deadlineAt,
  isMeasurementDay: true,
  counts: { ...NO_COUNTS, ...counts },
});

test('lists groups with fevers, then overdue groups, then the rest', () => {
  const groups = [
    createGroup('Not due yet', { unmeasuredCount: 9 }, '2027-01-12T10:00:00Z'),
    createGroup('Overdue', { unmeasuredCount: 2 }),
    createGroup('With a fever', { measuredCount: 1, feverCount: 1 }),
  ];
  const rows = listGroupRows({ localDate: TODAY, groups }, { today: TODAY, nowMs: NOW_MS });
  expect(rows.map(({ name }) => name)).toEqual(['With a fever', 'Overdue', 'Not due yet']);
});

test("does not show an earlier day's counts as today's", () => {
  const summary = { localDate: '2027-01-11', groups: [createGroup('7B', { feverCount: 1 })] };
  expect(listGroupRows(summary, { today: TODAY, nowMs: NOW_MS })).toEqual([
    { groupId: '7B', name: '7B' },
  ]);
});

test('leaves absent people out of the progress', () => {
  const counts = { ...NO_COUNTS, measuredCount: 3, unmeasuredCount: 1, absentCount: 2 };
  expect(describeProgress({ counts, groups: [] })).toBe('3 of 4 measured');
});

test('says that there is no check when no group has one', () => {
  const groups = [{ ...createGroup('7B'), isMeasurementDay: false }];
  expect(describeProgress({ counts: NO_COUNTS, groups })).toBe('No check today');
});

test('names the people who are away sick or have not joined', () => {
  const summary = { counts: { absentCount: 9 }, absentSickCount: 9, invitedCount: 6 };
  expect(describeUncounted(summary)).toBe('9 away sick · 6 not joined yet');
});

test.each([
  [0, '3 away'],
  [2, '3 away (2 sick)'],
])('describes 3 absences of which %i are sick', (absentSickCount, expectedText) => {
  expect(describeUncounted({ counts: { absentCount: 3 }, absentSickCount })).toBe(expectedText);
});

test('says that nobody is due in a new organisation', () => {
  expect(describeProgress({ counts: NO_COUNTS, groups: [] })).toBe('Nobody is due today');
});
