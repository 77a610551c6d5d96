import { useNavigation } from '@react-navigation/native';

import { useAnnouncements } from '../../hooks/useAnnouncements';
import { pickNewestAnnouncements } from '../../utils/announcements';
import RowGroup from '../common/RowGroup';
import SectionHeader from '../common/SectionHeader';
import AnnouncementRow from './AnnouncementRow';

const VISIBLE_COUNT = 2;

const LatestAnnouncements = () => {
  const navigation = useNavigation();
  const { announcements } = useAnnouncements();
  if (announcements.length === 0) return null;

  return (
    <>
      <SectionHeader
        title="Announcements"
        actionLabel="See all"
        onAction={() => navigation.navigate('Announcements')}
      />
      <RowGroup>
        {pickNewestAnnouncements(announcements, VISIBLE_COUNT).map((announcement) => (
          <AnnouncementRow key={announcement.id} announcement={announcement} />
        ))}
      </RowGroup>
    </>
  );
};

export default LatestAnnouncements;
