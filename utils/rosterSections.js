import { filterByStatus } from './roster';

const COMBINING_MARKS = /[\u0300-\u036f]/g;

const normaliseText = (text) => text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();

/** Finds people whose name or reference number has every word of `searchText`, ignoring accents. */
export const searchPeople = (people, searchText) => {
  const words = normaliseText(searchText).split(/\s+/);
  return people.filter(({ name, referenceNumber }) => {
    const text = normaliseText(`${name} ${referenceNumber ?? ''}`);
    return words.every((word) => text.includes(word));
  });
};

/** Returns the list sections of the tab `filter`: 'measured', 'unmeasured' or 'fever'. */
export const createRosterSections = (people, filter) => {
  if (filter === 'measured') return [{ key: filter, items: filterByStatus(people, 'measured') }];
  if (filter === 'fever') {
    const feverPeople = people.filter(({ hasFever }) => hasFever);
    return [{ key: filter, items: feverPeople.sort((a, b) => b.maxValueC - a.maxValueC) }];
  }
  return [
    { key: 'unmeasured', items: filterByStatus(people, 'unmeasured', 'unknown') },
    { key: 'notRequired', title: 'Not due today', items: filterByStatus(people, 'notRequired') },
    { key: 'absent', title: 'Away', items: filterByStatus(people, 'absent') },
  ];
};
