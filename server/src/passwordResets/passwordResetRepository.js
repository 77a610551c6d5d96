import { aliasColumns, toRow } from '../database/rows.js';

const RESET_COLUMNS = aliasColumns('password_resets', ['id', 'accountId', 'usedAt', 'expiresAt']);

export function createPasswordResetRepository(database) {
  const selectResets = (match) => database('password_resets').where(match);

  return {
    findById: (id) => selectResets({ id }).first(RESET_COLUMNS),
    findByTokenHash: (tokenHash) => selectResets({ token_hash: tokenHash }).first(RESET_COLUMNS),
    insert: (reset) => database('password_resets').insert(toRow(reset)),
    /** Returns 1, or 0 when the reset has been used or deleted. */
    updateUnused: (id, changes) => selectResets({ id, used_at: null }).update(toRow(changes)),
    deleteByAccount: (accountId) => selectResets({ account_id: accountId }).delete(),
    deleteExpired: (before) =>
      database('password_resets').where('expires_at', '<', before).delete(),
  };
}
