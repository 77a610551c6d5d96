import { whereContains } from '../database/textSearch.js';
import { orderByTime, parseReadingRow } from '../readings/readingRows.js';

const IS_OWN_GROUP_ADMIN = `exists (select 1 from group_admins
  where group_admins.group_id = people.group_id and group_admins.person_id = people.id)`;
const DAY_READINGS = `select 1 from readings force index (readings_by_person)
  where person_id = people.id and local_date = :localDate and deleted = false`;
const HAS_READING = `exists (${DAY_READINGS})`;
const HAS_FEVER = `exists (${DAY_READINGS} and is_fever = true)`;
const HAS_HIGH_RISK_ITINERARY = `exists (select 1 from itineraries
  where itineraries.person_id = people.id and high_risk = true and deleted = false
    and itineraries.start_date <= :localDate and itineraries.end_date >= :localDate)`;

function joinAbsence(query, localDate) {
  query.joinRaw(
    `left join absences on absences.person_id = people.id
      and absences.start_date <= :localDate and absences.end_date >= :localDate`,
    { localDate },
  );
}

/** Requires the SQL `condition` to equal `expected`, unless `expected` is undefined. */
function whereCondition(query, condition, expected, bindings = {}) {
  if (expected !== undefined) query.whereRaw(expected ? condition : `not ${condition}`, bindings);
}

function whereRosterGroup(query, rosterGroupId) {
  if (rosterGroupId === null) {
    query.whereRaw(`(people.group_id is null or ${IS_OWN_GROUP_ADMIN})`);
  } else {
    query.where('people.group_id', rosterGroupId).whereRaw(`not ${IS_OWN_GROUP_ADMIN}`);
  }
}

function whereRequired(query, isRequired, exemptGroupIds) {
  if (isRequired) {
    query.where((condition) =>
      condition.whereNull('people.group_id').orWhereNotIn('people.group_id', exemptGroupIds),
    );
  } else {
    query.whereIn('people.group_id', exemptGroupIds);
  }
}

function applyFilter(query, localDate, filter) {
  const { rosterGroupId, joinedBy, isRequired, search, after, limit } = filter;
  if (rosterGroupId !== undefined) whereRosterGroup(query, rosterGroupId);
  if (!rosterGroupId) {
    query.whereRaw(`(role <> 'chiefAdmin' or people.group_id is not null or ${HAS_READING})`, {
      localDate,
    });
  }
  if (joinedBy) query.where('joined_date', '<=', joinedBy);
  whereCondition(query, HAS_READING, filter.hasReading, { localDate });
  whereCondition(query, HAS_FEVER, filter.hasFever, { localDate });
  whereCondition(query, '(absences.id is not null)', filter.hasAbsence);
  if (isRequired !== undefined) whereRequired(query, isRequired, filter.exemptGroupIds);
  if (search) whereContains(query, ['people.name', 'people.reference_number'], search);
  if (after) {
    const [name, id] = after;
    query.whereRaw('(name > :name or (name = :name and people.id > :id))', { name, id });
  }
  if (limit) query.limit(limit);
}

function parsePersonRow({ startDate, endDate, reason, hasHighRiskItinerary, ...person }) {
  return {
    ...person,
    absence: reason && { startDate, endDate, reason },
    hasHighRiskItinerary: Boolean(hasHighRiskItinerary),
  };
}

export function createRosterRepository(database) {
  return {
    /**
     * Lists the people who are counted on `localDate`, by name. `filter.rosterGroupId` selects one
     * roster, or the people on no roster when null.
     */
    async listPeople(orgId, localDate, filter) {
      const rows = await database('people')
        .modify(joinAbsence, localDate)
        .where({ 'people.org_id': orgId, status: 'active' })
        .modify(applyFilter, localDate, filter)
        .orderBy(['name', 'people.id'])
        .select('people.id', 'name', 'email', 'reason', {
          referenceNumber: 'reference_number',
          groupId: 'people.group_id',
          lastRemindedAt: 'last_reminded_at',
          startDate: 'absences.start_date',
          endDate: 'absences.end_date',
          hasHighRiskItinerary: database.raw(HAS_HIGH_RISK_ITINERARY, { localDate }),
        });
      return rows.map(parsePersonRow);
    },

    /** Lists the non-deleted readings of `personIds` on `localDate`, newest first. */
    async listReadings(orgId, localDate, personIds) {
      const rows = await database
        .fromRaw('readings force index (readings_by_person)')
        .leftJoin('people', 'people.id', 'entered_by_id')
        .where({ 'readings.org_id': orgId, local_date: localDate, deleted: false })
        .whereIn('person_id', personIds)
        .modify(orderByTime, 'desc')
        .select('readings.id', 'method', 'symptoms', {
          personId: 'person_id',
          valueC: 'value_c',
          measuredAt: 'measured_at',
          isFever: 'is_fever',
          isProxy: 'is_proxy',
          enteredById: 'entered_by_id',
          enteredByName: 'people.name',
        });
      return rows.map(parseReadingRow);
    },

    async countInvited(orgId, groupId) {
      const [{ count }] = await database('people')
        .where({ org_id: orgId, group_id: groupId, status: 'invited' })
        .count({ count: '*' });
      return count;
    },

    /** Groups the active and invited people by every fact that decides how they are counted. */
    async listCohorts(orgId, localDate) {
      const measuredPeople = database
        .fromRaw('readings force index (readings_by_org)')
        .where({ org_id: orgId, deleted: false, local_date: localDate })
        .groupBy('person_id')
        .select('person_id')
        .max({ has_fever: 'is_fever' });
      const facts = {
        status: 'status',
        groupId: 'people.group_id',
        isChiefAdmin: database.raw("role = 'chiefAdmin'"),
        isOwnGroupAdmin: database.raw(IS_OWN_GROUP_ADMIN),
        hasReading: database.raw('measured.person_id is not null'),
        hasFever: 'measured.has_fever',
        absenceReason: 'absences.reason',
      };
      const rows = await database('people')
        .leftJoin(measuredPeople.as('measured'), 'measured.person_id', 'people.id')
        .modify(joinAbsence, localDate)
        .where('people.org_id', orgId)
        .whereNot('status', 'deactivated')
        .groupBy(Object.keys(facts))
        .select(facts)
        .count({ personCount: '*' });
      return rows.map((row) => ({
        ...row,
        isChiefAdmin: Boolean(row.isChiefAdmin),
        isOwnGroupAdmin: Boolean(row.isOwnGroupAdmin),
        hasReading: Boolean(row.hasReading),
        hasFever: Boolean(row.hasFever),
      }));
    },
  };
}
