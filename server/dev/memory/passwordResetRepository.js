import { deleteRows, findRow, insertRows, updateRows } from './rows.js';

export function createMemoryPasswordResetRepository({ passwordResets }) {
  return {
    findById: (id) => findRow(passwordResets, { id }),
    findByTokenHash: (tokenHash) => findRow(passwordResets, { tokenHash }),
    insert: (reset) => insertRows(passwordResets, [reset]),
    updateUnused: (id, changes) => updateRows(passwordResets, { id, usedAt: null }, changes),
    deleteByAccount: (accountId) => deleteRows(passwordResets, { accountId }),
    deleteExpired: (before) => deleteRows(passwordResets, (row) => row.expiresAt < before),
  };
}
