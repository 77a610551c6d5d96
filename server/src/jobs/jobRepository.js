import { aliasColumns, insertRecords, toRow } from '../database/rows.js';

const JOB_COLUMNS = aliasColumns('jobs', ['id', 'type', 'payload', 'attemptCount']);
// More than the workers of one lane, on all instances, that claim at the same moment.
const CANDIDATE_COUNT = 20;

export function createJobRepository(database) {
  function selectDue(lane, now) {
    return database('jobs')
      .where({ status: 'queued', lane })
      .where('run_at', '<=', now)
      .whereRaw('(lease_expires_at IS NULL OR lease_expires_at <= ?)', [now]);
  }

  /** Locks by primary key: on MariaDB a locking range scan also hides other lanes' jobs. */
  async function lockNextDue(lane, now) {
    const query = selectDue(lane, now).orderBy(['run_at', 'id']).limit(CANDIDATE_COUNT);
    for (const id of await query.pluck('id')) {
      const row = await selectDue(lane, now)
        .where({ id })
        .forUpdate()
        .skipLocked()
        .first(JOB_COLUMNS);
      if (row) return row;
    }
  }

  return {
    insertMany(jobs) {
      const records = jobs.map((job) => ({ ...job, payload: JSON.stringify(job.payload) }));
      return insertRecords(database, 'jobs', records);
    },

    /** Leases the earliest due job of `lane` that no worker holds. Requires a transaction. */
    async claimNext(lane, { now, leaseId, leaseExpiresAt }) {
      const row = await lockNextDue(lane, now);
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
