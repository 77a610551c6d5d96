import { useDispatch } from 'react-redux';

import TemperatureChartCard from '../components/chart/TemperatureChartCard';
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import getQueryState from '../components/common/getQueryState';
import IconButton from '../components/common/IconButton';
import QueryList from '../components/common/QueryList';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import SectionHeader from '../components/common/SectionHeader';
import RecentItineraries from '../components/itineraries/RecentItineraries';
import ChangedReadings from '../components/member/ChangedReadings';
import MemberOverview from '../components/member/MemberOverview';
import ReadingRow from '../components/readings/ReadingRow';
import { useChartPages } from '../hooks/useChartPages';
import { useMe } from '../hooks/useMe';
import { useMember } from '../hooks/useMember';
import { useTimezoneName } from '../hooks/useTimezoneName';
import { api } from '../store/api';
import { getSubject } from '../utils/roster';

const OFFLINE_MESSAGE =
  'You’re offline. Their full history needs a connection, but you can still fill in.';

const ACCESS_ERROR_MESSAGES = {
  not_found: 'This person is no longer in your organisation.',
  out_of_scope: 'This person isn’t in a group that you manage.',
};

const renderReading = ({ item }) => <ReadingRow reading={item} isDateShown />;

const MemberDetailScreen = ({ navigation, route }) => {
  const dispatch = useDispatch();
  const viewer = useMe().person;
  const { person, day, history, deletedQuery, accessError } = useMember(route.params.person);
  const { query, readings, countedReadings } = history;
  const pageStatus = useChartPages(query);
  const timezoneName = useTimezoneName();
  const { data, isLoading, isFailed, isOffline } = getQueryState(query);
  // The status is unknown offline, where the server decides once the entry is sent.
  const isActive = (person.status ?? 'active') === 'active';
  const isViewer = person.id === viewer.id;

  if (accessError) {
    return (
      <Screen header={<ScreenHeader title="Member" />}>
        <EmptyState
          icon="lock-closed-outline"
          tone="neutral"
          title="No longer available to you"
          message={ACCESS_ERROR_MESSAGES[accessError.code]}
          actionLabel="Go back"
          onAction={() => navigation.goBack()}
        />
      </Screen>
    );
  }

  const handleRefresh = () => {
    dispatch(api.util.invalidateTags(['People', 'Itineraries', 'Reading']));
    return Promise.all([query.refetch(), deletedQuery.refetch()]);
  };

  const editButton = viewer.role === 'chiefAdmin' && (
    <IconButton
      icon="pencil"
      label="Edit person"
      size={20}
      tone="primary"
      onPress={() => navigation.navigate('PersonForm', { personId: person.id })}
    />
  );

  const recordButton = isActive && (
    <Button
      icon="create-outline"
      label={isViewer ? 'Record temperature' : 'Fill in for this person'}
      onPress={() => navigation.navigate('RecordTemperature', { subject: getSubject(person) })}
    />
  );

  // Offline, the screen stays useful without the history, so that is not shown as a failure.
  const isHistoryOffline = isFailed && isOffline;

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="Member" right={editButton} />}
      footer={recordButton}
    >
      <QueryList
        query={isHistoryOffline ? { data: [], error: query.error } : query}
        items={readings}
        renderItem={renderReading}
        onRefresh={handleRefresh}
        staleMessage={isHistoryOffline ? OFFLINE_MESSAGE : undefined}
        header={
          <>
            <MemberOverview person={person} day={day} isActive={isActive} isLoading={isLoading} />
            {(isLoading || countedReadings.length > 0) && (
              <TemperatureChartCard readings={countedReadings} pageStatus={pageStatus} />
            )}
            {!isFailed && <RecentItineraries personId={person.id} />}
            {data && <ChangedReadings readings={countedReadings} deletedQuery={deletedQuery} />}
            <SectionHeader title="Readings" detail={timezoneName} />
          </>
        }
        empty={
          data && (
            <EmptyState
              isCompact
              icon="thermometer-outline"
              title="No readings yet"
              message={isActive ? 'Fill in their first one below.' : undefined}
            />
          )
        }
      />
    </Screen>
  );
};

export default MemberDetailScreen;
