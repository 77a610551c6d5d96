import { createCredentialChecker } from '../auth/credentialChecker.js';
import { eraseOrganisation } from '../organisations/organisationErasure.js';
import { runWithOrganisationLock } from '../organisations/organisationLock.js';
import { assertNameConfirmed } from '../organisations/organisationRules.js';
import { assertNotLastChiefAdmin, isLastChiefAdmin } from '../people/personRules.js';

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

async function erasePerson(transaction, { orgId, personId, email }, now) {
  await assertNotLastChiefAdmin(transaction, { orgId, id: personId });
  await transaction.people.update(orgId, personId, { ...ERASED_FIELDS, erasedAt: now });
  await transaction.accounts.deleteByPerson(personId);
  await transaction.groups.removeAdministrators(orgId, { personId });
  await transaction.invitations.deleteByPerson(orgId, personId);
  await transaction.registrations.deleteByEmail(email);
  await transaction.itineraries.deleteByPerson(orgId, personId);
  await transaction.readings.eraseNotes(orgId, personId);
}

export function createAccountDeletionService(dependencies) {
  const credentialChecker = createCredentialChecker(dependencies);

  /**
   * Erases `account`. The whole organisation goes with it when it is personal, or when its last
   * chief administrator confirms that with `typedOrgName`.
   */
  function deleteAccount(account, typedOrgName) {
    const { orgId, personId } = account;
    return runWithOrganisationLock(dependencies, orgId, async (transaction, organisation) => {
      const isRequested =
        Boolean(typedOrgName) && (await isLastChiefAdmin(transaction, { orgId, id: personId }));
      if (isRequested) assertNameConfirmed(organisation, typedOrgName);
      const isOrganisationDeleted = isRequested || organisation.isPersonal;
      const now = dependencies.clock.now();
      if (isOrganisationDeleted) {
        await eraseOrganisation(transaction, orgId, now);
      } else {
        await erasePerson(transaction, account, now);
      }
      return { isOrganisationDeleted };
    });
  }

  return {
    async deleteOwnAccount(caller, attempt) {
      await deleteAccount(await credentialChecker.checkCallerPassword(caller, attempt));
    },

    /** Needs no session, so it also serves a deactivated person. */
    async deleteAccountByCredentials({ orgName, ...credentials }) {
      return deleteAccount(await credentialChecker.checkCredentials(credentials), orgName);
    },
  };
}
