import { aliasColumns, toRow } from '../database/rows.js';

const COLUMNS = aliasColumns('itineraries', [
  'id',
  'orgId',
  'personId',
  'place',
  'startDate',
  'endDate',
  'purpose',
  'highRisk',
  'deleted',
  'createdAt',
  'updatedAt',
]);

export function createItineraryRepository(database) {
  const queryItineraries = (orgId) => database('itineraries').where({ org_id: orgId });

  return {
    async insert(itinerary) {
      await database('itineraries').insert(toRow(itinerary));
    },

    findById(orgId, id) {
      return queryItineraries(orgId).where({ id }).first(COLUMNS);
    },

    lockById(orgId, id) {
      return queryItineraries(orgId).where({ id }).forUpdate().first(COLUMNS);
    },

    /** Lists the itineraries that overlap `from` to `to`, latest endDate first. */
    listByPerson(orgId, personId, { from, to, after, limit }) {
      const query = queryItineraries(orgId).where({ person_id: personId, deleted: false });
      if (from) query.where('end_date', '>=', from);
      if (to) query.where('start_date', '<=', to);
      if (after) {
        query.whereRaw('(end_date < :endDate OR (end_date = :endDate AND id < :id))', after);
      }
      return query.select(COLUMNS).orderBy('end_date', 'desc').orderBy('id', 'desc').limit(limit);
    },

    async update(orgId, id, changes) {
      await queryItineraries(orgId).where({ id }).update(toRow(changes));
    },

    async deleteByPerson(orgId, personId) {
      await queryItineraries(orgId).where({ person_id: personId }).delete();
    },
  };
}
