import { deleteRows, filterRows, findRow, insertRows, updateRows } from './rows.js';

export function createMemoryOrganisationRepository(tables) {
  const { organisations } = tables;
  const findById = (id) => findRow(organisations, { id });

  return {
    findById,
    lockById: findById,
    insert: (organisation) => insertRows(organisations, [organisation]),
    update: (id, changes) => updateRows(organisations, { id }, changes),

    deleteById(id) {
      const personIds = new Set(filterRows(tables.people, { orgId: id }).map((row) => row.id));
      const isOwned = (row) => row.orgId === id || personIds.has(row.personId);
      Object.values(tables).forEach((rows) => deleteRows(rows, isOwned));
      deleteRows(organisations, { id });
    },
  };
}
