import { addNames, compareReadings } from './readingRepository.js';
import { filterRows } from './rows.js';
import { containsText } from './text.js';

function matchesPerson(person, { personId, search, scope }) {
  return (
    (!personId || person.id === personId) &&
    (!search ||
      containsText(person.name, search) ||
      containsText(person.referenceNumber, search)) &&
    (!scope || person.id === scope.personId || scope.groupIds.includes(person.groupId))
  );
}

function matchesReading(reading, filter) {
  return (
    ['groupId', 'isFever', 'isProxy', 'deleted'].every(
      (key) => filter[key] === undefined || reading[key] === filter[key],
    ) &&
    (!filter.from || reading.localDate >= filter.from) &&
    (!filter.to || reading.localDate <= filter.to)
  );
}

export function createMemoryReadingSearchRepository(tables) {
  function findReadings(orgId, filter) {
    const people = filterRows(tables.people, { orgId }).filter((row) => matchesPerson(row, filter));
    const personIds = new Set(people.map(({ id }) => id));
    return tables.readings
      .filter((reading) => personIds.has(reading.personId) && matchesReading(reading, filter))
      .sort((left, right) => compareReadings(right, left));
  }

  return {
    async list(orgId, filter, { after, limit }) {
      return findReadings(orgId, filter)
        .filter((reading) => !after || compareReadings(reading, after) < 0)
        .slice(0, limit)
        .map((reading) => addNames(tables, reading));
    },

    async countByDate(orgId, filter) {
      const readings = findReadings(orgId, filter);
      return [...new Set(readings.map(({ localDate }) => localDate))].map((localDate) => {
        const fevers = filterRows(readings, { localDate, isFever: true });
        return {
          localDate,
          readingCount: filterRows(readings, { localDate }).length,
          feverPersonCount: new Set(fevers.map(({ personId }) => personId)).size,
        };
      });
    },
  };
}
