import { randomUUID } from 'node:crypto';
import { createCredentialChecker } from '../auth/credentialChecker.js';
import { normaliseEmail } from '../auth/emails.js';
import { hashPassword } from '../auth/passwords.js';
import { replacePassword } from '../auth/replacePassword.js';
import { createTokenExpiredError, hashToken } from '../auth/tokens.js';
import { addMilliseconds } from '../dates.js';
import { consumeRateLimit } from '../http/rateLimit.js';
import { enqueueJobs } from '../jobs/jobQueue.js';
import { MAIL_REQUESTS_PER_IP, PASSWORD_RESETS_PER_EMAIL } from '../rateLimits.js';
import { PASSWORD_RESET_LIFETIME_MS, PASSWORD_RESET_MAIL_JOB } from './passwordResetMail.js';

export function createPasswordResetService(dependencies) {
  const { repositories, runInTransaction, createRateLimiter, clock } = dependencies;
  const credentialChecker = createCredentialChecker(dependencies);
  const ipLimiter = createRateLimiter(MAIL_REQUESTS_PER_IP);
  const emailLimiter = createRateLimiter(PASSWORD_RESETS_PER_EMAIL);

  async function getOpenReset(token) {
    const reset = await repositories.passwordResets.findByTokenHash(hashToken(token));
    const isOpen = reset?.usedAt === null && reset.expiresAt > clock.now();
    const account = isOpen && (await repositories.accounts.findById(reset.accountId));
    if (!account) throw createTokenExpiredError();
    return { ...reset, email: account.email };
  }

  return {
    /**
     * Answers alike for known and unknown emails. A deactivated account gets a link too, because
     * deleting it takes its password.
     */
    async requestPasswordReset({ email: typedEmail, ipAddress }) {
      const email = normaliseEmail(typedEmail);
      await consumeRateLimit(ipLimiter, ipAddress);
      await consumeRateLimit(emailLimiter, email);
      const account = await repositories.accounts.findByEmail(email);
      if (!account) return;

      const now = clock.now();
      const reset = {
        id: randomUUID(),
        accountId: account.id,
        tokenHash: null,
        usedAt: null,
        expiresAt: addMilliseconds(now, PASSWORD_RESET_LIFETIME_MS),
        createdAt: now,
      };
      await runInTransaction(async (transaction) => {
        await transaction.accounts.lockById(account.id);
        await transaction.passwordResets.deleteByAccount(account.id);
        await transaction.passwordResets.insert(reset);
        await enqueueJobs(transaction, PASSWORD_RESET_MAIL_JOB, [{ resetId: reset.id }], now);
      });
    },

    async previewPasswordReset(token) {
      const { email } = await getOpenReset(token);
      return { email };
    },

    async resetPassword({ token, password }) {
      const { id, accountId, email } = await getOpenReset(token);
      const passwordHash = await hashPassword(password);
      await runInTransaction(async (transaction) => {
        await transaction.accounts.lockById(accountId);
        const isFirstUse = await transaction.passwordResets.updateUnused(id, {
          usedAt: clock.now(),
        });
        if (!isFirstUse) throw createTokenExpiredError();
        await replacePassword(transaction, accountId, passwordHash);
      });
      await credentialChecker.clearFailures(email);
    },
  };
}
