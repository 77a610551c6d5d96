import { assertFound } from '../errors.js';

/**
 * Runs `operation(transaction, organisation)` while holding the organisation's row lock. Every
 * change to people, groups and invitations takes it, so that a check such as "the group is empty"
 * still holds when the transaction commits.
 */
export function runWithOrganisationLock({ runInTransaction }, orgId, operation) {
  return runInTransaction(async (transaction) => {
    const organisation = await transaction.organisations.lockById(orgId);
    return operation(transaction, assertFound(organisation, 'Organisation', orgId));
  });
}

/** A personal organisation becomes an ordinary one when its owner adds a person or a group. */
export async function clearPersonalFlag(transaction, organisation) {
  if (organisation.isPersonal) {
    await transaction.organisations.update(organisation.id, { isPersonal: false });
  }
}
