import { filterRows, findRow } from './rows.js';

export function createMemoryFeverAlertRepository(tables) {
  return {
    async listUnreported(orgId, groupId, localDate) {
      const match = { orgId, localDate, isFever: true, deleted: false };
      return filterRows(tables.readings, match).filter(
        ({ personId }) =>
          findRow(tables.people, { id: personId, groupId }) &&
          !findRow(tables.feverAlerts, { personId, localDate }),
      );
    },

    async markReported(orgId, personIds, localDate) {
      tables.feverAlerts.push(...personIds.map((personId) => ({ orgId, personId, localDate })));
    },

    async listRecipientIds(orgId, groupId) {
      return filterRows(tables.people, { orgId, status: 'active', feverAlertsEnabled: true })
        .filter(({ id }) => findRow(tables.accounts, { personId: id }))
        .filter(
          ({ id, role }) =>
            role === 'chiefAdmin' || findRow(tables.groupAdmins, { groupId, personId: id }),
        )
        .map(({ id }) => id);
    },
  };
}
