import { OUTBOX_KINDS } from '../store/outbox/outboxKinds';
import { describeEntry, isEntryEditable } from './outboxEntries';

const CONTEXT = { today: '2026-03-10', timezone: 'Europe/Rome' };
const DATES = { startDate: '2026-03-10', endDate: '2026-03-12' };
const RECORDS = {
  reading: {
    valueC: 37,
    method: 'ear',
    measuredAt: '2026-03-10T06:42:00Z',
    localDate: '2026-03-10',
    isProxy: true,
    personName: 'Ben',
  },
  itinerary: { place: 'Lisbon', ...DATES },
  announcementDraft: { title: 'Trip' },
  announcementRead: {},
  absence: { personName: 'Ben', reason: 'sick', ...DATES },
};

describe('describeEntry', () => {
  it('names every operation of every kind', () => {
    const titles = Object.entries(OUTBOX_KINDS).flatMap(([kind, { requests }]) =>
      Object.keys(requests).map(
        (operation) => describeEntry({ kind, operation, record: RECORDS[kind] }, CONTEXT).title,
      ),
    );
    expect(titles).toEqual([
      '37.0 °C for Ben',
      'Delete 37.0 °C for Ben',
      'Lisbon',
      'Delete Lisbon',
      'Trip',
      'Delete Trip',
      'Announcement marked as read',
      'Ben is away',
      'Ben is back',
    ]);
  });

  it('gives a reading’s time in the organisation’s timezone', () => {
    const entry = { kind: 'reading', operation: 'save', record: RECORDS.reading };
    expect(describeEntry(entry, CONTEXT).details).toBe('Today, 07:42 · Ear');
  });
});

describe('isEntryEditable', () => {
  it.each([
    ['reading', 'save', 'member', true],
    ['reading', 'delete', 'member', false],
    ['announcementRead', 'save', 'member', false],
    ['announcementDraft', 'save', 'chiefAdmin', true],
    ['announcementDraft', 'save', 'groupAdmin', false],
    ['absence', 'save', 'member', false],
  ])('for a %s %s and the role %s is %s', (kind, operation, role, isExpectedEditable) => {
    expect(isEntryEditable({ kind, operation }, role)).toBe(isExpectedEditable);
  });
});
