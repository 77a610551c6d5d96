import { describeRevisions, listChangedReadings, summariseRevisions } from './readingRevisions';

const CONTEXT = { today: '2026-03-10', timezone: 'UTC', viewerId: 'daniel' };

const createVersion = (valueC, fields) => ({
  valueC,
  isFever: valueC >= 37.5,
  method: 'ear',
  measuredAt: '2026-03-10T07:00:00Z',
  symptoms: [],
  note: '',
  ...fields,
});

const createRevision = (previous, action = 'edit') => ({
  action,
  previous,
  changedById: 'tom',
  changedByName: 'Tom',
});

const twiceEditedReading = {
  ...createVersion(36.5),
  revisions: [createRevision(createVersion(36.9)), createRevision(createVersion(38.4))],
};

describe('describeRevisions', () => {
  test('compares each version with the one that replaced it', () => {
    expect(describeRevisions(twiceEditedReading, CONTEXT).map(({ changes }) => changes)).toEqual([
      [{ label: 'Temperature', before: '36.9 °C', after: '36.5 °C' }],
      [{ label: 'Temperature', before: '38.4 °C (fever)', after: '36.9 °C' }],
    ]);
  });

  test('does not report reordered symptoms as a change', () => {
    const previous = createVersion(36.5, { symptoms: ['rash', 'cough'], note: 'Itchy' });
    const reading = {
      ...createVersion(36.5, { symptoms: ['cough', 'rash'] }),
      revisions: [createRevision(previous)],
    };

    expect(describeRevisions(reading, CONTEXT)[0].changes).toEqual([
      { label: 'Note', before: '“Itchy”', after: 'none' },
    ]);
  });
});

describe('summariseRevisions', () => {
  test('quotes a fever that two edits have replaced', () => {
    expect(summariseRevisions(twiceEditedReading, CONTEXT)).toBe(
      'Edited by Tom · was 38.4 °C (fever)',
    );
  });

  test('names who deleted a reading', () => {
    const version = createVersion(38.4);

    expect(
      summariseRevisions({ ...version, revisions: [createRevision(version, 'delete')] }, CONTEXT),
    ).toBe('Deleted by Tom');
  });
});

test('listChangedReadings merges recent edits with deletions, last changed first', () => {
  const readings = [
    { id: 'unchanged', localDate: '2026-03-10', updatedAt: '2026-03-10T07:00Z' },
    { id: 'edited', isEdited: true, localDate: '2026-03-09', updatedAt: '2026-03-09T07:00Z' },
    { id: 'old', isEdited: true, localDate: '2026-01-09', updatedAt: '2026-01-09T07:00Z' },
  ];
  const deletedReadings = [
    { id: 'deleted', localDate: '2025-12-01', updatedAt: '2026-03-10T06:00Z' },
  ];

  expect(listChangedReadings(readings, deletedReadings, CONTEXT.today).map(({ id }) => id)).toEqual(
    ['deleted', 'edited'],
  );
});
