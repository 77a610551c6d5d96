import { foldCaseAndAccents } from './cellText.js';

const PERSON_NOUNS = ['student', 'pupil', 'learner', 'child', 'employee', 'staff', 'member'];
const NUMBER_NOUNS = ['id', 'number', 'no', 'num', 'ref', 'code'];

function combineWords(firstWords, secondWords) {
  return firstWords.flatMap((first) => secondWords.map((second) => `${first} ${second}`));
}

/** Returns each title alone and after each qualifier, such as "email" and "pupil email". */
function addQualifiers(titles, qualifiers) {
  return [...titles, ...combineWords([...PERSON_NOUNS, ...qualifiers], titles)];
}

// When a file has several titles of one field, the one listed first is used.
const COLUMN_TITLES = {
  name: [
    ...addQualifiers(['full name', 'name', 'names'], ['person', 'worker', 'legal', 'display']),
    ...combineWords(['name of'], PERSON_NOUNS),
    ...['first and last name', 'name and surname', 'last name first name', 'surname forename'],
    ...['staff member', 'person', ...PERSON_NOUNS, '姓名'],
  ],
  firstName: addQualifiers(
    ['first name', 'first names', 'forename', 'forenames', 'given name', 'given names', 'first'],
    ['preferred', 'legal'],
  ),
  lastName: addQualifiers(['last name', 'surname', 'family name', 'last'], ['preferred', 'legal']),
  email: addQualifiers(
    ['email', 'email address', 'email id', 'mail'],
    ['work', 'school', 'company', 'business', 'primary', 'contact'],
  ),
  groupName: [
    ...addQualifiers(['group', 'group name', 'class', 'class name'], []),
    ...['form', 'form group', 'tutor group', 'registration group', 'reg group', 'reg', 'homeroom'],
    ...['classroom', 'team', 'team name', 'department', 'department name', 'dept', 'section'],
    ...['unit', 'division', 'year group', 'year', 'grade', 'grade level'],
  ],
  role: ['role', 'user role', 'access level', 'user type'],
  referenceNumber: [
    ...addQualifiers(['reference number', 'reference', 'reference no', 'ref', 'ref no'], []),
    ...combineWords([...PERSON_NOUNS, 'admission', 'payroll', 'personnel', 'emp'], NUMBER_NOUNS),
    ...combineWords(['roll', 'badge', 'registration', 'id'], NUMBER_NOUNS),
    ...['upn', 'id'],
  ],
};

// "Admin" alone is left out: it also describes office staff, who must not get access to readings.
const ROLE_WORDS = {
  member: [...PERSON_NOUNS, 'ordinary member', 'staff member', 'team member', 'worker', 'user'],
  groupAdmin: [
    ...['group administrator', 'group admin', 'teacher', 'class teacher', 'form teacher'],
    ...['homeroom teacher', 'tutor', 'form tutor', 'manager', 'line manager', 'supervisor'],
    ...['team lead', 'team leader', 'group leader'],
  ],
  chiefAdmin: ['chief administrator', 'chief admin'],
};

/** Drops case, accents, punctuation, a possessive and a hint in brackets such as "(optional)". */
function normaliseTerm(text) {
  return foldCaseAndAccents(text)
    .replace(/\([^()]*\)|['’]s\b/g, '')
    .replace(/(?<=\w ?)#/, 'number')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function indexTerms(termsByMeaning) {
  return new Map(
    Object.entries(termsByMeaning).flatMap(([meaning, terms]) =>
      terms.map((term, rank) => [normaliseTerm(term), { meaning, rank }]),
    ),
  );
}

const columnTitleIndex = indexTerms(COLUMN_TITLES);
const roleWordIndex = indexTerms(ROLE_WORDS);

/** Returns `{ field: columnIndex }` for each field whose title is among `cells`. */
export function matchColumns(cells) {
  const matches = cells
    .map((cell, columnIndex) => ({ ...columnTitleIndex.get(normaliseTerm(cell)), columnIndex }))
    .filter((match) => match.meaning)
    .sort((first, second) => first.rank - second.rank);
  const columns = {};
  for (const { meaning, columnIndex } of matches) columns[meaning] ??= columnIndex;
  return columns;
}

/** Returns the role that `cell` names: member when it is blank, undefined when it is unknown. */
export function matchRole(cell) {
  return cell === '' ? 'member' : roleWordIndex.get(normaliseTerm(cell))?.meaning;
}
