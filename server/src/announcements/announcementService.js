import { isChiefAdmin } from '../access/access.js';
import { ApiError, assertFound } from '../errors.js';
import { createPage, decodeCursor } from '../http/paging.js';
import { insertIfAbsent } from '../sync/insertIfAbsent.js';
import { capUpdatedAt, isStaleWrite } from '../sync/lastWriteWins.js';

/** Returns the editable fields of `input`, validated and trimmed. */
function parseValues({ title, body, pinned = false, status, publishedAt }, now) {
  const isPublished = status === 'published';
  if (isPublished && body.trim() === '') {
    const message = 'body must not be blank when status is published';
    throw new ApiError('validation_failed', message, { field: 'body' });
  }
  return {
    title: title.trim(),
    body: body.trim(),
    pinned,
    status,
    publishedAt: isPublished ? (publishedAt ?? now) : null,
  };
}

/** A draft queued on another phone must not unpublish what people have already read. */
function isLateDraftWrite(announcement, input) {
  return announcement.status === 'published' && input.status === 'draft';
}

async function lockAnnouncement(transaction, caller, id) {
  return assertFound(
    await transaction.announcements.lockById(caller.orgId, id),
    'Announcement',
    id,
  );
}

export function createAnnouncementService({ repositories, runInTransaction, clock }) {
  const { announcements } = repositories;

  /** Returns the announcement, deleted or not. A draft exists for chief administrators only. */
  async function findVisibleAnnouncement(caller, id) {
    const announcement = await announcements.findById(caller.orgId, id, caller.personId);
    return announcement?.status === 'published' || isChiefAdmin(caller) ? announcement : undefined;
  }

  async function listDrafts(caller, { cursor, limit }) {
    if (!isChiefAdmin(caller)) {
      throw new ApiError('out_of_scope', 'status=draft requires the role chiefAdmin');
    }
    const sortKey = decodeCursor(cursor, ['instant', 'id']);
    const drafts = await announcements.listDrafts(caller.orgId, caller.personId, {
      after: sortKey && { updatedAt: sortKey[0], id: sortKey[1] },
      limit: limit + 1,
    });
    return createPage(drafts, limit, ({ updatedAt, id }) => [updatedAt, id]);
  }

  async function listPublished(caller, { cursor, limit }) {
    const sortKey = decodeCursor(cursor, ['boolean', 'instant', 'id']);
    const published = await announcements.listPublished(caller.orgId, caller.personId, {
      after: sortKey && { pinned: sortKey[0], publishedAt: sortKey[1], id: sortKey[2] },
      limit: limit + 1,
    });
    return createPage(published, limit, ({ pinned, publishedAt, id }) => [pinned, publishedAt, id]);
  }

  function listAnnouncements(caller, query) {
    return query.status === 'draft' ? listDrafts(caller, query) : listPublished(caller, query);
  }

  async function getAnnouncement(caller, id) {
    const announcement = await findVisibleAnnouncement(caller, id);
    assertFound(announcement?.deleted ? undefined : announcement, 'Announcement', id);
    if (!isChiefAdmin(caller)) return announcement;
    return { ...announcement, ...(await announcements.countReaders(caller.orgId, announcement)) };
  }

  async function updateAnnouncement(caller, id, input) {
    await runInTransaction(async (transaction) => {
      const announcement = await lockAnnouncement(transaction, caller, id);
      if (isStaleWrite(announcement, input.updatedAt) || isLateDraftWrite(announcement, input))
        return;

      const now = clock.now();
      await transaction.announcements.update(caller.orgId, id, {
        ...parseValues({ ...announcement, ...input }, now),
        updatedAt: capUpdatedAt(input.updatedAt, now),
      });
    });
    return findVisibleAnnouncement(caller, id);
  }

  /** Creates the announcement, or applies `input` as an edit when its id exists. */
  async function saveAnnouncement(caller, input) {
    const { id } = input;
    const now = clock.now();
    const announcement = {
      id,
      orgId: caller.orgId,
      authorId: caller.personId,
      ...parseValues(input, now),
      deleted: false,
      createdAt: now,
      updatedAt: capUpdatedAt(input.updatedAt, now),
    };
    const isCreated = await insertIfAbsent(() => announcements.insert(announcement));

    const storedAnnouncement = await findVisibleAnnouncement(caller, id);
    if (!storedAnnouncement) {
      throw new ApiError('id_conflict', `Announcement id ${id} belongs to another record`);
    }
    if (isCreated) return { isCreated, announcement: storedAnnouncement };
    const repeatedInput = { ...input, pinned: announcement.pinned };
    return { isCreated, announcement: await updateAnnouncement(caller, id, repeatedInput) };
  }

  function deleteAnnouncement(caller, id) {
    return runInTransaction(async (transaction) => {
      await lockAnnouncement(transaction, caller, id);
      await transaction.announcements.update(caller.orgId, id, { deleted: true });
    });
  }

  /** Also succeeds for a deleted announcement, because the mark may have been queued offline. */
  async function markAnnouncementRead(caller, id) {
    const announcement = assertFound(await findVisibleAnnouncement(caller, id), 'Announcement', id);
    if (announcement.status !== 'published' || announcement.isRead) return;
    await announcements.markRead({
      announcementId: id,
      personId: caller.personId,
      readAt: clock.now(),
    });
  }

  return {
    listAnnouncements,
    getAnnouncement,
    saveAnnouncement,
    updateAnnouncement,
    deleteAnnouncement,
    markAnnouncementRead,
  };
}
