import { filterRows, findRow, updateRows } from './rows.js';

export function createMemoryReminderRepository(tables) {
  return {
    async findLastRemindedAt(orgId, personId) {
      return findRow(tables.people, { orgId, id: personId })?.lastRemindedAt ?? null;
    },

    async lockRemindable(orgId, personIds, cutoff) {
      return filterRows(tables.people, { orgId })
        .filter(({ id, lastRemindedAt }) => personIds.includes(id) && !(lastRemindedAt > cutoff))
        .map(({ id }) => id);
    },

    async markReminded(orgId, personIds, lastRemindedAt) {
      for (const id of personIds) updateRows(tables.people, { orgId, id }, { lastRemindedAt });
    },
  };
}
