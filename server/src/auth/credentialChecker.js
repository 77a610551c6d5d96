import { ApiError } from '../errors.js';
import { assertBelowRateLimit, consumeRateLimit, resetRateLimit } from '../http/rateLimit.js';
import { FAILED_LOGINS_PER_EMAIL, FAILED_LOGINS_PER_IP } from '../rateLimits.js';
import { normaliseEmail } from './emails.js';
import { hashPassword, verifyPassword } from './passwords.js';

function createInvalidCredentialsError() {
  return new ApiError('invalid_credentials', 'The email and password do not match an account');
}

/** Locks `account`, and refuses it when its password was replaced after it had been checked. */
export async function lockCheckedAccount(transaction, account) {
  const lockedAccount = await transaction.accounts.lockById(account.id);
  if (lockedAccount?.passwordHash !== account.passwordHash) {
    throw createInvalidCredentialsError();
  }
}

async function isCorrectPassword(account, password) {
  if (account) return verifyPassword(account.passwordHash, password);
  // An unknown email takes as long as a wrong password.
  await hashPassword(password);
  return false;
}

/** Every password check goes through here, so that all of them share the limits on failures. */
export function createCredentialChecker({ repositories, createRateLimiter }) {
  const emailLimiter = createRateLimiter(FAILED_LOGINS_PER_EMAIL);
  const ipLimiter = createRateLimiter(FAILED_LOGINS_PER_IP);

  async function checkPassword(account, { email, password, ipAddress }) {
    await assertBelowRateLimit(ipLimiter, ipAddress);
    await assertBelowRateLimit(emailLimiter, email);
    if (!(await isCorrectPassword(account, password))) {
      await consumeRateLimit(ipLimiter, ipAddress);
      await consumeRateLimit(emailLimiter, email);
      throw createInvalidCredentialsError();
    }
    // Parallel guesses all pass the first check; a correct one must not stand out among them.
    await assertBelowRateLimit(emailLimiter, email);
    await resetRateLimit(emailLimiter, email);
    return account;
  }

  return {
    /** Returns the account that `email` and `password` identify. */
    async checkCredentials({ email: typedEmail, password, ipAddress }) {
      const email = normaliseEmail(typedEmail);
      const account = await repositories.accounts.findByEmail(email);
      return checkPassword(account, { email, password, ipAddress });
    },

    /** Returns the account of `caller` when `password` is its password. */
    async checkCallerPassword(caller, { password, ipAddress }) {
      const account = await repositories.accounts.findByPerson(caller.personId);
      if (!account) throw createInvalidCredentialsError();
      return checkPassword(account, { email: account.email, password, ipAddress });
    },

    clearFailures: (email) => resetRateLimit(emailLimiter, email),
  };
}
