import { deleteRows, filterRows, findRow, updateRows } from './rows.js';
import { getDescendingPage, insertUniqueRow } from './syncedRows.js';

export function createMemoryItineraryRepository({ itineraries }) {
  const findById = (orgId, id) => findRow(itineraries, { orgId, id });

  return {
    findById,
    lockById: findById,
    insert: (itinerary) => insertUniqueRow(itineraries, itinerary),
    update: (orgId, id, changes) => updateRows(itineraries, { orgId, id }, changes),
    deleteByPerson: (orgId, personId) => deleteRows(itineraries, { orgId, personId }),

    listByPerson(orgId, personId, { from, to, ...paging }) {
      const rows = filterRows(itineraries, { orgId, personId, deleted: false }).filter(
        ({ startDate, endDate }) => (!from || endDate >= from) && (!to || startDate <= to),
      );
      return getDescendingPage(rows, ['endDate', 'id'], paging);
    },
  };
}
