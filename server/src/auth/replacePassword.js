/** Stores `passwordHash`, voids the account's reset links and ends its sessions but `keptSessionId`. */
export async function replacePassword(transaction, accountId, passwordHash, keptSessionId) {
  await transaction.accounts.update(accountId, { passwordHash });
  await transaction.sessions.deleteByAccount(accountId, keptSessionId);
  await transaction.passwordResets.deleteByAccount(accountId);
}
