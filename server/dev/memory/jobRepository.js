import { randomUUID } from 'node:crypto';
import { deleteRows, updateRows } from './rows.js';

export function createMemoryJobRepository({ jobs }) {
  return {
    insertMany(records) {
      for (const record of records) {
        jobs.push({ ...record, id: randomUUID(), status: 'queued', attemptCount: 0 });
      }
    },

    claimNext(lane, { now, leaseId }) {
      const job = jobs.find(
        (row) => row.lane === lane && row.status === 'queued' && row.runAt <= now && !row.leaseId,
      );
      return job && { ...Object.assign(job, { leaseId, attemptCount: job.attemptCount + 1 }) };
    },

    updateLeased: ({ id }, changes) => updateRows(jobs, { id }, changes),
    deleteFinished: (before) => deleteRows(jobs, (row) => row.finishedAt < before),
  };
}
