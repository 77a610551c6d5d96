/**
 * Each lane has its own workers, so that a large import or report never delays a password reset.
 * account: mail that one person is waiting for. alert: fever alerts and reminders.
 * bulk: mass invitations and clean-up. report: CSV reports.
 */
export const WORKER_COUNT_BY_LANE = { account: 2, alert: 3, bulk: 3, report: 1 };

/**
 * Queues one job per payload, due at `runAt`. Pass the transaction that stores the jobs' cause.
 * A payload holds IDs only: a handler creates any token when it sends.
 */
export async function enqueueJobs(transaction, { type, lane }, payloads, runAt) {
  await transaction.jobs.insertMany(
    payloads.map((payload) => ({ type, lane, payload, runAt, createdAt: runAt })),
  );
}
