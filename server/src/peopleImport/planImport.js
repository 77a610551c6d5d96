import { apiSchemas } from '../http/apiSpecification.js';
import {
  getEmailAndNameKey,
  getGroupAndNameKey,
  getGroupKey,
  getReferenceKey,
  matchPeople,
} from './matchPeople.js';

const EMAIL_PATTERN = new RegExp(apiSchemas.Email.pattern, 'u');

function isTooLong(text, schema) {
  return text !== null && [...text].length > schema.maxLength;
}

function findValueError({ name, email, referenceNumber, role, groupName, hasExtraCells }) {
  if (hasExtraCells) return 'too_many_cells';
  if (name === '') return 'name_missing';
  if (isTooLong(name, apiSchemas.Name)) return 'name_too_long';
  if (email && (isTooLong(email, apiSchemas.Email) || !EMAIL_PATTERN.test(email))) {
    return 'email_invalid';
  }
  if (!role) return 'role_unknown';
  if (isTooLong(groupName, apiSchemas.GroupInput.properties.name)) return 'group_name_too_long';
  if (isTooLong(referenceNumber, apiSchemas.ReferenceNumber)) return 'reference_number_too_long';
}

/** Returns a function that gives the error code of a row that repeats an earlier argument. */
function createRepetitionFinder() {
  const keyFunctions = [getReferenceKey, getEmailAndNameKey, getGroupAndNameKey];
  const seenKeys = new Map(keyFunctions.map((getKey) => [getKey, new Set()]));

  return function findRepetitionError(row) {
    const getIdentifyingKey = keyFunctions.find((getKey) => getKey(row));
    if (seenKeys.get(getIdentifyingKey).has(getIdentifyingKey(row))) {
      if (row.referenceNumber) return 'reference_number_repeated';
      return row.email ? 'email_repeated' : 'indistinguishable_row';
    }
    for (const [getKey, keys] of seenKeys) keys.add(getKey(row));
  };
}

/** Returns a function that decides the action for each row that describes a new person. */
function createNewPersonPlanner({ people, accountEmails, sendInvitations }) {
  const usedEmails = new Set(people.map(({ email }) => email));

  return function planNewPerson({ email, role }) {
    if (!email && role !== 'member') return rejectRow('email_required_for_role');
    if (!email || !sendInvitations) return { importAction: 'create' };
    if (usedEmails.has(email)) return rejectRow('email_repeated');
    if (accountEmails.has(email)) return rejectRow('account_exists');
    usedEmails.add(email);
    return { importAction: 'invite' };
  };
}

function rejectRow(errorCode) {
  return { importAction: 'error', errorCode };
}

export function isStoredRow({ importAction }) {
  return importAction === 'invite' || importAction === 'create';
}

/**
 * Decides what an import does with each row, without storing anything.
 * `people` and `groups` are the organisation's; `accountEmails` is a Set of the rows' addresses
 * that already have an account. Returns an ImportResult.
 */
export function planImport({ rows, people, groups, accountEmails, sendInvitations }) {
  const findRepetitionError = createRepetitionFinder();
  const errorCodes = new Map(
    rows.map((row) => [row, findValueError(row) ?? findRepetitionError(row)]),
  );
  const outcomes = matchPeople(
    rows.filter((row) => !errorCodes.get(row)),
    people,
  );
  const planNewPerson = createNewPersonPlanner({ people, accountEmails, sendInvitations });

  function planAction(row) {
    if (errorCodes.get(row)) return rejectRow(errorCodes.get(row));
    if (outcomes.get(row) === 'matched') return { importAction: 'skip' };
    if (outcomes.get(row) === 'ambiguous') return rejectRow('indistinguishable_row');
    return planNewPerson(row);
  }

  // Each group takes the spelling of the stored group, else of the first row that creates it.
  const groupNames = new Map(groups.map(({ name }) => [getGroupKey(name), name]));
  const newGroupNames = [];
  const plannedRows = rows.map((row) => {
    const { rowNumber, name, email, referenceNumber, role = 'member' } = row;
    const action = planAction(row);
    const groupKey = getGroupKey(row.groupName);
    if (row.groupName && isStoredRow(action) && !groupNames.has(groupKey)) {
      groupNames.set(groupKey, row.groupName);
      newGroupNames.push(row.groupName);
    }
    const groupName = groupNames.get(groupKey) ?? row.groupName;
    return { rowNumber, name, email, referenceNumber, role, groupName, ...action };
  });
  return { newGroupNames, rows: plannedRows };
}
