import { createCredentialChecker } from '../auth/credentialChecker.js';
import { runWithOrganisationLock } from '../organisations/organisationLock.js';
import { createOrganisationService } from '../organisations/organisationService.js';
import { assertNotLastChiefAdmin } from '../people/personRules.js';

/** The row stays, so that the person's readings remain in reports under this name. */
const ERASED_FIELDS = {
  name: 'Deleted person',
  email: null,
  referenceNumber: null,
  role: 'member',
  groupId: null,
  status: 'deactivated',
  reminderTime: null,
};

export function createAccountDeletionService(dependencies) {
  const credentialChecker = createCredentialChecker(dependencies);
  const organisationService = createOrganisationService(dependencies);

  function eraseAccount({ orgId, personId, email }) {
    return runWithOrganisationLock(dependencies, orgId, async (transaction) => {
      await assertNotLastChiefAdmin(transaction, { orgId, id: personId });
      const erasedAt = dependencies.clock.now();
      await transaction.people.update(orgId, personId, { ...ERASED_FIELDS, erasedAt });
      await transaction.accounts.deleteByPerson(personId);
      await transaction.groups.removeAdministrators(orgId, { personId });
      await transaction.invitations.deleteByPerson(orgId, personId);
      await transaction.registrations.deleteByEmail(email);
      await transaction.itineraries.deleteByPerson(orgId, personId);
      await transaction.readings.eraseNotes(orgId, personId);
    });
  }

  return {
    async deleteOwnAccount(caller, attempt) {
      await eraseAccount(await credentialChecker.checkCallerPassword(caller, attempt));
    },

    /**
     * Deletes an account without a session, also a deactivated one. The last chief administrator
     * passes `orgName` to delete the whole organisation instead.
     */
    async deleteAccountByCredentials({ orgName, ...credentials }) {
      const account = await credentialChecker.checkCredentials(credentials);
      try {
        await eraseAccount(account);
        return { isOrganisationDeleted: false };
      } catch (error) {
        if (error.code !== 'last_chief_admin' || !orgName) throw error;
        await organisationService.deleteOrganisation(account, orgName);
        return { isOrganisationDeleted: true };
      }
    },
  };
}
