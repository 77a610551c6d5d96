import { assertNoAccount, createAccount } from '../auth/accountCreation.js';
import { hashPassword } from '../auth/passwords.js';
import { createTokenIssuer } from '../auth/tokenIssuer.js';
import { createTokenExpiredError, hashToken } from '../auth/tokens.js';
import { runWithOrganisationLock } from '../organisations/organisationLock.js';
import { changePerson } from '../people/personWrites.js';

/** What an invited person does with their link. */
export function createAcceptanceService(dependencies) {
  const { repositories, runInTransaction, clock } = dependencies;
  const tokenIssuer = createTokenIssuer(dependencies);

  async function getOpenInvitation(source, token) {
    const invitation = await source.invitations.findByTokenHash(hashToken(token));
    if (invitation?.status !== 'sent' || invitation.expiresAt <= clock.now()) {
      throw createTokenExpiredError();
    }
    return invitation;
  }

  /** Uses up the invitation, activates its person and returns their new account. */
  async function acceptInvitation({ token, name, password }) {
    const { orgId } = await getOpenInvitation(repositories, token);
    const passwordHash = await hashPassword(password);
    return runWithOrganisationLock(dependencies, orgId, async (transaction, organisation) => {
      const now = clock.now();
      // Read again under the lock: a concurrent request may have accepted or revoked it.
      const { id, personId, email } = await getOpenInvitation(transaction, token);
      await assertNoAccount(transaction, email);
      await transaction.invitations.updateOpen(id, { status: 'accepted' });
      const person = await transaction.people.findById(orgId, personId);
      await changePerson(transaction, person, { name, status: 'active' }, { organisation, now });
      return createAccount(transaction, { personId, email, passwordHash }, now);
    });
  }

  return {
    acceptInvitation,

    async acceptInvitationAndSignIn(input) {
      const account = await acceptInvitation(input);
      return runInTransaction((transaction) => tokenIssuer.startSession(transaction, account));
    },

    async previewInvitation(token) {
      const { orgId, personId, email } = await getOpenInvitation(repositories, token);
      const organisation = await repositories.organisations.findById(orgId);
      const person = await repositories.people.findById(orgId, personId);
      if (!person) throw createTokenExpiredError();
      const { name, role, groupName } = person;
      return { orgName: organisation.name, groupName, role, name, email };
    },
  };
}
