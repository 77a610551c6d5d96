import { formatWeekdays, getGroupFormValues, groupSchema, toggleWeekday } from './groups';

test.each([
  [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
  [[1, 2, 3, 4, 5], 'Mon–Fri'],
  [[0, 5, 6], 'Fri–Sun'],
  [[0, 6], 'Sat, Sun'],
  [[1, 3, 5], 'Mon, Wed, Fri'],
])('formats the weekdays %j', (weekdays, expected) => {
  expect(formatWeekdays(weekdays)).toBe(expected);
});

test('toggling a weekday twice restores the array', () => {
  expect(toggleWeekday(toggleWeekday([0, 1, 2], 0), 0)).toEqual([0, 1, 2]);
});

test.each([
  ['name', ' '],
  ['dailyDeadline', '24:00'],
  ['measurementWeekdays', []],
])('refuses a group whose %s is %j', (field, value) => {
  const values = { ...getGroupFormValues(), name: 'Class 7B', [field]: value };
  expect(groupSchema.safeParse(values).error.issues).toMatchObject([{ path: [field] }]);
});
