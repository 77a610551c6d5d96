import { aliasColumns, insertRecords, toRow } from '../database/rows.js';

const GROUP_COLUMNS = aliasColumns('person_groups', [
  'id',
  'orgId',
  'name',
  'dailyDeadline',
  'measurementWeekdays',
]);

function serializeWeekdays({ measurementWeekdays, ...fields }) {
  return { ...fields, measurementWeekdays: JSON.stringify(measurementWeekdays) };
}

/** Finders omit deleted groups, and return each group with `adminIds` and `admins`. */
export function createGroupRepository(database) {
  const selectGroups = (orgId) => database('person_groups').where({ org_id: orgId });

  async function listAdministratorsByGroup(groupIds) {
    const rows = await database('group_admins')
      .join('people', 'people.id', 'group_admins.person_id')
      .whereIn('group_admins.group_id', groupIds)
      .orderBy(['people.name', 'people.id'])
      .select({ groupId: 'group_admins.group_id', id: 'people.id', name: 'people.name' });
    const adminsByGroupId = new Map(groupIds.map((groupId) => [groupId, []]));
    rows.forEach(({ groupId, ...admin }) => adminsByGroupId.get(groupId).push(admin));
    return adminsByGroupId;
  }

  /** Lists by name. `after` is the sort key `[name, id]` of the previous page's last row. */
  async function list(orgId, { ids, after, limit } = {}) {
    const query = selectGroups(orgId).whereNull('deleted_at').orderBy(['name', 'id']);
    if (ids) query.whereIn('id', ids);
    if (after) query.whereRaw('(name, id) > (?, ?)', after);
    if (limit) query.limit(limit);
    const rows = await query.select(GROUP_COLUMNS);
    const adminsByGroupId = await listAdministratorsByGroup(rows.map((row) => row.id));
    return rows.map((row) => ({
      ...row,
      measurementWeekdays: JSON.parse(row.measurementWeekdays),
      admins: adminsByGroupId.get(row.id),
      adminIds: adminsByGroupId.get(row.id).map((admin) => admin.id),
    }));
  }

  return {
    list,

    async findById(orgId, id) {
      const [group] = await list(orgId, { ids: [id] });
      return group;
    },

    async isDeleted(orgId, id) {
      return Boolean(
        await selectGroups(orgId).where({ id }).whereNotNull('deleted_at').first('id'),
      );
    },

    insert: (group) => database('person_groups').insert(toRow(serializeWeekdays(group))),
    insertMany: (groups) => insertRecords(database, 'person_groups', groups.map(serializeWeekdays)),
    update: (orgId, id, changes) =>
      selectGroups(orgId)
        .where({ id })
        .update(toRow(serializeWeekdays(changes))),

    listAdministeredGroupIds(orgId, personId) {
      return database('group_admins').where(toRow({ orgId, personId })).pluck('group_id');
    },

    /** `assignments` are `{ groupId, personId }` pairs that are not yet stored. */
    addAdministrators(orgId, assignments) {
      const records = assignments.map((assignment) => ({ ...assignment, orgId }));
      return insertRecords(database, 'group_admins', records);
    },

    /** Removes the assignments that have the `groupId`, the `personId`, or both, of `match`. */
    removeAdministrators(orgId, match) {
      return database('group_admins')
        .where(toRow({ ...match, orgId }))
        .delete();
    },
  };
}
