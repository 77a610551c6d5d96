import { deleteRows, filterRows, updateRows } from './rows.js';

export function coversDate({ startDate, endDate }, localDate) {
  return startDate <= localDate && localDate <= endDate;
}

export function findAbsence(tables, orgId, personId, localDate) {
  const absence = filterRows(tables.absences, { orgId, personId }).find((row) =>
    coversDate(row, localDate),
  );
  return (
    absence && { startDate: absence.startDate, endDate: absence.endDate, reason: absence.reason }
  );
}

export function createMemoryAbsenceRepository(tables) {
  return {
    async insert(absence) {
      tables.absences.push({ ...absence });
    },

    async findByDate(orgId, personId, localDate) {
      return findAbsence(tables, orgId, personId, localDate);
    },

    async truncateAfter(orgId, personId, lastDate) {
      for (const { id, startDate, endDate } of filterRows(tables.absences, { orgId, personId })) {
        if (startDate > lastDate) deleteRows(tables.absences, { id });
        else if (endDate > lastDate) updateRows(tables.absences, { id }, { endDate: lastDate });
      }
    },
  };
}
