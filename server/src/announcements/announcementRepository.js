import { aliasColumns, toRow } from '../database/rows.js';

const COLUMNS = aliasColumns('announcements', [
  'id',
  'orgId',
  'authorId',
  'title',
  'body',
  'pinned',
  'status',
  'publishedAt',
  'deleted',
  'createdAt',
  'updatedAt',
]);

const AFTER_PUBLISHED = `(pinned < :pinned OR (pinned = :pinned AND (published_at < :publishedAt
  OR (published_at = :publishedAt AND announcements.id < :id))))`;
const AFTER_DRAFT = `(announcements.updated_at < :updatedAt
  OR (announcements.updated_at = :updatedAt AND announcements.id < :id))`;

export function createAnnouncementRepository(database) {
  const queryAnnouncements = (orgId) =>
    database('announcements').where('announcements.org_id', orgId);

  /** Runs `query`, adding the author's name and whether `readerId` has read each announcement. */
  async function selectForReader(query, readerId) {
    const rows = await query
      .join('people', 'people.id', 'author_id')
      .leftJoin('announcement_reads', (join) =>
        join.on('announcement_id', 'announcements.id').andOnVal('person_id', readerId),
      )
      .select({ ...COLUMNS, authorName: 'people.name', readAt: 'read_at' });
    return rows.map(({ readAt, ...announcement }) => ({
      ...announcement,
      isRead: readAt !== null || announcement.authorId === readerId,
    }));
  }

  function queryPage(orgId, status, limit) {
    return queryAnnouncements(orgId)
      .where({ deleted: false, 'announcements.status': status })
      .limit(limit);
  }

  return {
    async insert(announcement) {
      await database('announcements').insert(toRow(announcement));
    },

    async findById(orgId, id, readerId) {
      const query = queryAnnouncements(orgId).where('announcements.id', id);
      const [announcement] = await selectForReader(query, readerId);
      return announcement;
    },

    lockById(orgId, id) {
      return queryAnnouncements(orgId).where({ id }).forUpdate().first(COLUMNS);
    },

    listPublished(orgId, readerId, { after, limit }) {
      const query = queryPage(orgId, 'published', limit);
      if (after) query.whereRaw(AFTER_PUBLISHED, after);
      query.orderByRaw('pinned DESC, published_at DESC, announcements.id DESC');
      return selectForReader(query, readerId);
    },

    listDrafts(orgId, readerId, { after, limit }) {
      const query = queryPage(orgId, 'draft', limit);
      if (after) query.whereRaw(AFTER_DRAFT, after);
      query.orderByRaw('announcements.updated_at DESC, announcements.id DESC');
      return selectForReader(query, readerId);
    },

    async update(orgId, id, changes) {
      await queryAnnouncements(orgId).where({ id }).update(toRow(changes));
    },

    async markRead(readMark) {
      await database('announcement_reads').insert(toRow(readMark)).onConflict().merge(['read_at']);
    },

    /** Counts the active people with a sign-in, except the author, and the readers among them. */
    countReaders(orgId, { id, authorId }) {
      return database('people')
        .join('accounts', 'accounts.person_id', 'people.id')
        .leftJoin('announcement_reads', (join) =>
          join.on('announcement_reads.person_id', 'people.id').andOnVal('announcement_id', id),
        )
        .where({ 'people.org_id': orgId, 'people.status': 'active' })
        .whereNot('people.id', authorId)
        .count({ audienceCount: '*', readCount: 'read_at' })
        .first();
    },
  };
}
