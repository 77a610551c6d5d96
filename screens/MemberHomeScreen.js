import { useDispatch } from 'react-redux';

import LatestAnnouncements from '../components/announcements/LatestAnnouncements';
import GreetingHeader from '../components/common/GreetingHeader';
import IconTile from '../components/common/IconTile';
import ListRow from '../components/common/ListRow';
import RowGroup from '../components/common/RowGroup';
import Screen from '../components/common/Screen';
import StaleDataBanner from '../components/common/StaleDataBanner';
import FeverAdviceCard from '../components/home/FeverAdviceCard';
import LatestReadingCard from '../components/home/LatestReadingCard';
import RecentDaysCard from '../components/home/RecentDaysCard';
import RemindedBanner from '../components/home/RemindedBanner';
import UnmeasuredHero from '../components/home/UnmeasuredHero';
import SyncBanner from '../components/outbox/SyncBanner';
import { GUIDANCE_AUTHORITY_ABBREVIATION } from '../data/guidance';
import { useDayStatus } from '../hooks/useDayStatus';
import { useMe } from '../hooks/useMe';
import { useRefreshWhileVisible } from '../hooks/useRefreshWhileVisible';
import { useTimezoneName } from '../hooks/useTimezoneName';
import { api } from '../store/api';
import { syncOutbox } from '../store/outbox/outboxThunks';
import { joinDetails } from '../utils/text';

const MemberHomeScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const { person, organisation, group } = useMe();
  const timezoneName = useTimezoneName();
  const { status, readings, query } = useDayStatus();
  useRefreshWhileVisible(query.refetch, { shouldPoll: true });

  const subtitle = joinDetails(
    group?.name,
    organisation.isPersonal ? 'Your temperature log' : organisation.name,
    timezoneName,
  );

  const handleRefresh = () => {
    dispatch(syncOutbox());
    dispatch(api.util.invalidateTags(['Me', 'MyStatus', 'Announcements']));
    return query.refetch();
  };
  const handleRecord = () => navigation.navigate('RecordTemperature');
  const handleOpenReading = (reading) =>
    navigation.navigate('ReadingDetail', { readingId: reading.id, reading });

  return (
    <Screen onRefresh={handleRefresh}>
      <GreetingHeader
        name={person.name}
        subtitle={subtitle}
        onAvatarPress={() => navigation.navigate('Settings')}
      />
      <SyncBanner updatedAtMs={query.fulfilledTimeStamp} />
      <StaleDataBanner query={query} offlineMessage={null} />
      {status.remindedAt && <RemindedBanner remindedAt={status.remindedAt} />}
      {status.latestReading ? (
        <LatestReadingCard
          status={status}
          onOpenReading={handleOpenReading}
          onRecord={handleRecord}
        />
      ) : (
        <UnmeasuredHero status={status} onRecord={handleRecord} />
      )}
      {status.highestFeverReading && (
        <FeverAdviceCard feverThresholdC={status.highestFeverReading.feverThresholdC} />
      )}
      <RecentDaysCard readings={readings} onPress={() => navigation.navigate('History')} />
      <LatestAnnouncements />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="shield-checkmark" />}
          title="Fever guidance"
          subtitle={`When to stay home and when to get care, from the ${GUIDANCE_AUTHORITY_ABBREVIATION}.`}
          hasChevron
          onPress={() => navigation.navigate('Guidance')}
        />
      </RowGroup>
    </Screen>
  );
};

export default MemberHomeScreen;
