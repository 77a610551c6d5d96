import { randomUUID } from 'node:crypto';
import { hashPassword } from '../src/auth/passwords.js';
import { SESSION_LIFETIME_MS } from '../src/auth/tokenIssuer.js';
import { addMilliseconds } from '../src/dates.js';
import { buildGroup } from '../src/groups/buildGroup.js';
import { buildOrganisation } from '../src/organisations/buildOrganisation.js';
import { buildPerson } from '../src/people/buildPerson.js';

export const SCENARIO_PASSWORD = 'correct horse battery';
const passwordHash = await hashPassword(SCENARIO_PASSWORD);

const capitalise = (text) => text[0].toUpperCase() + text.slice(1);

function mapValues(object, mapValue) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]),
  );
}

export function createUniqueEmail(localPart = 'user') {
  return `${localPart}.${randomUUID().slice(0, 8)}@example.org`.toLowerCase();
}

/** Stores an account with an open session, and returns what a test needs to act as `person`. */
async function storeSignIn(transaction, person, now) {
  const [accountId, sessionId] = [randomUUID(), randomUUID()];
  const { id: personId, email } = person;
  await transaction.accounts.insert({
    id: accountId,
    personId,
    email,
    passwordHash,
    createdAt: now,
  });
  const expiresAt = addMilliseconds(now, SESSION_LIFETIME_MS);
  await transaction.sessions.insert({ id: sessionId, accountId, expiresAt, createdAt: now });
  return { password: SCENARIO_PASSWORD, sessionId };
}

async function storePerson(transaction, { organisation, groups }, key, specification) {
  const { id: orgId, timezone, createdAt: now } = organisation;
  const { group, administers, hasAccount, ...fields } = specification;
  const defaults = { orgId, name: capitalise(key), email: createUniqueEmail(key) };
  const groupId = group ? groups[group].id : null;
  const person = buildPerson({ ...defaults, groupId, ...fields }, { now, timezone });
  await transaction.people.insertMany([person]);

  const groupKeys = administers ?? (person.role === 'groupAdmin' && group ? [group] : []);
  const assignments = groupKeys.map((name) => ({ groupId: groups[name].id, personId: person.id }));
  await transaction.groups.addAdministrators(orgId, assignments);

  const hasSignIn = hasAccount ?? (person.status !== 'invited' && person.email !== null);
  return hasSignIn ? { ...person, ...(await storeSignIn(transaction, person, now)) } : person;
}

/**
 * Stores an organisation and returns `{ organisation, groups, people }`, keyed like `scenario`.
 * `scenario` holds organisation fields, `groups` and `people`; the person `chief` is implied.
 * A person takes the stored fields, plus `group` and `administers` (group keys) and `hasAccount`.
 */
export function createOrganisation({ runInTransaction, clock }, scenario = {}) {
  const { groups: groupFields = {}, people: personFields = {}, ...fields } = scenario;
  const now = clock.now();
  const defaults = { name: 'Riverside School', type: 'school', timezone: 'UTC' };
  const organisation = buildOrganisation({ ...defaults, ...fields }, now);
  const groups = mapValues(groupFields, (group, key) => {
    const name = `Group ${capitalise(key)}`;
    return buildGroup({ orgId: organisation.id, name, dailyDeadline: '10:00', ...group }, now);
  });
  const specifications = { ...personFields, chief: { role: 'chiefAdmin', ...personFields.chief } };

  return runInTransaction(async (transaction) => {
    await transaction.organisations.insert(organisation);
    for (const group of Object.values(groups)) {
      await transaction.groups.insert(group);
    }
    const people = {};
    for (const [key, specification] of Object.entries(specifications)) {
      people[key] = await storePerson(transaction, { organisation, groups }, key, specification);
    }
    return { organisation, groups, people };
  });
}
