import { randomUUID } from 'node:crypto';
import { assertNoAccount, createAccount } from '../auth/accountCreation.js';
import { normaliseEmail } from '../auth/emails.js';
import { hashPassword } from '../auth/passwords.js';
import { createTokenExpiredError, hashToken } from '../auth/tokens.js';
import { addMilliseconds, HOUR_MS } from '../dates.js';
import { consumeRateLimit } from '../http/rateLimit.js';
import { enqueueJobs } from '../jobs/jobQueue.js';
import { buildOrganisation } from '../organisations/buildOrganisation.js';
import { assertValidTimezone } from '../organisations/organisationRules.js';
import { buildPerson } from '../people/buildPerson.js';
import { MAIL_REQUESTS_PER_IP, REGISTRATIONS_PER_EMAIL } from '../rateLimits.js';
import { REGISTRATION_LIFETIME_HOURS, REGISTRATION_MAIL_JOB } from './registrationMail.js';

/** `isPersonal` overrides the organisation's name and type. */
function buildRegistration(
  { orgName, orgType, applicantName, isPersonal = false, ...fields },
  now,
) {
  return {
    ...fields,
    id: randomUUID(),
    orgName: (isPersonal ? applicantName : orgName).trim(),
    orgType: isPersonal ? 'other' : orgType,
    applicantName: applicantName.trim(),
    isPersonal,
    status: 'pending',
    tokenHash: null,
    expiresAt: addMilliseconds(now, REGISTRATION_LIFETIME_HOURS * HOUR_MS),
    createdAt: now,
  };
}

async function storeOrganisation(transaction, registration, now) {
  const { orgName, orgType, timezone, isPersonal, applicantName, email, passwordHash } =
    registration;
  await assertNoAccount(transaction, email);
  const organisation = buildOrganisation(
    { name: orgName, type: orgType, timezone, isPersonal },
    now,
  );
  const personFields = { orgId: organisation.id, name: applicantName, email, role: 'chiefAdmin' };
  const person = buildPerson(personFields, { now, timezone });
  await transaction.organisations.insert(organisation);
  await transaction.people.insertMany([person]);
  await createAccount(transaction, { personId: person.id, email, passwordHash }, now);
}

export function createRegistrationService({
  repositories,
  runInTransaction,
  createRateLimiter,
  clock,
}) {
  const ipLimiter = createRateLimiter(MAIL_REQUESTS_PER_IP);
  const emailLimiter = createRateLimiter(REGISTRATIONS_PER_EMAIL);

  return {
    async requestRegistration({ password, ipAddress, ...fields }) {
      const email = normaliseEmail(fields.email);
      assertValidTimezone(fields.timezone);
      await consumeRateLimit(ipLimiter, ipAddress);
      await assertNoAccount(repositories, email);
      await consumeRateLimit(emailLimiter, email);
      const passwordHash = await hashPassword(password);
      const now = clock.now();
      const registration = buildRegistration({ ...fields, email, passwordHash }, now);
      await runInTransaction(async (transaction) => {
        await transaction.registrations.deleteByEmail(email);
        await transaction.registrations.insert(registration);
        await enqueueJobs(
          transaction,
          REGISTRATION_MAIL_JOB,
          [{ registrationId: registration.id }],
          now,
        );
      });
    },

    /** Creates the organisation on first use, and returns the same request on every later one. */
    verifyRegistration(token) {
      return runInTransaction(async (transaction) => {
        const now = clock.now();
        const registration = await transaction.registrations.lockByTokenHash(hashToken(token));
        if (registration?.status === 'verified') return registration;
        if (!registration || registration.expiresAt <= now) throw createTokenExpiredError();
        await storeOrganisation(transaction, registration, now);
        const changes = { status: 'verified', passwordHash: null };
        await transaction.registrations.updatePending(registration.id, changes);
        return registration;
      });
    },
  };
}
