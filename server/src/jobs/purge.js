import { addMilliseconds, DAY_MS } from '../dates.js';

/** Keeps a used verification link harmless, and a failed job inspectable, for a while. */
const RETENTION_MS = 7 * DAY_MS;

export async function purgeExpiredRecords({ repositories, clock }) {
  const now = clock.now();
  const retentionStart = addMilliseconds(now, -RETENTION_MS);
  await repositories.sessions.deleteExpired(now);
  await repositories.invitations.deleteExpired(now);
  await repositories.passwordResets.deleteExpired(retentionStart);
  await repositories.registrations.deleteExpired(retentionStart);
  await repositories.jobs.deleteFinished(retentionStart);
}
