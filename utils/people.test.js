import { createGroupSections, describeBulkInvitation, describePerson } from './people';

const NOW_MS = Date.parse('2026-03-10T08:00:00Z');

const createPerson = (fields) => ({
  role: 'member',
  status: 'active',
  hasSignIn: false,
  referenceNumber: null,
  invitation: null,
  ...fields,
});

test.each([
  ['2026-03-17T08:00:40Z', 'Link expires in 7 days'],
  ['2026-03-11T09:00:00Z', 'Link expires in 1 day'],
  ['2026-03-10T09:00:00Z', 'Link expires within a day'],
  ['2026-03-10T08:00:00Z', 'Link expired'],
])('describes an invitation that expires at %s', (expiresAt, expected) => {
  const person = createPerson({ status: 'invited', invitation: { expiresAt } });
  expect(describePerson(person, NOW_MS)).toBe(expected);
});

test.each([
  [{ hasSignIn: true }, 'Member'],
  [{ referenceNumber: '00417' }, 'Member · No. 00417 · No sign-in'],
  [{ status: 'deactivated' }, 'Member'],
  [{ status: 'invited', role: 'groupAdmin' }, 'Group administrator · Needs a new link'],
])('describes a person with %j', (fields, expected) => {
  expect(describePerson(createPerson(fields), NOW_MS)).toBe(expected);
});

test('creates one section per group, and one for people without a group', () => {
  const pupil = { groupId: 'a', groupName: 'Class 7B' };
  const chief = { groupId: null, groupName: null };

  expect(createGroupSections([pupil, pupil, chief])).toMatchObject([
    { title: 'Class 7B', items: [pupil, pupil] },
    { title: 'No group', items: [chief] },
  ]);
});

test('explains why a bulk invitation skipped people', () => {
  expect(describeBulkInvitation({ invitedCount: 1, skippedCount: 2 })).toBe(
    '1 person invited. 2 people skipped: their email is shared or already has an account.',
  );
});
