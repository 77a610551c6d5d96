import { deleteRows, findRow, insertRows, updateRows } from './rows.js';

export function createMemoryRegistrationRepository({ registrations }) {
  return {
    findById: (id) => findRow(registrations, { id }),
    lockByTokenHash: (tokenHash) => findRow(registrations, { tokenHash }),
    insert: (registration) => insertRows(registrations, [registration]),
    updatePending: (id, changes) => updateRows(registrations, { id, status: 'pending' }, changes),
    deleteByEmail: (email) => deleteRows(registrations, { email }),
    deleteExpired: (before) => deleteRows(registrations, (row) => row.expiresAt < before),
  };
}
