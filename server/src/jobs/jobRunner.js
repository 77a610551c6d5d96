import { randomUUID } from 'node:crypto';
import { addMilliseconds, MINUTE_MS } from '../dates.js';
import { isPermanentMailError } from '../mail/mailer.js';

export const LEASE_DURATION_MS = 30_000;
const LEASE_RENEWAL_INTERVAL_MS = 10_000;
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;
// About one day at the maximum delay.
const DEFAULT_MAX_ATTEMPTS = 300;
const RELEASED_LEASE = { leaseId: null, leaseExpiresAt: null };

function getRetryDelayMs(attemptCount) {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
}

export function createJobRunner({ repositories, runInTransaction, clock, logger }, handlers) {
  const { jobs } = repositories;
  const getTimeAfter = (durationMs) => addMilliseconds(clock.now(), durationMs);

  function claimJob(lane) {
    return runInTransaction((transaction) =>
      transaction.jobs.claimNext(lane, {
        now: clock.now(),
        leaseId: randomUUID(),
        leaseExpiresAt: getTimeAfter(LEASE_DURATION_MS),
      }),
    );
  }

  async function renewLease(job) {
    try {
      await jobs.updateLeased(job, { leaseExpiresAt: getTimeAfter(LEASE_DURATION_MS) });
    } catch (error) {
      logger.warn({ error, jobId: job.id }, 'Lease renewal failed');
    }
  }

  /** Runs `job` and returns the changes that record the outcome. */
  async function attemptJob(job) {
    // During a rolling deployment the type may be known only to newer instances; the job is retried.
    const handler = handlers[job.type];
    try {
      await handler.run(job.payload);
      return { status: 'done', finishedAt: clock.now() };
    } catch (error) {
      const { id: jobId, type, attemptCount } = job;
      const lastError = String(error.responseCode ?? error.code ?? error.name);
      const maxAttempts = handler?.maxAttempts ?? DEFAULT_MAX_ATTEMPTS;
      if (attemptCount < maxAttempts && !isPermanentMailError(error)) {
        logger.warn({ error, jobId, type, attemptCount }, 'Job will be retried');
        return { lastError, runAt: getTimeAfter(getRetryDelayMs(attemptCount)) };
      }
      logger.error({ error, jobId, type, attemptCount }, 'Job failed');
      await handler?.onFailure?.(job.payload, error);
      return { lastError, status: 'failed', finishedAt: clock.now() };
    }
  }

  /** Runs the earliest due job of `lane`, and returns false when there is none. */
  async function runNextJob(lane) {
    const job = await claimJob(lane);
    if (!job) return false;
    const renewalTimer = setInterval(renewLease, LEASE_RENEWAL_INTERVAL_MS, job);
    try {
      await jobs.updateLeased(job, { ...(await attemptJob(job)), ...RELEASED_LEASE });
    } finally {
      clearInterval(renewalTimer);
    }
    return true;
  }

  return { runNextJob };
}
