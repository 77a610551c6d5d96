import { assertNoAccount, createAccountExistsError } from '../auth/accountCreation.js';
import { normaliseEmail } from '../auth/emails.js';
import { ApiError, assertFound } from '../errors.js';
import { assertBelowRateLimit, consumeRateLimit, recordRateLimitEvent } from '../http/rateLimit.js';
import { runWithOrganisationLock } from '../organisations/organisationLock.js';
import { addPerson, changePerson, getEditablePerson } from '../people/personWrites.js';
import { BULK_INVITATIONS_PER_ORG, INVITATIONS_PER_EMAIL } from '../rateLimits.js';
import { invitePeople } from './invitePeople.js';

const isAwaitingAcceptance = (person) => person.status === 'invited' || person.invitation !== null;

/** The email alone identifies nobody, because siblings and their parent can share one. */
function findPersonByName(people, name) {
  const lowerCaseName = name.trim().toLowerCase();
  return people.find(
    (person) => person.status !== 'deactivated' && person.name.toLowerCase() === lowerCaseName,
  );
}

/** Returns the existing person whom the request invites, or undefined for a new one. */
async function findInvitee(transaction, orgId, { personId, email, name }) {
  const peopleWithEmail = await transaction.people.listByEmail(orgId, email);
  const invitee = personId
    ? await getEditablePerson(transaction, orgId, personId)
    : findPersonByName(peopleWithEmail, name);
  if (invitee?.hasSignIn) throw createAccountExistsError();
  if (invitee?.status === 'deactivated') {
    throw new ApiError('person_not_active', `Person ${invitee.id} is deactivated`);
  }
  if (peopleWithEmail.some((person) => person.id !== invitee?.id && isAwaitingAcceptance(person))) {
    throw new ApiError('email_taken', 'Another person is invited at this email', {
      field: 'email',
    });
  }
  return invitee;
}

/** Keeps one person per address at most: its only holder, or the one already invited there. */
function selectUnambiguousPeople(people) {
  const holdersByEmail = new Map(people.map(({ email }) => [email, []]));
  people.forEach((person) => holdersByEmail.get(person.email).push(person));
  return [...holdersByEmail.values()]
    .map((holders) => (holders.length === 1 ? holders : holders.filter(isAwaitingAcceptance)))
    .filter((candidates) => candidates.length === 1)
    .flat();
}

/** What a chief administrator does with invitations. */
export function createInvitationService(dependencies) {
  const { createRateLimiter, clock } = dependencies;
  const emailLimiter = createRateLimiter(INVITATIONS_PER_EMAIL);
  const bulkLimiter = createRateLimiter(BULK_INVITATIONS_PER_ORG);

  async function storeInvitation(transaction, context, caller, { personId, ...fields }) {
    await assertNoAccount(transaction, fields.email);
    const invitee = await findInvitee(transaction, caller.orgId, { ...fields, personId });
    const person = invitee
      ? await changePerson(transaction, invitee, fields, context)
      : await addPerson(transaction, { ...fields, status: 'invited' }, context);
    const options = { now: context.now, invitedById: caller.personId };
    const [{ id, orgId, email, status, expiresAt }] = await invitePeople(
      transaction,
      [person],
      options,
    );
    const { role, groupId } = person;
    return { id, orgId, personId: person.id, email, role, groupId, status, expiresAt };
  }

  return {
    async createInvitation(caller, input) {
      const email = normaliseEmail(input.email);
      // Only a sent invitation counts, so that correcting a refused form never reaches the limit.
      await assertBelowRateLimit(emailLimiter, email);
      const invitation = await runWithOrganisationLock(
        dependencies,
        caller.orgId,
        (transaction, organisation) =>
          storeInvitation(transaction, { organisation, now: clock.now() }, caller, {
            ...input,
            email,
          }),
      );
      await recordRateLimitEvent(emailLimiter, email);
      return invitation;
    },

    async inviteEveryone({ orgId, personId }) {
      await consumeRateLimit(bulkLimiter, orgId);
      return runWithOrganisationLock(dependencies, orgId, async (transaction) => {
        const people = await transaction.people.listInvitable(orgId);
        const candidates = selectUnambiguousPeople(people);
        const emails = candidates.map(({ email }) => email);
        const accountEmails = new Set(await transaction.accounts.findExistingEmails(emails));
        const invitees = candidates.filter(({ email }) => !accountEmails.has(email));
        await invitePeople(transaction, invitees, { now: clock.now(), invitedById: personId });
        return { invitedCount: invitees.length, skippedCount: people.length - invitees.length };
      });
    },

    revokeInvitation({ orgId }, id) {
      return runWithOrganisationLock(dependencies, orgId, async (transaction) => {
        const invitation = await transaction.invitations.findById(id);
        // Removing an invited person also removes the invitation, so a repeated request finds none.
        if (!invitation) return;
        assertFound(invitation.orgId === orgId, 'Invitation', id);
        const isRevoked = await transaction.invitations.updateOpen(id, { status: 'revoked' });
        const person = await transaction.people.findById(orgId, invitation.personId);
        if (isRevoked && person.status === 'invited') {
          await transaction.people.deleteById(orgId, person.id);
        }
      });
    },
  };
}
