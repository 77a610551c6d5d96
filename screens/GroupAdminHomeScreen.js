import Screen from '../components/common/Screen';
import TabHeader from '../components/common/TabHeader';

const GroupAdminHomeScreen = () => <Screen header={<TabHeader title="GroupAdminHome" />} />;

export default GroupAdminHomeScreen;
