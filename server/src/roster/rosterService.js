import { assertCanManageGroup } from '../access/access.js';
import { getLocalDate } from '../dates.js';
import { ApiError, assertFound } from '../errors.js';
import { createPage, decodeCursor } from '../http/paging.js';
import {
  countStatuses,
  createRosterEntry,
  FACTS_BY_STATUS,
  getSchedule,
  isMeasurementDay,
} from './rosterRules.js';

const NO_ROSTER_GROUP_ID = 'none';

function createEntries(people, groups, localDate, timezone) {
  const schedulesByGroupId = new Map();
  for (const groupId of new Set(people.map((person) => person.groupId))) {
    const group = groups.find(({ id }) => id === groupId);
    schedulesByGroupId.set(groupId, getSchedule(group, localDate, timezone));
  }
  return people.map((person) => createRosterEntry(person, schedulesByGroupId.get(person.groupId)));
}

export function createRosterService({ repositories, clock }) {
  async function getRoster(caller, groupId) {
    const { orgId, organisation } = caller;
    const localDate = getLocalDate(clock.now(), organisation.timezone);
    const [group, people] = await Promise.all([
      repositories.roster.findGroup(orgId, groupId),
      repositories.roster.listPeople(orgId, localDate, { rosterGroupId: groupId }),
    ]);
    assertFound(group, 'Group', groupId);
    assertCanManageGroup(caller, groupId);

    const schedule = getSchedule(group, localDate, organisation.timezone);
    const entries = people.map((person) => createRosterEntry(person, schedule));
    return {
      groupId,
      groupName: group.name,
      localDate,
      dailyDeadline: group.dailyDeadline,
      measurementWeekdays: group.measurementWeekdays,
      isMeasurementDay: schedule.isRequired,
      deadlineAt: schedule.deadlineAt,
      invitedCount: group.invitedCount,
      counts: countStatuses(entries),
      people: entries,
    };
  }

  async function getOrganisationRoster(caller, query) {
    const { timezone } = caller.organisation;
    const today = getLocalDate(clock.now(), timezone);
    const { date: localDate = today, groupId, measurementStatus, hasFever, limit } = query;
    if (localDate > today) {
      throw new ApiError('invalid_date_range', `date is after ${today}`, { field: 'date' });
    }
    const groups = await repositories.groups.list(caller.orgId);
    if (groupId && groupId !== NO_ROSTER_GROUP_ID) {
      assertFound(
        groups.find(({ id }) => id === groupId),
        'Group',
        groupId,
      );
    }

    const people = await repositories.roster.listPeople(caller.orgId, localDate, {
      rosterGroupId: groupId === NO_ROSTER_GROUP_ID ? null : groupId,
      joinedBy: localDate < today ? localDate : undefined,
      ...FACTS_BY_STATUS[measurementStatus],
      exemptGroupIds: groups
        .filter((group) => !isMeasurementDay(group, localDate))
        .map(({ id }) => id),
      hasFever,
      search: query.search?.trim(),
      after: decodeCursor(query.cursor, ['string', 'id']),
      limit: limit + 1,
    });
    const { items, nextCursor } = createPage(people, limit, ({ name, id }) => [name, id]);
    return { items: createEntries(items, groups, localDate, timezone), nextCursor };
  }

  return { getRoster, getOrganisationRoster };
}
