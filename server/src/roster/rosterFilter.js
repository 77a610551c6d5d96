import { whereContains } from '../database/textSearch.js';

export const IS_OWN_GROUP_ADMIN = `exists (select 1 from group_admins
  where group_admins.group_id = people.group_id and group_admins.person_id = people.id)`;
const HAS_READING = `exists (select 1 from readings force index (readings_by_person)
  where person_id = people.id and local_date = :localDate and deleted = false)`;
// Few people have a fever or an absence, so these two start from the organisation's rows of the day.
const HAS_FEVER = `people.id in (select person_id from readings force index (readings_by_fever)
  where readings.org_id = :orgId and is_fever = true and local_date = :localDate
    and deleted = false)`;
const HAS_ABSENCE = `people.id in (select person_id from absences
  where absences.org_id = :orgId and start_date <= :localDate and end_date >= :localDate)`;

/** Requires the SQL `condition` to equal `expected`, unless `expected` is undefined. */
function whereCondition(query, condition, expected, bindings) {
  if (expected !== undefined) query.whereRaw(expected ? condition : `not (${condition})`, bindings);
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

/** Narrows a query on `people` to `filter`. `bindings` holds `orgId` and `localDate`. */
export function applyRosterFilter(query, filter, bindings) {
  const { personId, rosterGroupId, joinedBy, isRequired, search, after, limit } = filter;
  if (personId) query.where('people.id', personId);
  if (rosterGroupId !== undefined) whereRosterGroup(query, rosterGroupId);
  if (!rosterGroupId) {
    query.whereRaw(
      `(role <> 'chiefAdmin' or people.group_id is not null or ${HAS_READING})`,
      bindings,
    );
  }
  if (joinedBy) query.where('joined_date', '<=', joinedBy);
  whereCondition(query, HAS_READING, filter.hasReading, bindings);
  whereCondition(query, HAS_FEVER, filter.hasFever, bindings);
  whereCondition(query, HAS_ABSENCE, filter.hasAbsence, bindings);
  if (isRequired !== undefined) whereRequired(query, isRequired, filter.exemptGroupIds);
  if (search) whereContains(query, ['people.name', 'people.reference_number'], search);
  if (after) {
    const [name, id] = after;
    query.whereRaw('(name > :name or (name = :name and people.id > :id))', { name, id });
  }
  if (limit) query.orderBy(['name', 'people.id']).limit(limit);
}
