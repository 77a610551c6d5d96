import Screen from '../components/common/Screen';
import TabHeader from '../components/common/TabHeader';

const RecordsScreen = () => <Screen header={<TabHeader title="Records" />} />;

export default RecordsScreen;
