import { aliasColumns, toRow } from '../database/rows.js';

const TABLE_NAME = 'registration_requests';
const REGISTRATION_COLUMNS = aliasColumns(TABLE_NAME, [
  'id',
  'orgName',
  'orgType',
  'isPersonal',
  'timezone',
  'applicantName',
  'email',
  'passwordHash',
  'status',
  'expiresAt',
]);

export function createRegistrationRepository(database) {
  const selectRequests = (match) => database(TABLE_NAME).where(match);

  return {
    findById: (id) => selectRequests({ id }).first(REGISTRATION_COLUMNS),

    lockByTokenHash(tokenHash) {
      return selectRequests({ token_hash: tokenHash }).forUpdate().first(REGISTRATION_COLUMNS);
    },

    insert: (registration) => database(TABLE_NAME).insert(toRow(registration)),
    /** Returns 1, or 0 when the request has been verified or deleted. */
    updatePending: (id, changes) =>
      selectRequests({ id, status: 'pending' }).update(toRow(changes)),
    deleteByEmail: (email) => selectRequests({ email }).delete(),
    /** Deletes the requests of everyone who has an account in the organisation. */
    deleteByOrganisation(orgId) {
      const emails = database('accounts')
        .join('people', 'people.id', 'accounts.person_id')
        .where('people.org_id', orgId)
        .select('accounts.email');
      return database(TABLE_NAME).whereIn('email', emails).delete();
    },

    deleteExpired: (before) => database(TABLE_NAME).where('expires_at', '<', before).delete(),
  };
}
