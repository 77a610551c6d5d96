import { deleteRows, filterRows, findRow, getRowsAfter, insertRows, updateRows } from './rows.js';

const getSortKey = ({ name, id }) => [name, id];

export function createMemoryGroupRepository({ groups, groupAdmins, people }) {
  function toGroup({ createdAt, deletedAt, ...group }) {
    const assignedPeople = filterRows(groupAdmins, { groupId: group.id }).map(({ personId }) =>
      findRow(people, { id: personId }),
    );
    const admins = getRowsAfter(assignedPeople, getSortKey, {}).map(({ id, name }) => ({
      id,
      name,
    }));
    return { ...group, admins, adminIds: admins.map((admin) => admin.id) };
  }

  function list(orgId, { ids, ...paging } = {}) {
    const isMatch = (row) =>
      row.orgId === orgId && !row.deletedAt && (!ids || ids.includes(row.id));
    return getRowsAfter(filterRows(groups, isMatch), getSortKey, paging).map(toGroup);
  }

  return {
    list,
    findById: (orgId, id) => list(orgId, { ids: [id] })[0],
    isDeleted: (orgId, id) => Boolean(findRow(groups, { orgId, id })?.deletedAt),
    insert: (group) => insertRows(groups, [group]),
    insertMany: (records) => insertRows(groups, records),
    update: (orgId, id, changes) => updateRows(groups, { orgId, id }, changes),

    listAdministeredGroupIds(orgId, personId) {
      return filterRows(groupAdmins, { orgId, personId }).map((row) => row.groupId);
    },

    addAdministrators(orgId, assignments) {
      assignments.forEach((assignment) => groupAdmins.push({ ...assignment, orgId }));
    },

    removeAdministrators: (orgId, match) => deleteRows(groupAdmins, { ...match, orgId }),
  };
}
