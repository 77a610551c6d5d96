import { enqueueJobs } from '../jobs/jobQueue.js';
import { READING_DELETION_JOB } from './readingDeletionJob.js';

/** Deletes the organisation, and the registration request of the person at `email` who asked. */
export async function eraseOrganisation(transaction, { orgId, email }, now) {
  await transaction.registrations.deleteByEmail(email);
  await transaction.organisations.deleteById(orgId);
  await enqueueJobs(transaction, READING_DELETION_JOB, [{ orgId }], now);
}
