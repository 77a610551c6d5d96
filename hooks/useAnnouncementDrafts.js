import { useMemo } from 'react';

import { useGetAnnouncementDraftsQuery } from '../store/endpoints/announcementsApi';
import { applyLocalWrites } from '../utils/outboxOverlay';
import { useLocalWrites } from './useLocalWrites';
import { useMe } from './useMe';

/** Returns the drafts with the outbox overlaid, last edited first. Only a chief administrator has any. */
export const useAnnouncementDrafts = () => {
  const skip = useMe().person.role !== 'chiefAdmin';
  const { data } = useGetAnnouncementDraftsQuery(undefined, { skip });
  const writes = useLocalWrites('announcementDraft', data);

  return useMemo(() => {
    if (skip) return [];
    return applyLocalWrites(data?.items ?? [], writes)
      .filter(({ status }) => status === 'draft')
      .sort((first, second) => second.updatedAt.localeCompare(first.updatedAt));
  }, [skip, data, writes]);
};
