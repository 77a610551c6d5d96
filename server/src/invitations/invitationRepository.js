import { aliasColumns, insertRecords, toRow } from '../database/rows.js';

const INVITATION_COLUMNS = aliasColumns('invitations', [
  'id',
  'orgId',
  'personId',
  'email',
  'invitedById',
  'status',
  'expiresAt',
]);

export function createInvitationRepository(database) {
  const findInvitation = (match) => database('invitations').where(match).first(INVITATION_COLUMNS);

  return {
    findById: (id) => findInvitation({ id }),
    findByTokenHash: (tokenHash) => findInvitation({ token_hash: tokenHash }),
    insertMany: (invitations) => insertRecords(database, 'invitations', invitations),

    /** Returns 1, or 0 when the invitation has been accepted or revoked. */
    updateOpen(id, changes) {
      return database('invitations').where({ id, status: 'sent' }).update(toRow(changes));
    },

    revokeByPeople(orgId, personIds) {
      return database('invitations')
        .where({ org_id: orgId, status: 'sent' })
        .whereIn('person_id', personIds)
        .update({ status: 'revoked' });
    },

    deleteByPerson(orgId, personId) {
      return database('invitations').where(toRow({ orgId, personId })).delete();
    },

    /** An unanswered invitation loses only its token, because administrators see it as expired. */
    async deleteExpired(before) {
      const selectExpired = () => database('invitations').where('expires_at', '<', before);
      await selectExpired().whereNot({ status: 'sent' }).delete();
      await selectExpired().whereNotNull('token_hash').update({ token_hash: null });
    },
  };
}
