export function createFeverAlertRepository(database) {
  return {
    /** Lists the group's fever readings of `localDate` whose person no alert has covered. */
    listUnreported(orgId, groupId, localDate) {
      return database('readings')
        .where({
          org_id: orgId,
          group_id: groupId,
          local_date: localDate,
          is_fever: true,
          deleted: false,
        })
        .whereNotExists(
          database('fever_alerts')
            .where('local_date', localDate)
            .whereColumn('fever_alerts.person_id', 'readings.person_id'),
        )
        .select({ personId: 'person_id', enteredById: 'entered_by_id' });
    },

    async markReported(orgId, personIds, localDate) {
      await database('fever_alerts').insert(
        personIds.map((personId) => ({
          org_id: orgId,
          person_id: personId,
          local_date: localDate,
        })),
      );
    },

    /** Lists the group's administrators and the chief administrators who have alerts enabled. */
    listRecipientIds(orgId, groupId) {
      const groupAdminIds = database('group_admins')
        .where({ group_id: groupId })
        .select('person_id');
      return database('people')
        .where({ org_id: orgId, status: 'active', fever_alerts_enabled: true })
        .whereIn('role', ['groupAdmin', 'chiefAdmin'])
        .whereNotNull('email')
        .where((condition) => condition.where('role', 'chiefAdmin').orWhereIn('id', groupAdminIds))
        .pluck('id');
    },
  };
}
