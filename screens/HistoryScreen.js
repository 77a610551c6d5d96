import Screen from '../components/common/Screen';
import TabHeader from '../components/common/TabHeader';

const HistoryScreen = () => <Screen header={<TabHeader title="History" />} />;

export default HistoryScreen;
