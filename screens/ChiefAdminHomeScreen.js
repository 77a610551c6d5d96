import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import EmptyState from '../components/common/EmptyState';
import GreetingHeader from '../components/common/GreetingHeader';
import QueryList from '../components/common/QueryList';
import Screen from '../components/common/Screen';
import SectionHeader from '../components/common/SectionHeader';
import Skeleton from '../components/common/Skeleton';
import CurrentUserStatusCard from '../components/home/CurrentUserStatusCard';
import SyncBanner from '../components/outbox/SyncBanner';
import StatusTiles from '../components/status/StatusTiles';
import FirstSteps from '../components/summary/FirstSteps';
import GroupSummaryRow from '../components/summary/GroupSummaryRow';
import SummaryHero from '../components/summary/SummaryHero';
import SummaryShortcuts from '../components/summary/SummaryShortcuts';
import { ROLE_LABELS } from '../data/labels';
import { useMe } from '../hooks/useMe';
import { useRefreshWhileVisible } from '../hooks/useRefreshWhileVisible';
import { useToday } from '../hooks/useToday';
import { selectNowMs } from '../store/deviceSlice';
import { useGetDailySummaryQuery } from '../store/endpoints/summaryApi';
import { radius } from '../theme/tokens';
import { listGroupRows } from '../utils/dailySummary';

const HERO_HEIGHT = 116;

const getRowKey = (row) => row.groupId ?? 'none';
const renderRow = ({ item }) => <GroupSummaryRow row={item} />;

const ChiefAdminHomeScreen = ({ navigation }) => {
  const { person } = useMe();
  const today = useToday();
  const nowMs = useSelector(selectNowMs);
  const query = useGetDailySummaryQuery();
  useRefreshWhileVisible(query.refetch, { shouldPoll: true });

  const summary = query.data;
  const todaySummary = summary?.localDate >= today ? summary : undefined;
  const isNewOrganisation = summary?.personCount === 1;
  const rows = useMemo(
    () => (summary ? listGroupRows(summary, { today, nowMs }) : []),
    [summary, today, nowMs],
  );

  const header = (
    <>
      <GreetingHeader
        name={person.name}
        subtitle={ROLE_LABELS[person.role]}
        onAvatarPress={() => navigation.navigate('Settings')}
      />
      <SyncBanner updatedAtMs={query.fulfilledTimeStamp} />
      {todaySummary || query.error ? (
        <SummaryHero summary={todaySummary} />
      ) : (
        <Skeleton height={HERO_HEIGHT} borderRadius={radius.hero} />
      )}
      <StatusTiles
        counts={todaySummary?.counts}
        onSelect={(filter) => navigation.navigate('OrganisationRoster', { filter })}
      />
      {isNewOrganisation && <FirstSteps groupIds={rows.flatMap(({ groupId }) => groupId ?? [])} />}
      <CurrentUserStatusCard />
      <SummaryShortcuts />
      {rows.length > 0 && <SectionHeader title="Groups" detail="Needing attention first" />}
    </>
  );

  return (
    <Screen isScrollable={false}>
      <QueryList
        query={query}
        items={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        header={header}
        staleMessage={null}
        empty={
          isNewOrganisation ? null : (
            <EmptyState
              isCompact
              icon="albums-outline"
              title="No groups yet"
              message="Add a class or team to follow its progress here."
              actionLabel="Add a group"
              onAction={() => navigation.navigate('GroupForm')}
            />
          )
        }
      />
    </Screen>
  );
};

export default ChiefAdminHomeScreen;
