import { useToday } from '../../hooks/useToday';
import { useGetPersonItinerariesQuery } from '../../store/endpoints/itinerariesApi';
import { addDays } from '../../utils/dates';
import AppText from '../common/AppText';
import Card from '../common/Card';
import RowGroup from '../common/RowGroup';
import SectionHeader from '../common/SectionHeader';
import SkeletonRows from '../common/SkeletonRows';
import ItineraryRow from './ItineraryRow';

const RECENT_DAY_COUNT = 14;

/** Another person's itineraries that overlap the last 14 days. */
const RecentItineraries = ({ personId }) => {
  const today = useToday();
  const from = addDays(today, 1 - RECENT_DAY_COUNT);
  const { currentData, isError } = useGetPersonItinerariesQuery({ personId, from, to: today });

  const renderContent = () => {
    if (!currentData && !isError) return <SkeletonRows rowCount={1} />;
    if (!currentData?.items.length) {
      return (
        <Card>
          <AppText variant="small" tone="secondary">
            {currentData ? 'No trips or activities recorded.' : 'Itineraries couldn’t be loaded.'}
          </AppText>
        </Card>
      );
    }
    return (
      <RowGroup>
        {currentData.items.map((itinerary) => (
          <ItineraryRow key={itinerary.id} itinerary={itinerary} />
        ))}
      </RowGroup>
    );
  };

  return (
    <>
      <SectionHeader title="Itineraries" detail={`Last ${RECENT_DAY_COUNT} days`} />
      {renderContent()}
    </>
  );
};

export default RecentItineraries;
