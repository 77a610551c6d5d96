import { createRosterPerson } from '../test/rosterFactories';
import { createRosterSections, searchPeople } from './rosterSections';

const listIds = (people) => people.map(({ id }) => id);

describe('searchPeople', () => {
  const people = [
    createRosterPerson('chloe', { name: 'Chloé Martin', referenceNumber: '00417' }),
    createRosterPerson('wang', { name: '王小明' }),
  ];

  it.each([
    ['CHLOE', 'chloe'],
    [' martin chl ', 'chloe'],
    ['417', 'chloe'],
    ['小明', 'wang'],
  ])('finds "%s"', (searchText, expectedId) => {
    expect(listIds(searchPeople(people, searchText))).toEqual([expectedId]);
  });
});

describe('createRosterSections', () => {
  it('lists absent people under their own heading at the end of the unmeasured tab', () => {
    const people = [createRosterPerson('ben', { measurementStatus: 'absent' })];

    expect(createRosterSections(people, 'unmeasured').at(-1)).toMatchObject({
      title: 'Away',
      items: people,
    });
  });

  it('lists the highest fever first', () => {
    const people = [
      createRosterPerson('mei', { hasFever: true, maxValueC: 37.6 }),
      createRosterPerson('tom', { hasFever: true, maxValueC: 38.1 }),
    ];

    expect(listIds(createRosterSections(people, 'fever')[0].items)).toEqual(['tom', 'mei']);
  });
});
