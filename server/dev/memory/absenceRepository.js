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

    async lockFrom(orgId, personId, localDate) {
      return filterRows(tables.absences, { orgId, personId })
        .filter(({ endDate }) => endDate >= localDate)
        .sort((left, right) => left.endDate.localeCompare(right.endDate));
    },

    update: (orgId, id, changes) => updateRows(tables.absences, { orgId, id }, changes),
    deleteById: (orgId, id) => deleteRows(tables.absences, { orgId, id }),
  };
}
