import { deleteRows, filterRows, findRow, insertRows, updateRows } from './rows.js';

export function createMemorySessionRepository(tables) {
  const { sessions, refreshTokens } = tables;

  function findCaller(sessionId) {
    const session = findRow(sessions, { id: sessionId });
    const account = findRow(tables.accounts, { id: session?.accountId });
    const person = findRow(tables.people, { id: account?.personId, status: 'active' });
    if (!person) return undefined;
    const { id: personId, orgId, name, role, referenceNumber, groupId } = person;
    return {
      sessionId,
      personId,
      orgId,
      name,
      role,
      referenceNumber,
      groupId,
      groupName: findRow(tables.groups, { id: groupId })?.name ?? null,
      administeredGroupIds: filterRows(tables.groupAdmins, { personId }).map((row) => row.groupId),
      organisation: findRow(tables.organisations, { id: orgId }),
    };
  }

  return {
    findCallers: async (sessionIds) => sessionIds.map(findCaller),
    insert: (session) => insertRows(sessions, [session]),
    update: (id, changes) => updateRows(sessions, { id }, changes),
    deleteById: (id) => deleteRows(sessions, { id }),
    deleteByAccount: (accountId, keptSessionId) =>
      deleteRows(sessions, (row) => row.accountId === accountId && row.id !== keptSessionId),
    insertRefreshToken: (refreshToken) => insertRows(refreshTokens, [refreshToken]),
    findRefreshToken: (tokenHash) => findRow(refreshTokens, { tokenHash }),
    markRefreshTokenUsed: (id, usedAt) => updateRows(refreshTokens, { id }, { usedAt }),

    findUsedSuccessorIds(parentIds) {
      return refreshTokens
        .filter((token) => token.usedAt && parentIds.includes(token.parentId))
        .map((token) => token.id);
    },

    deleteExpired(before) {
      deleteRows(refreshTokens, (token) => token.expiresAt < before);
      deleteRows(sessions, (session) => session.expiresAt < before);
    },
  };
}
