import Screen from '../components/common/Screen';
import TabHeader from '../components/common/TabHeader';

const ItinerariesScreen = () => <Screen header={<TabHeader title="Itineraries" />} />;

export default ItinerariesScreen;
