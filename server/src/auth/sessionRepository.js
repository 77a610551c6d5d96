import { aliasColumns, toRow } from '../database/rows.js';

const REFRESH_TOKEN_COLUMNS = aliasColumns('refresh_tokens', [
  'id',
  'sessionId',
  'parentId',
  'expiresAt',
]);

// Runs on every request, so it is not assembled by the query builder. One row per administered group.
const CALLER_QUERY = `
  SELECT s.id AS session_id, p.id, p.org_id, p.name, p.role, p.group_id, p.reference_number, g.name AS group_name,
    o.name AS org_name, o.type, o.timezone, o.fever_threshold_c, o.is_personal,
    ga.group_id AS administered_group_id
  FROM sessions s
  JOIN accounts a ON a.id = s.account_id
  JOIN people p ON p.id = a.person_id
  JOIN organisations o ON o.id = p.org_id
  LEFT JOIN person_groups g ON g.id = p.group_id
  LEFT JOIN group_admins ga ON ga.person_id = p.id
  WHERE s.id IN (?) AND p.status = 'active'`;

function toCaller(sessionId, rows) {
  const [row] = rows;
  return {
    sessionId,
    personId: row.id,
    orgId: row.org_id,
    name: row.name,
    role: row.role,
    referenceNumber: row.reference_number,
    groupId: row.group_id,
    groupName: row.group_name,
    administeredGroupIds: rows.flatMap((groupRow) => groupRow.administered_group_id ?? []),
    organisation: {
      id: row.org_id,
      name: row.org_name,
      type: row.type,
      timezone: row.timezone,
      feverThresholdC: row.fever_threshold_c,
      isPersonal: row.is_personal,
    },
  };
}

export function createSessionRepository(database) {
  return {
    /** Returns the caller of each session, or undefined where it is closed or deactivated. */
    async findCallers(sessionIds) {
      const [rows] = await database.raw(CALLER_QUERY, [sessionIds]);
      return sessionIds.map((sessionId) => {
        const sessionRows = rows.filter((row) => row.session_id === sessionId);
        return sessionRows.length > 0 ? toCaller(sessionId, sessionRows) : undefined;
      });
    },

    insert: (session) => database('sessions').insert(toRow(session)),
    update: (id, changes) => database('sessions').where({ id }).update(toRow(changes)),
    deleteById: (id) => database('sessions').where({ id }).delete(),

    deleteByAccount(accountId, keptSessionId = null) {
      return database('sessions')
        .where({ account_id: accountId })
        .whereNot({ id: keptSessionId })
        .delete();
    },

    insertRefreshToken: (refreshToken) => database('refresh_tokens').insert(toRow(refreshToken)),

    findRefreshToken(tokenHash) {
      return database('refresh_tokens')
        .where({ token_hash: tokenHash })
        .first(REFRESH_TOKEN_COLUMNS);
    },

    markRefreshTokenUsed(id, usedAt) {
      return database('refresh_tokens').where({ id }).update({ used_at: usedAt });
    },

    /** Returns the IDs of the used refresh tokens that were issued in exchange for `parentIds`. */
    findUsedSuccessorIds(parentIds) {
      return database('refresh_tokens')
        .whereIn('parent_id', parentIds)
        .whereNotNull('used_at')
        .pluck('id');
    },

    async deleteExpired(before) {
      await database('refresh_tokens').where('expires_at', '<', before).delete();
      await database('sessions').where('expires_at', '<', before).delete();
    },
  };
}
