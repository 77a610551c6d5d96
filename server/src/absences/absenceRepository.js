import { toRow } from '../database/rows.js';

export function createAbsenceRepository(database) {
  function queryByPerson(orgId, personId) {
    return database('absences').where({ org_id: orgId, person_id: personId });
  }

  return {
    async insert(absence) {
      await database('absences').insert(toRow(absence));
    },

    findByDate(orgId, personId, localDate) {
      return queryByPerson(orgId, personId)
        .where('start_date', '<=', localDate)
        .where('end_date', '>=', localDate)
        .first({ startDate: 'start_date', endDate: 'end_date', reason: 'reason' });
    },

    /**
     * Returns the person's absences that end on or after `localDate`, earliest first. It locks the
     * person until the transaction ends, so that concurrent writes cannot leave overlapping absences.
     */
    async lockFrom(orgId, personId, localDate) {
      await database('people').where({ org_id: orgId, id: personId }).forUpdate().first('id');
      return queryByPerson(orgId, personId)
        .where('end_date', '>=', localDate)
        .orderBy('end_date')
        .select('id', { startDate: 'start_date' });
    },

    async update(orgId, id, changes) {
      await database('absences').where({ org_id: orgId, id }).update(toRow(changes));
    },

    async deleteById(orgId, id) {
      await database('absences').where({ org_id: orgId, id }).delete();
    },
  };
}
