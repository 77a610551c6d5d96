import { applyRosterFilter, IS_OWN_GROUP_ADMIN } from './rosterFilter.js';

// One row per reading of the day, or one row for a person without a reading.
const DETAILS_QUERY = `
  select p.*, a.start_date, a.end_date, a.reason, r.id as reading_id, r.value_c, r.method,
    r.measured_at, r.symptoms, r.is_fever, r.is_proxy, r.entered_by_id, e.name as entered_by_name,
    exists (select 1 from itineraries i
      where i.person_id = p.id and i.high_risk = true and i.deleted = false
        and i.start_date <= :localDate and i.end_date >= :localDate) as has_high_risk_itinerary
  from :people p
  left join absences a
    on a.person_id = p.id and a.start_date <= :localDate and a.end_date >= :localDate
  left join readings r force index (readings_by_person)
    on r.person_id = p.id and r.local_date = :localDate and r.deleted = false
  left join people e on e.id = r.entered_by_id
  order by p.name, p.id, r.measured_at desc, r.sequence_number desc`;

const GROUP_QUERY = `
  select name, daily_deadline as dailyDeadline, measurement_weekdays as measurementWeekdays,
    (select count(*) from people
      where org_id = :orgId and group_id = :groupId and status = 'invited') as invitedCount
  from person_groups
  where org_id = :orgId and id = :groupId and deleted_at is null`;

function toPerson(row) {
  return {
    id: row.id,
    name: row.name,
    email: row.email,
    referenceNumber: row.reference_number,
    groupId: row.group_id,
    lastRemindedAt: row.last_reminded_at,
    absence: row.reason && { startDate: row.start_date, endDate: row.end_date, reason: row.reason },
    hasHighRiskItinerary: Boolean(row.has_high_risk_itinerary),
    readings: [],
  };
}

function toReading(row) {
  return {
    id: row.reading_id,
    valueC: row.value_c,
    method: row.method,
    measuredAt: row.measured_at,
    symptoms: JSON.parse(row.symptoms),
    isFever: row.is_fever,
    isProxy: row.is_proxy,
    enteredById: row.entered_by_id,
    enteredByName: row.entered_by_name,
  };
}

export function createRosterRepository(database) {
  return {
    /**
     * Lists the people who are counted on `localDate` by name, each with the day's `readings`,
     * newest first. `filter.rosterGroupId` selects one roster, or the people on no roster when null.
     */
    async listPeople(orgId, localDate, filter) {
      const peopleQuery = database('people')
        .where({ org_id: orgId, status: 'active' })
        .modify(applyRosterFilter, filter, { orgId, localDate })
        .select('id', 'name', 'email', 'reference_number', 'group_id', 'last_reminded_at');
      const [rows] = await database.raw(DETAILS_QUERY, { people: peopleQuery, localDate });
      const people = [];
      for (const row of rows) {
        if (people.at(-1)?.id !== row.id) people.push(toPerson(row));
        if (row.reading_id) people.at(-1).readings.push(toReading(row));
      }
      return people;
    },

    /** Returns the group's name and schedule, and the number of its invited people. */
    async findGroup(orgId, groupId) {
      const [[group]] = await database.raw(GROUP_QUERY, { orgId, groupId });
      return group && { ...group, measurementWeekdays: JSON.parse(group.measurementWeekdays) };
    },

    /** Groups the active and invited people by every fact that decides how they are counted. */
    async listCohorts(orgId, localDate) {
      const measuredPeople = database
        .fromRaw('readings force index (readings_by_org)')
        .where({ org_id: orgId, deleted: false, local_date: localDate })
        .groupBy('person_id')
        .select('person_id')
        .max({ has_fever: 'is_fever' });
      const absentPeople = database('absences')
        .where('org_id', orgId)
        .whereRaw('start_date <= :localDate and end_date >= :localDate', { localDate })
        .distinct('person_id', 'reason');
      const facts = {
        status: 'status',
        groupId: 'people.group_id',
        isChiefAdmin: database.raw("role = 'chiefAdmin'"),
        isOwnGroupAdmin: database.raw(`role <> 'member' and ${IS_OWN_GROUP_ADMIN}`),
        hasReading: database.raw('measured.person_id is not null'),
        hasFever: 'measured.has_fever',
        absenceReason: 'absent.reason',
      };
      const rows = await database
        .fromRaw('people force index (people_by_group)')
        .leftJoin(measuredPeople.as('measured'), 'measured.person_id', 'people.id')
        .leftJoin(absentPeople.as('absent'), 'absent.person_id', 'people.id')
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
