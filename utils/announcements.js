import { z } from 'zod';

import { MAX_ANNOUNCEMENT_BODY_LENGTH, MAX_ANNOUNCEMENT_TITLE_LENGTH } from '../data/limits';
import { createOptionalTextSchema, createRequiredTextSchema } from './fieldSchemas';

export const announcementSchema = z.object({
  title: createRequiredTextSchema(MAX_ANNOUNCEMENT_TITLE_LENGTH, 'Enter a title.'),
  body: createOptionalTextSchema(MAX_ANNOUNCEMENT_BODY_LENGTH),
  pinned: z.boolean(),
});

/** Returns the `count` most recently published announcements, keeping their order in the list. */
export const pickNewestAnnouncements = (announcements, count) => {
  const newest = [...announcements]
    .sort((first, second) => second.publishedAt.localeCompare(first.publishedAt))
    .slice(0, count);
  return announcements.filter((announcement) => newest.includes(announcement));
};

export const applyReadMarks = (announcements, readMarkWrites) => {
  const readIds = new Set(readMarkWrites.map(({ record }) => record.id));
  return announcements.map((announcement) =>
    readIds.has(announcement.id) ? { ...announcement, isRead: true } : announcement,
  );
};
