import { filterRows, findRow } from './rows.js';

export function createMemoryReadingRevisionRepository(tables) {
  return {
    async insert(revision) {
      tables.readingRevisions.push({ ...revision });
    },

    async listByReading(orgId, readingId) {
      return filterRows(tables.readingRevisions, { orgId, readingId })
        .reverse()
        .map((revision) => ({
          ...revision,
          changedByName: findRow(tables.people, { id: revision.changedById }).name,
        }));
    },
  };
}
