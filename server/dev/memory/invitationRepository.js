import { deleteRows, findRow, insertRows, updateRows } from './rows.js';

export function createMemoryInvitationRepository({ invitations }) {
  return {
    findById: (id) => findRow(invitations, { id }),
    findByTokenHash: (tokenHash) => findRow(invitations, { tokenHash }),
    insertMany: (records) => insertRows(invitations, records),
    updateOpen: (id, changes) => updateRows(invitations, { id, status: 'sent' }, changes),

    revokeByPeople(orgId, personIds) {
      const isMatch = (row) =>
        row.orgId === orgId && row.status === 'sent' && personIds.includes(row.personId);
      updateRows(invitations, isMatch, { status: 'revoked' });
    },

    deleteByPerson: (orgId, personId) => deleteRows(invitations, { orgId, personId }),

    deleteExpired(before) {
      deleteRows(invitations, (row) => row.expiresAt < before && row.status !== 'sent');
      updateRows(invitations, (row) => row.expiresAt < before, { tokenHash: null });
    },
  };
}
