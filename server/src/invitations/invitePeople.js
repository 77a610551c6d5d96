import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '../dates.js';
import { enqueueJobs } from '../jobs/jobQueue.js';

export const INVITATION_LIFETIME_DAYS = 7;
export const INVITATION_MAIL_JOB = { type: 'invitationMail', lane: 'account' };
const BULK_INVITATION_MAIL_JOB = { ...INVITATION_MAIL_JOB, lane: 'bulk' };

/**
 * Stores an invitation and queues its email for each of `people`, who are stored people of one
 * organisation and have an email. Their earlier invitations are revoked. Returns the invitations.
 */
export async function invitePeople(transaction, people, { now, invitedById = null }) {
  if (people.length === 0) return [];
  const invitations = people.map((person) => ({
    id: randomUUID(),
    orgId: person.orgId,
    personId: person.id,
    email: person.email,
    invitedById,
    status: 'sent',
    tokenHash: null,
    expiresAt: addMilliseconds(now, INVITATION_LIFETIME_DAYS * DAY_MS),
    createdAt: now,
  }));
  const personIds = people.map((person) => person.id);
  await transaction.invitations.revokeByPeople(people[0].orgId, personIds);
  await transaction.invitations.insertMany(invitations);
  const job = people.length === 1 ? INVITATION_MAIL_JOB : BULK_INVITATION_MAIL_JOB;
  const payloads = invitations.map((invitation) => ({ invitationId: invitation.id }));
  await enqueueJobs(transaction, job, payloads, now);
  return invitations;
}
