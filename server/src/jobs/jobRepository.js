import { aliasColumns, insertRecords, toRow } from '../database/rows.js';

const JOB_COLUMNS = aliasColumns('jobs', ['id', 'type', 'payload', 'attemptCount']);

export function createJobRepository(database) {
  return {
    insertMany(jobs) {
      const records = jobs.map((job) => ({ ...job, payload: JSON.stringify(job.payload) }));
      return insertRecords(database, 'jobs', records);
    },

    /** Leases the earliest due job of `lane` that no worker holds. Requires a transaction. */
    async claimNext(lane, { now, leaseId, leaseExpiresAt }) {
      const row = await database('jobs')
        .where({ status: 'queued', lane })
        .where('run_at', '<=', now)
        .whereRaw('(lease_expires_at IS NULL OR lease_expires_at <= ?)', [now])
        .orderBy(['run_at', 'id'])
        .forUpdate()
        .skipLocked()
        .first(JOB_COLUMNS);
      if (!row) return undefined;
      const attemptCount = row.attemptCount + 1;
      await database('jobs')
        .where({ id: row.id })
        .update(toRow({ attemptCount, leaseId, leaseExpiresAt }));
      return { ...row, payload: JSON.parse(row.payload), attemptCount, leaseId };
    },

    /** Changes nothing when the lease has passed to another worker. */
    updateLeased({ id, leaseId }, changes) {
      return database('jobs').where({ id, lease_id: leaseId }).update(toRow(changes));
    },

    deleteFinished: (before) => database('jobs').where('finished_at', '<', before).delete(),
  };
}
