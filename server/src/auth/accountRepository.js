import { aliasColumns, toRow } from '../database/rows.js';

const ACCOUNT_COLUMNS = aliasColumns('accounts', ['id', 'personId', 'email', 'passwordHash']);

export function createAccountRepository(database) {
  function findAccount(match) {
    return database('accounts')
      .join('people', 'people.id', 'accounts.person_id')
      .where(match)
      .first({ ...ACCOUNT_COLUMNS, ...aliasColumns('people', ['orgId', 'status']) });
  }

  return {
    findById: (id) => findAccount({ 'accounts.id': id }),
    findByEmail: (email) => findAccount({ 'accounts.email': email }),
    findByPerson: (personId) => findAccount({ 'accounts.person_id': personId }),
    findExistingEmails: (emails) => database('accounts').whereIn('email', emails).pluck('email'),
    lockById: (id) => database('accounts').where({ id }).forUpdate().first(ACCOUNT_COLUMNS),
    insert: (account) => database('accounts').insert(toRow(account)),
    update: (id, changes) => database('accounts').where({ id }).update(toRow(changes)),
    /** Also deletes the account's sessions and password resets. */
    deleteByPerson: (personId) => database('accounts').where({ person_id: personId }).delete(),
  };
}
