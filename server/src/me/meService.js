import { createCredentialChecker, lockCheckedAccount } from '../auth/credentialChecker.js';
import { hashPassword } from '../auth/passwords.js';
import { replacePassword } from '../auth/replacePassword.js';
import { assertFound } from '../errors.js';
import { toPersonView } from '../people/personView.js';

function toGroupSchedule({ id, name, dailyDeadline, measurementWeekdays }) {
  return { id, name, dailyDeadline, measurementWeekdays };
}

export function createMeService(dependencies) {
  const { repositories, runInTransaction } = dependencies;
  const credentialChecker = createCredentialChecker(dependencies);

  async function getMe({ orgId, personId, groupId, administeredGroupIds }) {
    const groupIds = groupId ? [groupId, ...administeredGroupIds] : administeredGroupIds;
    const [person, organisation, groups] = await Promise.all([
      repositories.people.findById(orgId, personId),
      repositories.organisations.findById(orgId),
      repositories.groups.list(orgId, { ids: groupIds }),
    ]);
    const schedules = groups.map(toGroupSchedule);
    return {
      person: toPersonView(assertFound(person, 'Person', personId)),
      organisation,
      group: schedules.find(({ id }) => id === groupId) ?? null,
      administeredGroups: schedules.filter(({ id }) => administeredGroupIds.includes(id)),
    };
  }

  return {
    getMe,

    async updateMe(caller, changes) {
      if (Object.keys(changes).length > 0) {
        const fields = { ...changes, name: changes.name?.trim() };
        await repositories.people.update(caller.orgId, caller.personId, fields);
      }
      return getMe(caller);
    },

    async changePassword(caller, { currentPassword, newPassword, ipAddress }) {
      const attempt = { password: currentPassword, ipAddress };
      const account = await credentialChecker.checkCallerPassword(caller, attempt);
      const passwordHash = await hashPassword(newPassword);
      await runInTransaction(async (transaction) => {
        await lockCheckedAccount(transaction, account);
        await replacePassword(transaction, account.id, passwordHash, caller.sessionId);
      });
    },
  };
}
