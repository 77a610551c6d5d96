import { getPersonSortKey } from '../../src/people/personView.js';
import { deleteRows, filterRows, findRow, getRowsAfter, insertRows, updateRows } from './rows.js';
import { compareText, containsText } from './text.js';

function isInvitable({ email, status, hasSignIn }) {
  return email !== null && status !== 'deactivated' && !hasSignIn;
}

function matchesFilters(person, { search, groupId, status, role }) {
  const texts = [person.name, person.referenceNumber, person.email];
  return (
    !person.erasedAt &&
    (!groupId || person.groupId === groupId) &&
    (!status || person.status === status) &&
    (!role || person.role === role) &&
    (!search || texts.some((text) => containsText(text, search)))
  );
}

export function createMemoryPersonRepository(tables) {
  const { people } = tables;

  function addRelations(person) {
    const invitation = findRow(tables.invitations, { personId: person.id, status: 'sent' });
    return {
      ...person,
      groupName: findRow(tables.groups, { id: person.groupId })?.name ?? null,
      hasSignIn: tables.accounts.some((account) => account.personId === person.id),
      invitation: invitation ? { id: invitation.id, expiresAt: invitation.expiresAt } : null,
    };
  }

  function loadPeople(orgId, predicate = () => true) {
    return people.filter((row) => row.orgId === orgId && predicate(row)).map(addRelations);
  }

  return {
    findById: (orgId, id) => loadPeople(orgId, (row) => row.id === id)[0],
    findByIds: (orgId, ids) => loadPeople(orgId, (row) => ids.includes(row.id)),

    findByReferenceNumber(orgId, referenceNumber) {
      const isMatch = (row) =>
        row.referenceNumber !== null && compareText(row.referenceNumber, referenceNumber) === 0;
      return loadPeople(orgId, isMatch)[0];
    },

    listByEmail: (orgId, email) => loadPeople(orgId, (row) => row.email === email),

    list(orgId, options) {
      const rows = loadPeople(orgId, (row) => matchesFilters(row, options));
      return getRowsAfter(rows, getPersonSortKey, options);
    },

    listAll: (orgId) => loadPeople(orgId, (row) => !row.erasedAt),
    listInvitable: (orgId) => loadPeople(orgId).filter(isInvitable),
    countInvitable: (orgId) => loadPeople(orgId).filter(isInvitable).length,
    countAll: (orgId) => filterRows(people, { orgId, erasedAt: null }).length,

    countByGroup(orgId, groupIds) {
      const countPeople = (groupId) => filterRows(people, { orgId, groupId }).length;
      return new Map(groupIds.map((groupId) => [groupId, countPeople(groupId)]));
    },

    listActiveChiefAdminIds(orgId) {
      return loadPeople(orgId, (row) => row.role === 'chiefAdmin' && row.status === 'active')
        .filter((person) => person.hasSignIn)
        .map((person) => person.id);
    },

    insertMany: (records) => insertRows(people, records),
    update: (orgId, id, changes) => updateRows(people, { orgId, id }, changes),

    deleteById(orgId, id) {
      deleteRows(tables.invitations, { orgId, personId: id });
      deleteRows(tables.groupAdmins, { orgId, personId: id });
      deleteRows(people, { orgId, id });
    },
  };
}
