import { normaliseEmail } from '../auth/emails.js';
import { getLocalDate } from '../dates.js';
import { assertFound } from '../errors.js';
import { updateAdministeredGroups } from '../groups/groupAdministrators.js';
import { clearPersonalFlag } from '../organisations/organisationLock.js';
import { buildPerson } from './buildPerson.js';
import {
  assertEmailChangeAllowed,
  assertGroupExists,
  assertNotLastChiefAdmin,
  assertReferenceNumberAvailable,
} from './personRules.js';

// Callers hold the organisation lock, and pass `context` as `{ organisation, now }`.

function normaliseText(person) {
  return {
    ...person,
    name: person.name.trim(),
    email: person.email && normaliseEmail(person.email),
    referenceNumber: person.referenceNumber?.trim() ?? null,
  };
}

/** Returns the person, or throws not_found when they are unknown or have been erased. */
export async function getEditablePerson(transaction, orgId, id) {
  const person = await transaction.people.findById(orgId, id);
  return assertFound(person?.erasedAt ? undefined : person, 'Person', id);
}

/** Validates and stores a new person, and returns the record. */
export async function addPerson(transaction, fields, { organisation, now }) {
  const { id: orgId, timezone } = organisation;
  const person = normaliseText(buildPerson({ ...fields, orgId }, { now, timezone }));
  await assertGroupExists(transaction, orgId, person.groupId);
  await assertReferenceNumberAvailable(transaction, person);
  await transaction.people.insertMany([person]);
  await updateAdministeredGroups(transaction, { role: 'member', groupId: null }, person);
  await clearPersonalFlag(transaction, organisation);
  return person;
}

async function assertChangeAllowed(transaction, person, next) {
  if (next.email !== person.email) assertEmailChangeAllowed(person, next);
  await assertGroupExists(transaction, person.orgId, next.groupId);
  await assertReferenceNumberAvailable(transaction, next);
  if (next.role !== 'chiefAdmin' || next.status !== 'active') {
    await assertNotLastChiefAdmin(transaction, person);
  }
}

async function endSessions(transaction, person) {
  const account = await transaction.accounts.findByPerson(person.id);
  if (account) {
    await transaction.sessions.deleteByAccount(account.id);
    await transaction.passwordResets.deleteByAccount(account.id);
  }
}

/** Validates and stores `changes` to `person`, with their consequences, and returns the record. */
export async function changePerson(transaction, person, changes, { organisation, now }) {
  const next = normaliseText({ ...person, ...changes });
  await assertChangeAllowed(transaction, person, next);

  const { orgId, id, name, email, referenceNumber, role, groupId, status } = next;
  const isJoining = status === 'active' && person.joinedDate === null;
  const joinedDate = isJoining ? getLocalDate(now, organisation.timezone) : person.joinedDate;
  const fields = { name, email, referenceNumber, role, groupId, status, joinedDate };
  await transaction.people.update(orgId, id, fields);
  await updateAdministeredGroups(transaction, person, next);
  if (status === 'deactivated') {
    await endSessions(transaction, person);
  }
  if (status === 'deactivated' || email !== person.email) {
    await transaction.invitations.revokeByPeople(orgId, [id]);
  }
  return next;
}
