import { useGetAnnouncementsInfiniteQuery } from '../store/endpoints/announcementsApi';
import { usePagedItems } from './usePagedItems';

export const useUnreadAnnouncementCount = () =>
  usePagedItems(useGetAnnouncementsInfiniteQuery().data).filter(({ isRead }) => !isRead).length;
