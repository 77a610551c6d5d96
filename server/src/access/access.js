import { ApiError, assertFound } from '../errors.js';

export function isChiefAdmin(caller) {
  return caller.role === 'chiefAdmin';
}

export function isAdministrator(caller) {
  return caller.role !== 'member';
}

/**
 * Returns the rows that `caller` may read: those of `personId`, and of the people currently in
 * `groupIds`. `groupIds` is null for a chief administrator, who reads the whole organisation.
 */
export function getScope(caller) {
  return {
    orgId: caller.orgId,
    personId: caller.personId,
    groupIds: isChiefAdmin(caller) ? null : caller.administeredGroupIds,
  };
}

function canManageGroup(caller, groupId) {
  return isChiefAdmin(caller) || caller.administeredGroupIds.includes(groupId);
}

function assertInScope(isInScope, message) {
  if (!isInScope) {
    throw new ApiError('out_of_scope', message);
  }
}

export function assertCanManageGroup(caller, groupId) {
  assertInScope(canManageGroup(caller, groupId), `The caller does not administer group ${groupId}`);
}

export function assertCanManagePerson(caller, person) {
  assertInScope(
    canManageGroup(caller, person.groupId),
    `The caller does not administer the group of person ${person.id}`,
  );
}

export function assertCanViewPerson(caller, person) {
  if (person.id !== caller.personId) {
    assertCanManagePerson(caller, person);
  }
}

/** Returns the person, or throws not_found or out_of_scope. */
export async function getViewablePerson(repositories, caller, personId) {
  const person = await repositories.people.findById(caller.orgId, personId);
  assertCanViewPerson(caller, assertFound(person, 'Person', personId));
  return person;
}

export function requireAdministrator(request, response, next) {
  assertInScope(isAdministrator(request.caller), 'The role must be groupAdmin or chiefAdmin');
  next();
}

export function requireChiefAdmin(request, response, next) {
  assertInScope(isChiefAdmin(request.caller), 'The role must be chiefAdmin');
  next();
}
