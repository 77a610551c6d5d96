import { parseReadingRow, toReadingRow } from './readingRows.js';

export function createReadingRevisionRepository(database) {
  return {
    async insert(revision) {
      await database('reading_revisions').insert(toReadingRow(revision));
    },

    /** Returns the revisions of a reading, newest first. */
    async listByReading(orgId, readingId) {
      const rows = await database('reading_revisions')
        .join('people', 'people.id', 'changed_by_id')
        .where({ 'reading_revisions.org_id': orgId, reading_id: readingId })
        .orderBy('sequence_number', 'desc')
        .select('action', 'method', 'symptoms', 'note', {
          changedById: 'changed_by_id',
          changedByName: 'people.name',
          changedAt: 'changed_at',
          valueC: 'value_c',
          measuredAt: 'measured_at',
          isFever: 'is_fever',
        });
      return rows.map(parseReadingRow);
    },
  };
}
