import { ApiError, assertFound } from '../errors.js';

async function loadEligiblePeople(transaction, orgId, personIds) {
  const people = await transaction.people.findByIds(orgId, personIds);
  for (const personId of personIds) {
    const person = assertFound(
      people.find(({ id }) => id === personId),
      'Person',
      personId,
    );
    if (person.status === 'deactivated') {
      throw new ApiError('person_not_active', `Person ${personId} is deactivated`, {
        field: 'adminIds',
      });
    }
  }
  return people;
}

/**
 * Checks that `adminIds` can administer a group that now has `currentAdminIds`, and returns the
 * difference for `applyAdministratorChanges`.
 */
export async function planAdministratorChanges(transaction, orgId, currentAdminIds, adminIds) {
  const addedIds = adminIds.filter((id) => !currentAdminIds.includes(id));
  return {
    addedPeople: await loadEligiblePeople(transaction, orgId, addedIds),
    removedIds: currentAdminIds.filter((id) => !adminIds.includes(id)),
  };
}

/** Stores the planned changes, and promotes the members among the added administrators. */
export async function applyAdministratorChanges(transaction, group, { addedPeople, removedIds }) {
  const { orgId, id: groupId } = group;
  for (const personId of removedIds) {
    await transaction.groups.removeAdministrators(orgId, { groupId, personId });
  }
  for (const { id } of addedPeople.filter(({ role }) => role === 'member')) {
    await transaction.people.update(orgId, id, { role: 'groupAdmin' });
  }
  const assignments = addedPeople.map(({ id: personId }) => ({ groupId, personId }));
  await transaction.groups.addAdministrators(orgId, assignments);
}

/**
 * Returns the groups that a person administers after their role or group changes from `previous`
 * to `next`. A promotion adds their group, a move takes the duty along, and a demotion ends all.
 */
function getNextAdministeredGroupIds(groupIds, previous, next) {
  if (next.role === 'member') return [];
  const isMoved = previous.groupId !== next.groupId;
  const isDutyMoved = isMoved && groupIds.includes(previous.groupId);
  const isFirstDuty = isMoved && previous.groupId === null && groupIds.length === 0;
  const isAppointed = next.role === 'groupAdmin' && (previous.role !== 'groupAdmin' || isFirstDuty);

  const nextGroupIds = new Set(groupIds);
  if (isDutyMoved) nextGroupIds.delete(previous.groupId);
  if ((isDutyMoved || isAppointed) && next.groupId !== null) nextGroupIds.add(next.groupId);
  return [...nextGroupIds];
}

export async function updateAdministeredGroups(transaction, previous, next) {
  const { orgId, id: personId } = next;
  const groupIds = await transaction.groups.listAdministeredGroupIds(orgId, personId);
  const nextGroupIds = getNextAdministeredGroupIds(groupIds, previous, next);
  await transaction.groups.removeAdministrators(orgId, { personId });
  const assignments = nextGroupIds.map((groupId) => ({ groupId, personId }));
  await transaction.groups.addAdministrators(orgId, assignments);
}
