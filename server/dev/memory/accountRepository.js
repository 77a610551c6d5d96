import { deleteRows, findRow, insertRows, updateRows } from './rows.js';

export function createMemoryAccountRepository({ accounts, people }) {
  function findAccount(match) {
    const account = findRow(accounts, match);
    if (!account) return undefined;
    const { orgId, status } = findRow(people, { id: account.personId });
    return { ...account, orgId, status };
  }

  return {
    findById: (id) => findAccount({ id }),
    findByEmail: (email) => findAccount({ email }),
    findByPerson: (personId) => findAccount({ personId }),
    findExistingEmails: (emails) => emails.filter((email) => findRow(accounts, { email })),
    lockById: (id) => findRow(accounts, { id }),
    insert: (account) => insertRows(accounts, [account]),
    update: (id, changes) => updateRows(accounts, { id }, changes),
    deleteByPerson: (personId) => deleteRows(accounts, { personId }),
  };
}
