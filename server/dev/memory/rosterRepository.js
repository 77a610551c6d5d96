import { coversDate, findAbsence } from './absenceRepository.js';
import { compareReadings } from './readingRepository.js';
import { filterRows, findRow, getRowsAfter } from './rows.js';
import { containsText } from './text.js';

function matchesFilter(person, filter) {
  const { joinedBy, search, exemptGroupIds = [] } = filter;
  const facts = {
    personId: person.id,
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
  function toRosterReading(reading) {
    const { id, valueC, method, measuredAt, symptoms, isFever, isProxy, enteredById } = reading;
    const enteredByName = findRow(tables.people, { id: enteredById }).name;
    return {
      id,
      valueC,
      method,
      measuredAt,
      symptoms,
      isFever,
      isProxy,
      enteredById,
      enteredByName,
    };
  }

  function listPeopleWithFacts(orgId, localDate) {
    const readings = filterRows(tables.readings, { orgId, localDate, deleted: false })
      .sort(compareReadings)
      .reverse();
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
        readings: filterRows(readings, { personId }).map(toRosterReading),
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

    async findGroup(orgId, groupId) {
      const group = findRow(tables.groups, { orgId, id: groupId, deletedAt: null });
      const invitedCount = filterRows(tables.people, { groupId, status: 'invited' }).length;
      return group && { ...group, invitedCount };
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
