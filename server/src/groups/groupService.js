import { getScope } from '../access/access.js';
import { ApiError, assertFound } from '../errors.js';
import { createPage, decodeCursor } from '../http/paging.js';
import { clearPersonalFlag, runWithOrganisationLock } from '../organisations/organisationLock.js';
import { buildGroup } from './buildGroup.js';
import { applyAdministratorChanges, planAdministratorChanges } from './groupAdministrators.js';

const nameCollator = new Intl.Collator('en', { sensitivity: 'accent' });

async function assertNameAvailable(transaction, { orgId, id, name }) {
  const groups = await transaction.groups.list(orgId);
  if (groups.some((group) => group.id !== id && nameCollator.compare(group.name, name) === 0)) {
    throw new ApiError('group_name_taken', 'Another group has this name', { field: 'name' });
  }
}

/** Lists groups as the API shows them. `source` is the repositories or a transaction. */
async function listGroupViews(source, orgId, options) {
  const groups = await source.groups.list(orgId, options);
  const groupIds = groups.map(({ id }) => id);
  const countsByGroupId = await source.people.countByGroup(orgId, groupIds);
  return groups.map((group) => ({ ...group, personCount: countsByGroupId.get(group.id) ?? 0 }));
}

async function getGroupView(source, orgId, id) {
  const [group] = await listGroupViews(source, orgId, { ids: [id] });
  return assertFound(group, 'Group', id);
}

export function createGroupService(dependencies) {
  const { repositories, clock } = dependencies;

  return {
    async listGroups(caller, { cursor, limit }) {
      const { orgId, groupIds: ids } = getScope(caller);
      const after = decodeCursor(cursor, ['string', 'id']);
      const groups = await listGroupViews(repositories, orgId, { ids, after, limit: limit + 1 });
      return createPage(groups, limit, ({ name, id }) => [name, id]);
    },

    createGroup({ orgId }, { name, adminIds = [], ...schedule }) {
      const group = buildGroup({ ...schedule, orgId, name: name.trim() }, clock.now());
      return runWithOrganisationLock(dependencies, orgId, async (transaction, organisation) => {
        await assertNameAvailable(transaction, group);
        const plan = await planAdministratorChanges(transaction, orgId, [], adminIds);
        await transaction.groups.insert(group);
        await applyAdministratorChanges(transaction, group, plan);
        await clearPersonalFlag(transaction, organisation);
        return getGroupView(transaction, orgId, group.id);
      });
    },

    updateGroup({ orgId }, id, changes) {
      return runWithOrganisationLock(dependencies, orgId, async (transaction) => {
        const group = assertFound(await transaction.groups.findById(orgId, id), 'Group', id);
        const next = { ...group, ...changes };
        const name = next.name.trim();
        if (name !== group.name) await assertNameAvailable(transaction, { orgId, id, name });
        const plan = await planAdministratorChanges(
          transaction,
          orgId,
          group.adminIds,
          next.adminIds,
        );
        await transaction.groups.update(orgId, id, {
          name,
          dailyDeadline: next.dailyDeadline,
          measurementWeekdays: next.measurementWeekdays.toSorted(),
        });
        await applyAdministratorChanges(transaction, group, plan);
        return getGroupView(transaction, orgId, id);
      });
    },

    deleteGroup({ orgId }, id) {
      return runWithOrganisationLock(dependencies, orgId, async (transaction) => {
        if (await transaction.groups.isDeleted(orgId, id)) return;
        const { personCount } = await getGroupView(transaction, orgId, id);
        if (personCount > 0) {
          throw new ApiError('group_not_empty', `Group ${id} has a personCount of ${personCount}`);
        }
        await transaction.groups.removeAdministrators(orgId, { groupId: id });
        await transaction.groups.update(orgId, id, { deletedAt: clock.now() });
      });
    },
  };
}
