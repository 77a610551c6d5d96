import Screen from '../components/common/Screen';
import TabHeader from '../components/common/TabHeader';

const MemberHomeScreen = () => <Screen header={<TabHeader title="MemberHome" />} />;

export default MemberHomeScreen;
