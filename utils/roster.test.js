import { createRosterPerson, createRosterReading, TODAY } from '../test/rosterFactories';
import { alignRosterToDate, countStatuses, markNamesakes, overlayPeople } from './roster';

const createReadingWrite = (fields, writeFields) => ({
  operation: 'save',
  status: 'pending',
  record: createRosterReading({ personId: 'mei', localDate: TODAY, ...fields }),
  ...writeFields,
});

const absence = { startDate: TODAY, endDate: '2026-03-11', reason: 'sick' };
const absenceWrite = { operation: 'save', status: 'pending', record: { id: 'mei', ...absence } };

const overlayPerson = (fields, readingWrites, absenceWrites) =>
  overlayPeople([createRosterPerson('mei', fields)], {
    date: TODAY,
    readingWrites,
    absenceWrites,
  })[0];

describe('overlayPeople', () => {
  it('counts an unsent reading as measured', () => {
    expect(overlayPerson({}, [createReadingWrite()])).toMatchObject({
      measurementStatus: 'measured',
      syncStatus: 'pending',
    });
  });

  it('leaves a person unmeasured when their reading was rejected', () => {
    expect(overlayPerson({}, [createReadingWrite({}, { status: 'rejected' })])).toMatchObject({
      measurementStatus: 'unmeasured',
      syncStatus: 'rejected',
    });
  });

  it('ignores an unsent reading of another day', () => {
    expect(overlayPerson({}, [createReadingWrite({ localDate: '2026-03-09' })])).toMatchObject({
      measurementStatus: 'unmeasured',
      syncStatus: undefined,
    });
  });

  it('keeps a fever after a later normal reading', () => {
    const readings = [createRosterReading({ id: 'fever', valueC: 38.4, isFever: true })];
    const write = createReadingWrite({ valueC: 36.8, measuredAt: `${TODAY}T08:00:00.000Z` });

    expect(overlayPerson({ readings }, [write])).toMatchObject({
      hasFever: true,
      maxValueC: 38.4,
      latestReading: { valueC: 36.8 },
    });
  });

  it('makes a person unmeasured when their only reading is deleted', () => {
    const write = createReadingWrite({}, { operation: 'delete' });
    const person = overlayPerson({ readings: [createRosterReading()] }, [write]);

    expect(person.measurementStatus).toBe('unmeasured');
  });

  it('counts an unsent absence as absent', () => {
    expect(overlayPerson({}, [], [absenceWrite]).measurementStatus).toBe('absent');
  });

  it('counts an absent person with a reading as measured', () => {
    expect(overlayPerson({ absence }, [createReadingWrite()]).measurementStatus).toBe('measured');
  });

  it('expects a reading again when an absence is ended', () => {
    const person = overlayPerson({ absence }, [], [{ ...absenceWrite, operation: 'delete' }]);

    expect(person.measurementStatus).toBe('unmeasured');
  });

  it('keeps the identity of a row without writes', () => {
    const ben = createRosterPerson('ben');
    const people = overlayPeople([ben], { date: TODAY, readingWrites: [createReadingWrite()] });

    expect(people[0]).toBe(ben);
  });
});

describe('alignRosterToDate', () => {
  const roster = {
    localDate: TODAY,
    dailyDeadline: '08:30',
    measurementWeekdays: [1, 2, 3, 4, 5],
    people: [
      createRosterPerson('mei', { readings: [createRosterReading({ isFever: true })] }),
      createRosterPerson('ben', { absence, measurementStatus: 'absent' }),
    ],
  };
  const listStatuses = (date) =>
    alignRosterToDate(roster, date, 'UTC').people.map((person) => person.measurementStatus);

  it('shows none of an earlier day’s readings as today’s', () => {
    const { people } = alignRosterToDate(roster, '2026-03-11', 'UTC');

    expect(countStatuses(people)).toMatchObject({ measuredCount: 0, feverCount: 0 });
  });

  it('keeps an absence that is still running', () => {
    expect(listStatuses('2026-03-11')).toEqual(['unknown', 'absent']);
  });

  it('drops an absence that has ended', () => {
    expect(listStatuses('2026-03-12')).toEqual(['unknown', 'unknown']);
  });

  it('requires no reading on a Sunday of a Monday-to-Friday group', () => {
    expect(listStatuses('2026-03-15')).toEqual(['notRequired', 'notRequired']);
  });
});

it('marks only the people who share a name as namesakes', () => {
  const people = ['Mei Lin', 'Ben', 'mei lin'].map((name) => createRosterPerson(name));

  expect(markNamesakes(people).map((person) => person.hasNamesake)).toEqual([
    true,
    undefined,
    true,
  ]);
});
