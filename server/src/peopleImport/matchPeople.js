import { cleanCell, foldCaseAndAccents } from './cellText.js';

export const getGroupKey = (groupName) => cleanCell(groupName).toLowerCase();
/** Ignores case and accents, as the database's unique index does. */
export const getReferenceKey = ({ referenceNumber }) =>
  referenceNumber && foldCaseAndAccents(referenceNumber);

const getNameKey = ({ name }) => cleanCell(name).toLowerCase().replaceAll('’', "'");
const getEmailKey = ({ email }) => email;
export const getEmailAndNameKey = (record) =>
  record.email && `${record.email}\n${getNameKey(record)}`;
export const getGroupAndNameKey = (record) =>
  `${getGroupKey(record.groupName)}\n${getNameKey(record)}`;

function hasConflictingValue(row, person, getKey) {
  const [rowKey, personKey] = [getKey(row), getKey(person)];
  return Boolean(rowKey && personKey) && rowKey !== personKey;
}

const hasCompatibleReference = (row, person) => !hasConflictingValue(row, person, getReferenceKey);

// Strongest evidence first. Each rule sees only the rows and people that earlier rules left over.
const MATCH_RULES = [
  { getKey: getReferenceKey },
  { getKey: getEmailAndNameKey, isCompatible: hasCompatibleReference },
  {
    getKey: getEmailKey,
    isCompatible: hasCompatibleReference,
    // The address of a person without a sign-in may be a parent's, and the row a sibling.
    isConclusive: (person) => person.hasSignIn || person.status === 'invited',
  },
  {
    getKey: getGroupAndNameKey,
    isCompatible: (row, person) =>
      hasCompatibleReference(row, person) && !hasConflictingValue(row, person, getEmailKey),
  },
];

function indexPeople(people, getKey) {
  const peopleByKey = new Map();
  for (const person of people) {
    const key = getKey(person);
    if (key) peopleByKey.set(key, (peopleByKey.get(key) ?? new Set()).add(person));
  }
  return peopleByKey;
}

/**
 * Pairs rows with existing people, one person per row. Returns a Map from row to 'matched' or
 * 'ambiguous'; a row that is not in it describes a new person.
 */
export function matchPeople(rows, people) {
  const outcomes = new Map();
  const unmatchedPeople = new Set(people);

  for (const { getKey, isCompatible = () => true, isConclusive = () => true } of MATCH_RULES) {
    const peopleByKey = indexPeople(unmatchedPeople, getKey);
    for (const row of rows.filter((candidate) => !outcomes.has(candidate))) {
      const candidates = [...(peopleByKey.get(getKey(row)) ?? [])].filter(
        (person) => unmatchedPeople.has(person) && isCompatible(row, person),
      );
      if (candidates.length === 1 && isConclusive(candidates[0])) {
        outcomes.set(row, 'matched');
        unmatchedPeople.delete(candidates[0]);
      } else if (candidates.length > 0) {
        outcomes.set(row, 'ambiguous');
      }
    }
  }
  return outcomes;
}
