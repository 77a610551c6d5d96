import { pickNewestAnnouncements } from './announcements';

test('picks the newest announcements even when an older one is pinned above them', () => {
  const announcements = [
    { id: 'pinned', publishedAt: '2026-11-01T09:00:00.000Z' },
    { id: 'newest', publishedAt: '2027-01-11T09:00:00.000Z' },
    { id: 'second', publishedAt: '2027-01-08T09:00:00.000Z' },
  ];
  expect(pickNewestAnnouncements(announcements, 2).map(({ id }) => id)).toEqual([
    'newest',
    'second',
  ]);
});
