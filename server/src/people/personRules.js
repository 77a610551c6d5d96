import { ApiError, assertFound } from '../errors.js';

// These checks read other rows, so their callers hold the organisation lock.

export async function assertGroupExists(source, orgId, groupId) {
  if (groupId) {
    assertFound(await source.groups.findById(orgId, groupId), 'Group', groupId);
  }
}

export async function assertReferenceNumberAvailable(transaction, { orgId, id, referenceNumber }) {
  if (referenceNumber === null) return;
  const holder = await transaction.people.findByReferenceNumber(orgId, referenceNumber);
  if (holder && holder.id !== id) {
    throw new ApiError('reference_number_taken', 'Another person has this referenceNumber', {
      field: 'referenceNumber',
    });
  }
}

/** A chief administrator who is invited or has no sign-in cannot run the organisation. */
export async function isLastChiefAdmin(transaction, { orgId, id }) {
  const chiefAdminIds = await transaction.people.listActiveChiefAdminIds(orgId);
  return chiefAdminIds.length === 1 && chiefAdminIds[0] === id;
}

export async function assertNotLastChiefAdmin(transaction, person) {
  if (await isLastChiefAdmin(transaction, person)) {
    throw new ApiError('last_chief_admin', `Person ${person.id} is the last chief administrator`);
  }
}

export function assertEmailChangeAllowed(person, next) {
  const createError = (message) => new ApiError('validation_failed', message, { field: 'email' });
  if (person.hasSignIn) {
    throw createError('email cannot change for a person with a sign-in');
  }
  if (next.email === null && next.status === 'invited') {
    throw createError('email cannot be null for an invited person');
  }
}
