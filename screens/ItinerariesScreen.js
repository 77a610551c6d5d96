import { useCallback, useMemo } from 'react';

import EmptyState from '../components/common/EmptyState';
import FloatingButton from '../components/common/FloatingButton';
import QueryList from '../components/common/QueryList';
import Screen from '../components/common/Screen';
import TabOrStackHeader from '../components/common/TabOrStackHeader';
import ItineraryRow from '../components/itineraries/ItineraryRow';
import SyncBanner from '../components/outbox/SyncBanner';
import { useLocalWrites } from '../hooks/useLocalWrites';
import { usePagedItems } from '../hooks/usePagedItems';
import { useRefreshWhileVisible } from '../hooks/useRefreshWhileVisible';
import { useToday } from '../hooks/useToday';
import { useGetMyItinerariesInfiniteQuery } from '../store/endpoints/itinerariesApi';
import { groupItineraries } from '../utils/itineraries';
import { applyLocalWrites } from '../utils/outboxOverlay';

const ItinerariesScreen = ({ navigation }) => {
  const today = useToday();
  const query = useGetMyItinerariesInfiniteQuery();
  const storedItineraries = usePagedItems(query.data);
  const writes = useLocalWrites('itinerary', query.data);
  useRefreshWhileVisible(query.refetch);

  const sections = useMemo(
    () => groupItineraries(applyLocalWrites(storedItineraries, writes), today),
    [storedItineraries, writes, today],
  );

  const renderItem = useCallback(
    ({ item: itinerary }) => (
      <ItineraryRow
        itinerary={itinerary}
        onPress={() => navigation.navigate('ItineraryForm', { itinerary })}
      />
    ),
    [navigation],
  );

  const openForm = () => navigation.navigate('ItineraryForm');
  const hasFloatingButton = !(sections.length === 0 && query.data);

  return (
    <Screen
      isScrollable={false}
      header={<TabOrStackHeader title="Itineraries" />}
      floatingAction={
        hasFloatingButton && <FloatingButton label="Add itinerary" icon="add" onPress={openForm} />
      }
    >
      <QueryList
        query={query}
        sections={sections}
        renderItem={renderItem}
        hasFloatingButton={hasFloatingButton}
        header={<SyncBanner updatedAtMs={query.fulfilledTimeStamp} />}
        staleMessage={null}
        empty={
          <EmptyState
            icon="airplane-outline"
            title="No itineraries yet"
            message="Note trips and crowded events, so that there is a record if you fall ill."
            actionLabel="Add itinerary"
            onAction={openForm}
          />
        }
      />
    </Screen>
  );
};

export default ItinerariesScreen;
