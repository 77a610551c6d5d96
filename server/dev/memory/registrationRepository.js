import { deleteRows, findRow, insertRows, updateRows } from './rows.js';

export function createMemoryRegistrationRepository({ accounts, people, registrations }) {
  return {
    findById: (id) => findRow(registrations, { id }),
    lockByTokenHash: (tokenHash) => findRow(registrations, { tokenHash }),
    insert: (registration) => insertRows(registrations, [registration]),
    updatePending: (id, changes) => updateRows(registrations, { id, status: 'pending' }, changes),
    deleteByEmail: (email) => deleteRows(registrations, { email }),
    deleteByOrganisation(orgId) {
      const hasAccount = ({ email }) =>
        findRow(people, { orgId, id: findRow(accounts, { email })?.personId });
      deleteRows(registrations, hasAccount);
    },
    deleteExpired: (before) => deleteRows(registrations, (row) => row.expiresAt < before),
  };
}
