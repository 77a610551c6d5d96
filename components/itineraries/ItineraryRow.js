import { useToday } from '../../hooks/useToday';
import { formatDateRange } from '../../utils/dateFormat';
import { joinDetails } from '../../utils/text';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import Pill from '../status/Pill';
import RecordSyncPill from '../status/RecordSyncPill';

const ItineraryRow = ({ itinerary, onPress }) => {
  const dates = formatDateRange(itinerary.startDate, itinerary.endDate, useToday());

  return (
    <ListRow
      leading={<IconTile icon="airplane-outline" />}
      title={itinerary.place}
      titleAccessory={
        <>
          {itinerary.highRisk && <Pill tone="warning" icon="warning" label="High risk" />}
          <RecordSyncPill record={itinerary} />
        </>
      }
      subtitle={joinDetails(dates, itinerary.purpose)}
      hasChevron={Boolean(onPress)}
      onPress={onPress}
    />
  );
};

export default ItineraryRow;
