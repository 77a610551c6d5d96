import { randomUUID } from 'node:crypto';
import { isDuplicateKeyError } from '../database/errors.js';
import { ApiError } from '../errors.js';

export function createAccountExistsError() {
  return new ApiError('account_exists', 'Account already exists', { field: 'email' });
}

export async function assertNoAccount(source, email) {
  if (await source.accounts.findByEmail(email)) {
    throw createAccountExistsError();
  }
}

/** Stores and returns an account. Of two concurrent calls with one email, the second fails. */
export async function createAccount(transaction, { personId, email, passwordHash }, now) {
  const account = { id: randomUUID(), personId, email, passwordHash, createdAt: now };
  try {
    await transaction.accounts.insert(account);
  } catch (error) {
    throw isDuplicateKeyError(error) ? createAccountExistsError() : error;
  }
  return account;
}
