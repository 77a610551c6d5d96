import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import AnnouncementAdminPanel from '../components/announcements/AnnouncementAdminPanel';
import AnnouncementArticle from '../components/announcements/AnnouncementArticle';
import EmptyState from '../components/common/EmptyState';
import QueryStatus from '../components/common/QueryStatus';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import { useAnnouncements } from '../hooks/useAnnouncements';
import { useDeviceServices } from '../hooks/useDeviceServices';
import { useMe } from '../hooks/useMe';
import { useGetAnnouncementQuery } from '../store/endpoints/announcementsApi';
import { markAnnouncementRead } from '../store/outbox/announcementThunks';

const AnnouncementDetailScreen = ({ navigation, route }) => {
  const { announcementId } = route.params;
  const dispatch = useDispatch();
  const { crashReporter } = useDeviceServices();
  const isChiefAdmin = useMe().person.role === 'chiefAdmin';
  const query = useGetAnnouncementQuery(announcementId);
  const listedAnnouncement = useAnnouncements().announcements.find(
    ({ id }) => id === announcementId,
  );
  // The list's copy opens at once and offline; the fetched one adds the readership.
  const announcement = query.currentData ?? listedAnnouncement;
  const [wasUnread] = useState(listedAnnouncement?.isRead === false);

  useEffect(() => {
    if (wasUnread) dispatch(markAnnouncementRead(announcementId)).catch(crashReporter.captureError);
  }, [wasUnread, announcementId, dispatch, crashReporter]);

  const renderContent = () => {
    if (query.error?.code === 'not_found') {
      return (
        <EmptyState
          icon="megaphone-outline"
          title="Announcement removed"
          message="A chief administrator has deleted it."
          actionLabel="Back to announcements"
          onAction={() => navigation.goBack()}
        />
      );
    }
    if (!announcement) return <QueryStatus query={query} />;
    return (
      <>
        <AnnouncementArticle announcement={announcement} />
        {isChiefAdmin && <AnnouncementAdminPanel announcement={announcement} />}
      </>
    );
  };

  return <Screen header={<ScreenHeader title="Announcement" />}>{renderContent()}</Screen>;
};

export default AnnouncementDetailScreen;
