import { filterRows, findRow, insertRows, updateRows } from './rows.js';
import { getDescendingPage, insertUniqueRow } from './syncedRows.js';

export function createMemoryAnnouncementRepository({
  accounts,
  announcementReads,
  announcements,
  people,
}) {
  const hasRead = (announcementId, personId) =>
    Boolean(findRow(announcementReads, { announcementId, personId }));

  function selectForReader(match, readerId) {
    return filterRows(announcements, match).map((announcement) => ({
      ...announcement,
      authorName: findRow(people, { id: announcement.authorId }).name,
      isRead: announcement.authorId === readerId || hasRead(announcement.id, readerId),
    }));
  }

  return {
    insert: (announcement) => insertUniqueRow(announcements, announcement),
    findById: (orgId, id, readerId) => selectForReader({ orgId, id }, readerId)[0],
    lockById: (orgId, id) => findRow(announcements, { orgId, id }),
    update: (orgId, id, changes) => updateRows(announcements, { orgId, id }, changes),
    markRead: (readMark) => insertRows(announcementReads, [readMark]),

    listPublished(orgId, readerId, paging) {
      const rows = selectForReader({ orgId, status: 'published', deleted: false }, readerId);
      return getDescendingPage(rows, ['pinned', 'publishedAt', 'id'], paging);
    },

    listDrafts(orgId, readerId, paging) {
      const rows = selectForReader({ orgId, status: 'draft', deleted: false }, readerId);
      return getDescendingPage(rows, ['updatedAt', 'id'], paging);
    },

    countReaders(orgId, { id, authorId }) {
      const audience = filterRows(people, { orgId, status: 'active' }).filter(
        (person) => person.id !== authorId && findRow(accounts, { personId: person.id }),
      );
      const readers = audience.filter((person) => hasRead(id, person.id));
      return { audienceCount: audience.length, readCount: readers.length };
    },
  };
}
