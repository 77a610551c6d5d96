import { useMemo } from 'react';

import TemperatureChartCard from '../components/chart/TemperatureChartCard';
import EmptyState from '../components/common/EmptyState';
import QueryList from '../components/common/QueryList';
import Screen from '../components/common/Screen';
import TabOrStackHeader from '../components/common/TabOrStackHeader';
import SyncBanner from '../components/outbox/SyncBanner';
import ReadingRow from '../components/readings/ReadingRow';
import TimezoneNote from '../components/readings/TimezoneNote';
import { useChartPages } from '../hooks/useChartPages';
import { useMyReadings } from '../hooks/usePersonReadings';
import { useRefreshWhileVisible } from '../hooks/useRefreshWhileVisible';
import { useToday } from '../hooks/useToday';
import { groupReadingsByDate } from '../utils/readingSections';

const renderReading = ({ item }) => <ReadingRow reading={item} />;

const HistoryScreen = ({ navigation }) => {
  const today = useToday();
  const { query, readings, countedReadings } = useMyReadings();
  const pageStatus = useChartPages(query);
  const sections = useMemo(() => groupReadingsByDate(readings, today), [readings, today]);
  useRefreshWhileVisible(query.refetch);

  return (
    <Screen header={<TabOrStackHeader title="My history" />} isScrollable={false}>
      <QueryList
        query={query}
        sections={sections}
        renderItem={renderReading}
        staleMessage={null}
        header={
          <>
            <SyncBanner updatedAtMs={query.fulfilledTimeStamp} />
            {(countedReadings.length > 0 || pageStatus === 'loading') && (
              <TemperatureChartCard readings={countedReadings} pageStatus={pageStatus} />
            )}
            {readings.length > 0 && <TimezoneNote />}
          </>
        }
        empty={
          <EmptyState
            icon="thermometer-outline"
            title="No readings yet"
            message="Tap Record temperature to add your first one."
            actionLabel="Record temperature"
            onAction={() => navigation.navigate('RecordTemperature', {})}
          />
        }
      />
    </Screen>
  );
};

export default HistoryScreen;
