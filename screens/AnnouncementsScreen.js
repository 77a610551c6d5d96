import Screen from '../components/common/Screen';
import TabHeader from '../components/common/TabHeader';

const AnnouncementsScreen = () => <Screen header={<TabHeader title="Announcements" />} />;

export default AnnouncementsScreen;
