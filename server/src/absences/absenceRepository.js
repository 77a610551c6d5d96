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
     * Removes the person's absent days after `lastDate`. It locks the person until the transaction
     * ends, so that concurrent writes cannot leave overlapping absences.
     */
    async truncateAfter(orgId, personId, lastDate) {
      await database('people').where({ org_id: orgId, id: personId }).forUpdate().first('id');
      await queryByPerson(orgId, personId).where('start_date', '>', lastDate).delete();
      await queryByPerson(orgId, personId)
        .where('end_date', '>', lastDate)
        .update({ end_date: lastDate });
    },
  };
}
