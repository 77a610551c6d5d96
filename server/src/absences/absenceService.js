import { randomUUID } from 'node:crypto';
import { assertCanManagePerson } from '../access/access.js';
import { assertDateRange } from '../dateRange.js';
import { addDays, getLocalDate } from '../dates.js';
import { ApiError, assertFound } from '../errors.js';

const MAX_ABSENCE_DAY_COUNT = 90;
const MAX_START_AGE_DAYS = 366;

/** An absence starts today, or earlier when the request was queued offline. */
function assertStartDate(startDate, today) {
  const earliestDate = addDays(today, -MAX_START_AGE_DAYS);
  if (startDate < earliestDate || startDate > today) {
    const message = `startDate must be between ${earliestDate} and ${today}`;
    throw new ApiError('invalid_date_range', message, { field: 'startDate' });
  }
}

export function createAbsenceService({ repositories, runInTransaction, clock }) {
  async function getManagedPerson(caller, personId) {
    const person = await repositories.people.findById(caller.orgId, personId);
    assertCanManagePerson(caller, assertFound(person, 'Person', personId));
    return person;
  }

  async function setAbsence(caller, personId, { startDate, endDate, reason }) {
    const { orgId, organisation } = caller;
    const person = await getManagedPerson(caller, personId);
    if (person.status !== 'active') {
      throw new ApiError('person_not_active', `Person ${personId} is ${person.status}`);
    }
    assertStartDate(startDate, getLocalDate(clock.now(), organisation.timezone));
    assertDateRange({
      from: startDate,
      to: endDate,
      maxDayCount: MAX_ABSENCE_DAY_COUNT,
      field: 'endDate',
    });

    const absence = { startDate, endDate, reason };
    await runInTransaction(async (transaction) => {
      await transaction.absences.truncateAfter(orgId, personId, addDays(startDate, -1));
      await transaction.absences.insert({ id: randomUUID(), orgId, personId, ...absence });
    });
    return absence;
  }

  async function endAbsence(caller, personId) {
    await getManagedPerson(caller, personId);
    const yesterday = addDays(getLocalDate(clock.now(), caller.organisation.timezone), -1);
    await runInTransaction((transaction) =>
      transaction.absences.truncateAfter(caller.orgId, personId, yesterday),
    );
  }

  return { setAbsence, endAbsence };
}
