import { describe, expect, it } from 'vitest';
import { planImport } from '../../src/peopleImport/planImport.js';

const DEFAULT_FIELDS = {
  name: 'Mei Lin',
  email: null,
  referenceNumber: null,
  role: 'member',
  groupName: '7A',
};
const EMAIL = 'lin@example.org';

function createPlan(
  rows,
  { people = [], groups = [], accountEmails = [], sendInvitations = true } = {},
) {
  return planImport({
    rows: rows.map((row, index) => ({ ...DEFAULT_FIELDS, rowNumber: index + 2, ...row })),
    people: people.map((person) => ({ ...DEFAULT_FIELDS, status: 'active', ...person })),
    groups,
    accountEmails: new Set(accountEmails),
    sendInvitations,
  });
}

/** Returns each row's error code, or its action when it has no error. */
function getOutcomes(rows, options) {
  return createPlan(rows, options).rows.map((row) => row.errorCode ?? row.importAction);
}

describe('new people', () => {
  it('invites people with an email and adds the others', () => {
    expect(getOutcomes([{ email: EMAIL }, { name: 'Tom Baker' }])).toEqual(['invite', 'create']);
  });

  it.each([
    [{ name: '' }, 'name_missing'],
    [{ name: '王'.repeat(101) }, 'name_too_long'],
    [{ email: 'lin@example' }, 'email_invalid'],
    [{ email: `${EMAIL}; wei@example.org` }, 'email_invalid'],
    [{ role: undefined }, 'role_unknown'],
    [{ role: 'groupAdmin' }, 'email_required_for_role'],
    [{ groupName: 'x'.repeat(41) }, 'group_name_too_long'],
    [{ referenceNumber: '1'.repeat(41) }, 'reference_number_too_long'],
    [{ hasExtraCells: true }, 'too_many_cells'],
  ])('flags %o as %s', (row, errorCode) => {
    expect(getOutcomes([row])).toEqual([errorCode]);
  });

  it('counts characters rather than UTF-16 units', () => {
    expect(getOutcomes([{ name: '𠮷'.repeat(100) }])).toEqual(['create']);
  });

  it('flags an address that has an account elsewhere', () => {
    expect(getOutcomes([{ email: EMAIL }], { accountEmails: [EMAIL] })).toEqual(['account_exists']);
  });
});

describe('rows that resemble each other', () => {
  const siblings = [{ email: EMAIL }, { name: 'Jun Lin', email: EMAIL }];

  it('flags the second of two rows with only the same name and group', () => {
    expect(getOutcomes([{}, { name: 'MEI LIN' }])).toEqual(['create', 'indistinguishable_row']);
  });

  it.each([
    ['group', { groupName: '7B' }],
    ['reference number', { referenceNumber: '2' }],
  ])('adds a namesake with another %s', (_, row) => {
    expect(getOutcomes([{ referenceNumber: '1' }, row])).toEqual(['create', 'create']);
  });

  it('flags a repeated reference number in any case', () => {
    const rows = [{ referenceNumber: 'a1' }, { name: 'Tom Baker', referenceNumber: 'A1' }];

    expect(getOutcomes(rows)).toEqual(['create', 'reference_number_repeated']);
  });

  it('does not invite one address twice', () => {
    expect(getOutcomes(siblings)).toEqual(['invite', 'email_repeated']);
  });

  it('adds siblings with one address when nobody is invited', () => {
    expect(getOutcomes(siblings, { sendInvitations: false })).toEqual(['create', 'create']);
  });

  it('does not merge a sibling into the person invited earlier', () => {
    const people = [{ name: 'Jun Lin', email: EMAIL, status: 'invited' }];

    expect(getOutcomes(siblings, { people })).toEqual(['email_repeated', 'skip']);
  });
});

describe('existing people', () => {
  it.each([
    ['reference number', { referenceNumber: '00417' }, { name: 'Mei Chen', groupName: '8A' }],
    ['email', { email: EMAIL }, { name: 'Mei Chen', groupName: '8A', hasSignIn: true }],
    ['name and group', {}, { referenceNumber: '00417', status: 'deactivated' }],
  ])('skips a row that matches by %s', (_, row, differences) => {
    expect(getOutcomes([row], { people: [{ ...row, ...differences }] })).toEqual(['skip']);
  });

  it.each([
    ['reference number', { referenceNumber: '417' }, { referenceNumber: '00417' }, 'create'],
    ['email', { email: EMAIL }, { email: 'mei@example.org' }, 'invite'],
  ])('does not match a namesake with another %s', (_, row, person, action) => {
    expect(getOutcomes([row], { people: [person] })).toEqual([action]);
  });

  it('matches a name whatever the style of its apostrophe', () => {
    expect(getOutcomes([{ name: 'Zoë O’Neill' }], { people: [{ name: "Zoë O'Neill" }] })).toEqual([
      'skip',
    ]);
  });

  it('flags a row that fits two people', () => {
    const people = [{ referenceNumber: '1' }, { referenceNumber: '2' }];

    expect(getOutcomes([{}], { people })).toEqual(['indistinguishable_row']);
  });

  it('flags another name with the address of a person without a sign-in', () => {
    const people = [{ name: 'Jun Lin', email: EMAIL }];

    expect(getOutcomes([{ email: EMAIL }], { people })).toEqual(['indistinguishable_row']);
  });
});

describe('groups', () => {
  it('uses an existing group whatever the case', () => {
    const plan = createPlan([{ groupName: 'year 7' }], { groups: [{ name: 'Year 7' }] });

    expect(plan).toMatchObject({ newGroupNames: [], rows: [{ groupName: 'Year 7' }] });
  });

  it('creates one group for several spellings', () => {
    const rows = [{ groupName: 'Crèche' }, { name: 'Tom Baker', groupName: 'CRÈCHE' }];

    expect(createPlan(rows).newGroupNames).toEqual(['Crèche']);
  });

  it('keeps groups apart that differ by an accent', () => {
    expect(createPlan([{ groupName: '7Å' }], { groups: [{ name: '7A' }] }).newGroupNames).toEqual([
      '7Å',
    ]);
  });

  it('creates no group for a faulty row', () => {
    expect(createPlan([{ name: '' }]).newGroupNames).toEqual([]);
  });
});
