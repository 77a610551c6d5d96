export const TODAY = '2026-03-10';
export const DEADLINE_AT = `${TODAY}T08:30:00.000Z`;

export const createRosterReading = (fields) => ({
  id: 'reading',
  valueC: 36.5,
  measuredAt: `${TODAY}T07:30:00.000Z`,
  symptoms: [],
  isFever: false,
  isProxy: false,
  ...fields,
});

export const createRosterPerson = (id, fields) => ({
  id,
  name: id,
  referenceNumber: null,
  groupId: 'group',
  groupName: 'Class 7B',
  measurementStatus: fields?.readings ? 'measured' : 'unmeasured',
  hasFever: false,
  readings: [],
  absence: null,
  deadlineAt: DEADLINE_AT,
  remindedAt: null,
  ...fields,
});

/** The `people` of a test organisation: `admin`, and `personCount` pupils of group `a`. */
export const createClassPeople = (personCount) => ({
  admin: { name: 'Daniel Okafor', role: 'groupAdmin', group: 'a' },
  ...Object.fromEntries(
    Array.from({ length: personCount }, (_, index) => [
      `pupil${index}`,
      { name: `Pupil ${String(index).padStart(3, '0')}`, group: 'a', email: null },
    ]),
  ),
});
