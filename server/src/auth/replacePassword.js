/** Stores `passwordHash`, ends the account's sessions and voids its password reset links. */
export async function replacePassword(transaction, accountId, passwordHash) {
  await transaction.accounts.update(accountId, { passwordHash });
  await transaction.sessions.deleteByAccount(accountId);
  await transaction.passwordResets.deleteByAccount(accountId);
}
