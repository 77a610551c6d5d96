import { deleteRows, filterRows, findRow, updateRows } from './rows.js';
import { insertUniqueRow } from './syncedRows.js';

/** Orders readings, or cursors, from oldest to newest. */
export function compareReadings(left, right) {
  return (
    left.localDate.localeCompare(right.localDate) ||
    left.measuredAt - right.measuredAt ||
    left.sequenceNumber - right.sequenceNumber
  );
}

export function addNames(tables, reading) {
  const person = findRow(tables.people, { id: reading.personId });
  return {
    ...reading,
    personName: person.name,
    referenceNumber: person.referenceNumber,
    groupName: findRow(tables.groups, { id: reading.groupId })?.name ?? null,
  };
}

export function createMemoryReadingRepository(tables) {
  async function findById(orgId, id) {
    const row = findRow(tables.readings, { orgId, id });
    if (!row) return undefined;
    const { sequenceNumber, ...reading } = row;
    return addNames(tables, reading);
  }

  return {
    findById,
    lockById: findById,

    async insertMany(readings) {
      for (const reading of readings) {
        const sequenceNumber = (tables.readings.at(-1)?.sequenceNumber ?? 0) + 1;
        insertUniqueRow(tables.readings, { ...reading, sequenceNumber });
      }
    },

    async update(orgId, id, changes) {
      updateRows(tables.readings, { orgId, id }, changes);
    },

    async reevaluateFever(orgId, localDate, feverThresholdC) {
      for (const { id, valueC } of filterRows(tables.readings, {
        orgId,
        localDate,
        deleted: false,
      })) {
        updateRows(
          tables.readings,
          { id },
          { feverThresholdC, isFever: valueC >= feverThresholdC },
        );
      }
    },

    async eraseNotes(orgId, personId) {
      updateRows(tables.readings, { orgId, personId }, { note: '' });
      updateRows(tables.readingRevisions, { orgId, personId }, { note: '' });
    },

    async deleteByOrganisation(orgId) {
      deleteRows(tables.readings, { orgId });
      deleteRows(tables.readingRevisions, { orgId });
    },
  };
}
