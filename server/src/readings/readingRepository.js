import {
  INSERT_READINGS,
  joinNames,
  NAME_COLUMNS,
  parseReadingRow,
  READING_COLUMNS,
  toReadingRow,
  toReadingValues,
} from './readingRows.js';

export function createReadingRepository(database) {
  function queryById(orgId, id) {
    return database('readings').where({ 'readings.org_id': orgId, 'readings.id': id });
  }

  return {
    async insertMany(readings) {
      await database.raw(INSERT_READINGS, [readings.map(toReadingValues)]);
    },

    async findById(orgId, id) {
      const query = queryById(orgId, id).modify(joinNames);
      return parseReadingRow(await query.first({ ...READING_COLUMNS, ...NAME_COLUMNS }));
    },

    async lockById(orgId, id) {
      return parseReadingRow(await queryById(orgId, id).forUpdate().first(READING_COLUMNS));
    },

    async update(orgId, id, changes) {
      await queryById(orgId, id).update(toReadingRow(changes));
    },

    /** Judges the readings of `localDate` by `feverThresholdC`; `updatedAt` stays unchanged. */
    async reevaluateFever(orgId, localDate, feverThresholdC) {
      await database('readings')
        .where({ org_id: orgId, deleted: false, local_date: localDate })
        .update({
          fever_threshold_c: feverThresholdC,
          is_fever: database.raw('value_c >= ?', [feverThresholdC]),
        });
    },

    async eraseNotes(orgId, personId) {
      const match = { org_id: orgId, person_id: personId };
      await database('readings').where(match).update({ note: '' });
      await database('reading_revisions').where(match).update({ note: '' });
    },

    async deleteByOrganisation(orgId) {
      await database('readings').where({ org_id: orgId }).delete();
      await database('reading_revisions').where({ org_id: orgId }).delete();
    },
  };
}
