import { coversDate, findAbsence } from './absenceRepository.js';
import { compareReadings } from './readingRepository.js';
import { filterRows, findRow, getRowsAfter } from './rows.js';
import { containsText } from './text.js';

function matchesFilter(person, filter) {
  const { joinedBy, search, exemptGroupIds = [] } = filter;
  const facts = {
    rosterGroupId: person.isOwnGroupAdmin ? null : person.groupId,
    hasReading: person.hasReading,
    hasFever: person.hasFever,
    hasAbsence: person.absence !== null,
    isRequired: !exemptGroupIds.includes(person.groupId),
  };
  return (
    (!person.isChiefAdmin || person.groupId !== null || person.hasReading) &&
    Object.keys(facts).every((key) => filter[key] === undefined || filter[key] === facts[key]) &&
    (!joinedBy || person.joinedDate <= joinedBy) &&
    (!search || containsText(person.name, search) || containsText(person.referenceNumber, search))
  );
}

export function createMemoryRosterRepository(tables) {
  function findReadings(orgId, localDate) {
    return filterRows(tables.readings, { orgId, localDate, deleted: false });
  }

  function listPeopleWithFacts(orgId, localDate) {
    const readings = findReadings(orgId, localDate);
    return filterRows(tables.people, { orgId }).map((person) => {
      const { id: personId, groupId } = person;
      const itineraries = filterRows(tables.itineraries, {
        personId,
        highRisk: true,
        deleted: false,
      });
      return {
        ...person,
        isChiefAdmin: person.role === 'chiefAdmin',
        isOwnGroupAdmin: Boolean(findRow(tables.groupAdmins, { groupId, personId })),
        hasReading: Boolean(findRow(readings, { personId })),
        hasFever: Boolean(findRow(readings, { personId, isFever: true })),
        absence: findAbsence(tables, orgId, personId, localDate) ?? null,
        hasHighRiskItinerary: itineraries.some((itinerary) => coversDate(itinerary, localDate)),
      };
    });
  }

  return {
    async listPeople(orgId, localDate, filter) {
      const people = listPeopleWithFacts(orgId, localDate).filter(
        (person) => person.status === 'active' && matchesFilter(person, filter),
      );
      return getRowsAfter(people, ({ name, id }) => [name, id], filter);
    },

    async listReadings(orgId, localDate, personIds) {
      return findReadings(orgId, localDate)
        .filter(({ personId }) => personIds.includes(personId))
        .sort((left, right) => compareReadings(right, left))
        .map(
          ({
            id,
            personId,
            valueC,
            method,
            measuredAt,
            symptoms,
            isFever,
            isProxy,
            enteredById,
          }) => ({
            id,
            personId,
            valueC,
            method,
            measuredAt,
            symptoms,
            isFever,
            isProxy,
            enteredById,
            enteredByName: findRow(tables.people, { id: enteredById }).name,
          }),
        );
    },

    async countInvited(orgId, groupId) {
      return filterRows(tables.people, { orgId, groupId, status: 'invited' }).length;
    },

    async listCohorts(orgId, localDate) {
      return listPeopleWithFacts(orgId, localDate)
        .filter(({ status }) => status !== 'deactivated')
        .map((person) => ({
          ...person,
          absenceReason: person.absence?.reason ?? null,
          personCount: 1,
        }));
    },
  };
}
