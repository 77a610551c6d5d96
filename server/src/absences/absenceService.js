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

/** Removes `localDate` and all later days from `absences`. */
async function endBefore(transaction, orgId, absences, localDate) {
  for (const { id, startDate } of absences) {
    if (startDate < localDate) {
      await transaction.absences.update(orgId, id, { endDate: addDays(localDate, -1) });
    } else {
      await transaction.absences.deleteById(orgId, id);
    }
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

    return runInTransaction(async (transaction) => {
      const absences = await transaction.absences.lockFrom(orgId, personId, startDate);
      await endBefore(
        transaction,
        orgId,
        absences.filter((absence) => absence.startDate <= startDate),
        startDate,
      );

      // An absence that starts later was set after this request was queued, so it takes precedence.
      const laterAbsence = absences.find(
        (absence) => absence.startDate > startDate && absence.startDate <= endDate,
      );
      const fields = {
        startDate,
        endDate: laterAbsence ? addDays(laterAbsence.startDate, -1) : endDate,
        reason,
      };
      await transaction.absences.insert({ id: randomUUID(), orgId, personId, ...fields });
      return fields;
    });
  }

  async function endAbsence(caller, personId) {
    await getManagedPerson(caller, personId);
    const today = getLocalDate(clock.now(), caller.organisation.timezone);
    await runInTransaction(async (transaction) => {
      const absences = await transaction.absences.lockFrom(caller.orgId, personId, today);
      await endBefore(transaction, caller.orgId, absences, today);
    });
  }

  return { setAbsence, endAbsence };
}
