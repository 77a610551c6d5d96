import Screen from '../components/common/Screen';
import TabHeader from '../components/common/TabHeader';

const ChiefAdminHomeScreen = () => <Screen header={<TabHeader title="ChiefAdminHome" />} />;

export default ChiefAdminHomeScreen;
