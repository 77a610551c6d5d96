export function createReminderRepository(database) {
  function queryPeople(orgId, personIds) {
    return database('people').where({ org_id: orgId }).whereIn('id', personIds);
  }

  return {
    async findLastRemindedAt(orgId, personId) {
      const person = await queryPeople(orgId, [personId]).first('last_reminded_at');
      return person?.last_reminded_at ?? null;
    },

    /** Locks and returns those of `personIds` who were not reminded after `cutoff`. */
    lockRemindable(orgId, personIds, cutoff) {
      return queryPeople(orgId, personIds)
        .where((condition) =>
          condition.whereNull('last_reminded_at').orWhere('last_reminded_at', '<=', cutoff),
        )
        .forUpdate()
        .pluck('id');
    },

    async markReminded(orgId, personIds, remindedAt) {
      await queryPeople(orgId, personIds).update({ last_reminded_at: remindedAt });
    },
  };
}
