export function createFeverAlertRepository(database) {
  return {
    /** Lists the fever readings of `localDate` of the group's people whom no alert has covered. */
    listUnreported(orgId, groupId, localDate) {
      return database('readings')
        .join('people', 'people.id', 'readings.person_id')
        .where({
          'readings.org_id': orgId,
          'people.group_id': groupId,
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

    /** Lists the group's and the chief administrators who have a sign-in and alerts enabled. */
    listRecipientIds(orgId, groupId) {
      const groupAdminIds = database('group_admins')
        .where({ group_id: groupId })
        .select('person_id');
      return database('people')
        .where({ org_id: orgId, status: 'active', fever_alerts_enabled: true })
        .whereIn('role', ['groupAdmin', 'chiefAdmin'])
        .whereExists(database('accounts').whereColumn('accounts.person_id', 'people.id'))
        .where((condition) => condition.where('role', 'chiefAdmin').orWhereIn('id', groupAdminIds))
        .pluck('id');
    },
  };
}
