import { getLocalDate } from '../dates.js';
import {
  countStatuses,
  getDeadlineAt,
  getMeasurementStatus,
  isMeasurementDay,
} from './rosterRules.js';

const NO_ROSTER_NAME = 'Administrators & others';

function countPeople(cohorts) {
  return cohorts.reduce((total, { personCount }) => total + personCount, 0);
}

function isCounted({ status, isChiefAdmin, groupId, hasReading }) {
  return status === 'active' && (hasReading || !isChiefAdmin || groupId !== null);
}

function classifyCohort(cohort, group, localDate) {
  const isRequired = isMeasurementDay(group, localDate);
  const measurementStatus = getMeasurementStatus({
    hasReading: cohort.hasReading,
    hasAbsence: cohort.absenceReason !== null,
    isRequired,
  });
  return { ...cohort, isRequired, measurementStatus };
}

function createRows(groups, cohorts, localDate, timezone) {
  const cohortsByRosterId = new Map([[null, []], ...groups.map(({ id }) => [id, []])]);
  for (const cohort of cohorts) {
    const hasRoster = !cohort.isOwnGroupAdmin && cohortsByRosterId.has(cohort.groupId);
    cohortsByRosterId.get(hasRoster ? cohort.groupId : null).push(cohort);
  }

  const rows = groups.map((group) => ({
    groupId: group.id,
    name: group.name,
    deadlineAt: getDeadlineAt(group, localDate, timezone),
    isMeasurementDay: isMeasurementDay(group, localDate),
    counts: countStatuses(cohortsByRosterId.get(group.id)),
  }));
  const otherCohorts = cohortsByRosterId.get(null);
  if (otherCohorts.length > 0) {
    rows.push({
      groupId: null,
      name: NO_ROSTER_NAME,
      deadlineAt: null,
      isMeasurementDay: otherCohorts.some(({ isRequired }) => isRequired),
      counts: countStatuses(otherCohorts),
    });
  }
  return rows;
}

export function createDailySummaryService({ repositories, clock }) {
  async function getDailySummary({ orgId, organisation: { timezone } }) {
    const localDate = getLocalDate(clock.now(), timezone);
    const [groups, allCohorts] = await Promise.all([
      repositories.groups.list(orgId),
      repositories.roster.listCohorts(orgId, localDate),
    ]);
    const groupsById = new Map(groups.map((group) => [group.id, group]));
    const cohorts = allCohorts
      .filter(isCounted)
      .map((cohort) => classifyCohort(cohort, groupsById.get(cohort.groupId), localDate));

    return {
      localDate,
      counts: countStatuses(cohorts),
      absentSickCount: countPeople(
        cohorts.filter(({ hasReading, absenceReason }) => !hasReading && absenceReason === 'sick'),
      ),
      invitedCount: countPeople(allCohorts.filter(({ status }) => status === 'invited')),
      personCount: countPeople(allCohorts),
      groups: createRows(groups, cohorts, localDate, timezone),
    };
  }

  return { getDailySummary };
}
