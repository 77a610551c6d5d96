import { useMemo } from 'react';

import { useGetAnnouncementsInfiniteQuery } from '../store/endpoints/announcementsApi';
import { applyReadMarks } from '../utils/announcements';
import { useLocalWrites } from './useLocalWrites';
import { usePagedItems } from './usePagedItems';

/** Returns the published announcements with unsent read marks applied. */
export const useAnnouncements = ({ refetchOnMountOrArgChange = false } = {}) => {
  const query = useGetAnnouncementsInfiniteQuery(undefined, { refetchOnMountOrArgChange });
  const storedAnnouncements = usePagedItems(query.data);
  const readMarkWrites = useLocalWrites('announcementRead', query.data);
  const announcements = useMemo(
    () => applyReadMarks(storedAnnouncements, readMarkWrites),
    [storedAnnouncements, readMarkWrites],
  );
  return { query, announcements };
};
