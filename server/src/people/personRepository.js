import { aliasColumns, insertRecords, toRow } from '../database/rows.js';
import { whereContains } from '../database/textSearch.js';

const PERSON_COLUMNS = {
  ...aliasColumns('people', [
    'id',
    'orgId',
    'groupId',
    'name',
    'email',
    'referenceNumber',
    'role',
    'status',
    'joinedDate',
    'reminderTime',
    'feverAlertsEnabled',
    'lastRemindedAt',
    'createdAt',
    'erasedAt',
  ]),
  groupName: 'person_groups.name',
  accountId: 'accounts.id',
  invitationId: 'invitations.id',
  invitationExpiresAt: 'invitations.expires_at',
};

// People without a group come last.
const SORT_KEY =
  "people.group_id IS NULL, COALESCE(person_groups.name, ''), people.name, people.id";

function toPerson({ accountId, invitationId, invitationExpiresAt, ...fields }) {
  return {
    ...fields,
    hasSignIn: accountId !== null,
    invitation: invitationId && { id: invitationId, expiresAt: invitationExpiresAt },
  };
}

/** Finders return the stored fields with `groupName`, `hasSignIn` and the open `invitation`. */
export function createPersonRepository(database) {
  // The email column compares bytes, whereas a search ignores case.
  const searchableEmail = database.raw('people.email collate utf8mb4_unicode_520_ci');
  const searchColumns = ['people.name', 'people.reference_number', searchableEmail];
  const selectPeople = (orgId) => database('people').where('people.org_id', orgId);
  const joinGroup = (query) =>
    query.leftJoin('person_groups', 'person_groups.id', 'people.group_id');
  const joinAccount = (query) => query.leftJoin('accounts', 'accounts.person_id', 'people.id');

  function selectInvitable(orgId) {
    return selectPeople(orgId)
      .modify(joinAccount)
      .whereNull('accounts.id')
      .whereNotNull('people.email')
      .whereNot('people.status', 'deactivated');
  }

  /** Completes a query that has joined accounts. */
  async function loadPeople(query) {
    const rows = await query
      .modify(joinGroup)
      .leftJoin('invitations', (join) =>
        join.on('invitations.person_id', 'people.id').andOnVal('invitations.status', 'sent'),
      )
      .select(PERSON_COLUMNS);
    return rows.map(toPerson);
  }

  async function findPerson(orgId, match) {
    const [person] = await loadPeople(selectPeople(orgId).modify(joinAccount).where(match));
    return person;
  }

  function findByIds(orgId, ids) {
    const query = selectPeople(orgId).modify(joinAccount).whereIn('people.id', ids);
    return loadPeople(query.orderByRaw(SORT_KEY));
  }

  async function countRows(query) {
    const { rowCount } = await query.count({ rowCount: '*' }).first();
    return rowCount;
  }

  return {
    findByIds,
    findById: (orgId, id) => findPerson(orgId, { 'people.id': id }),

    findByReferenceNumber(orgId, referenceNumber) {
      return findPerson(orgId, { 'people.reference_number': referenceNumber });
    },

    listByEmail(orgId, email) {
      return loadPeople(selectPeople(orgId).modify(joinAccount).where('people.email', email));
    },

    /** `after` is the sort key `[hasNoGroup, groupName, name, id]` of the previous page's last row. */
    async list(orgId, { search, groupId, status, role, after, limit }) {
      const query = selectPeople(orgId).modify(joinGroup).whereNull('people.erased_at');
      if (groupId) query.where('people.group_id', groupId);
      if (status) query.where('people.status', status);
      if (role) query.where('people.role', role);
      if (search) whereContains(query, searchColumns, search);
      if (after) query.whereRaw(`(${SORT_KEY}) > (?, ?, ?, ?)`, after);
      // The sort reads every match, so accounts and invitations are joined for the page alone.
      return findByIds(orgId, await query.orderByRaw(SORT_KEY).limit(limit).pluck('people.id'));
    },

    listAll: (orgId) => loadPeople(selectPeople(orgId).modify(joinAccount).whereNull('erased_at')),

    /** Active or invited people who have an email and no sign-in. */
    listInvitable: (orgId) => loadPeople(selectInvitable(orgId)),
    countInvitable: (orgId) => countRows(selectInvitable(orgId)),
    countAll: (orgId) => countRows(selectPeople(orgId).whereNull('erased_at')),

    /** Returns a Map from group ID to the number of people of any status; empty groups are absent. */
    async countByGroup(orgId, groupIds) {
      const rows = await selectPeople(orgId)
        .whereIn('group_id', groupIds)
        .groupBy('group_id')
        .select({ groupId: 'group_id' })
        .count({ personCount: '*' });
      return new Map(rows.map(({ groupId, personCount }) => [groupId, personCount]));
    },

    /** Returns the IDs of the chief administrators who are able to sign in. */
    listActiveChiefAdminIds(orgId) {
      return selectPeople(orgId)
        .join('accounts', 'accounts.person_id', 'people.id')
        .where({ role: 'chiefAdmin', status: 'active' })
        .pluck('people.id');
    },

    insertMany: (people) => insertRecords(database, 'people', people),
    update: (orgId, id, changes) => selectPeople(orgId).where({ id }).update(toRow(changes)),
    deleteById: (orgId, id) => selectPeople(orgId).where({ id }).delete(),
  };
}
