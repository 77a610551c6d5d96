import { useAnnouncements } from './useAnnouncements';

export const useUnreadAnnouncementCount = () =>
  useAnnouncements().announcements.filter(({ isRead }) => !isRead).length;
