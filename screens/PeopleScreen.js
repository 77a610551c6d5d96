import Screen from '../components/common/Screen';
import TabHeader from '../components/common/TabHeader';

const PeopleScreen = () => <Screen header={<TabHeader title="People" />} />;

export default PeopleScreen;
