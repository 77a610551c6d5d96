import { addNames, compareReadings } from './readingRepository.js';
import { filterRows, findRow, updateRows } from './rows.js';

export function createMemoryReportRepository(tables) {
  function addGroupName(report) {
    return { ...report, groupName: findRow(tables.groups, { id: report.groupId })?.name ?? null };
  }

  return {
    async insert(report) {
      tables.reports.push({ ...report });
    },

    async findById(orgId, id) {
      const report = findRow(tables.reports, { orgId, id });
      return report && addGroupName(report);
    },

    async listByRequester(orgId, requestedById, { before = Infinity, limit }) {
      return filterRows(tables.reports, { orgId, requestedById })
        .map((report, sequenceNumber) => ({ ...addGroupName(report), sequenceNumber }))
        .slice(0, before)
        .reverse()
        .slice(0, limit);
    },

    async update(orgId, id, changes) {
      updateRows(tables.reports, { orgId, id }, changes);
    },

    async listReadings(orgId, { from, to, groupId }, { after, limit }) {
      return filterRows(tables.readings, { orgId, deleted: false, ...(groupId && { groupId }) })
        .filter(({ localDate }) => from <= localDate && localDate <= to)
        .filter((reading) => !after || compareReadings(reading, after) > 0)
        .sort(compareReadings)
        .slice(0, limit)
        .map((reading) => ({
          ...addNames(tables, reading),
          email: findRow(tables.people, { id: reading.personId }).email,
          enteredByName: findRow(tables.people, { id: reading.enteredById }).name,
        }));
    },
  };
}
