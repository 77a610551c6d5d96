import { enqueueJobs } from '../jobs/jobQueue.js';
import { READING_DELETION_JOB } from './readingDeletionJob.js';

/** Deletes the organisation and its registration request, and queues the deletion of its readings. */
export async function eraseOrganisation(transaction, orgId, now) {
  await transaction.registrations.deleteByOrganisation(orgId);
  await transaction.organisations.deleteById(orgId);
  await enqueueJobs(transaction, READING_DELETION_JOB, [{ orgId }], now);
}
