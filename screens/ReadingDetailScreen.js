import EmptyState from '../components/common/EmptyState';
import QueryContent from '../components/common/QueryContent';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import StaleDataBanner from '../components/common/StaleDataBanner';
import ReadingActions from '../components/readings/ReadingActions';
import ReadingFields from '../components/readings/ReadingFields';
import ReadingPersonLink from '../components/readings/ReadingPersonLink';
import ReadingRevisions from '../components/readings/ReadingRevisions';
import ReadingSummaryCard from '../components/readings/ReadingSummaryCard';
import Banner from '../components/status/Banner';
import { useMe } from '../hooks/useMe';
import { useReading } from '../hooks/useReading';
import { isAccessError } from '../services/ApiError';
import { getRejectionReason } from '../utils/outboxEntries';

const MISSING_READING_STATES = {
  not_found: {
    icon: 'trash-outline',
    title: 'Reading deleted',
    message: 'It no longer counts and has left the history.',
  },
  out_of_scope: {
    icon: 'lock-closed-outline',
    title: 'No longer available to you',
    message: 'This person isn’t in a group that you manage.',
  },
};

const ReadingDetailScreen = ({ navigation, route }) => {
  const viewerId = useMe().person.id;
  const { query, reading, unsentEntry } = useReading(route.params.readingId, route.params.reading);
  const isRejected = unsentEntry?.status === 'rejected';
  const hasRevisions = query.currentData?.revisions?.length > 0;

  const renderPlaceholder = () => {
    if (!isAccessError(query.error)) return <QueryContent query={query} />;
    return (
      <EmptyState
        {...MISSING_READING_STATES[query.error.code]}
        tone="neutral"
        actionLabel="Go back"
        onAction={() => navigation.goBack()}
      />
    );
  };

  const renderReading = () => (
    <>
      {!unsentEntry && <StaleDataBanner query={query} />}
      {isRejected && (
        <Banner
          tone="danger"
          title={unsentEntry.operation === 'delete' ? 'Not deleted' : 'Not saved'}
          message={getRejectionReason(unsentEntry)}
          actionLabel="Review"
          onAction={() => navigation.navigate('Unsent')}
        />
      )}
      {reading.deleted && (
        <Banner
          tone="danger"
          icon="trash"
          title="This reading was deleted"
          message="It doesn’t count in statuses, charts or reports."
        />
      )}
      {reading.personId !== viewerId && <ReadingPersonLink reading={reading} />}
      <ReadingSummaryCard reading={reading} />
      <ReadingFields reading={reading} />
      {hasRevisions && <ReadingRevisions reading={query.currentData} />}
      {!reading.deleted && !isRejected && <ReadingActions reading={reading} />}
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title="Reading" />}
      onRefresh={query.isUninitialized ? undefined : query.refetch}
    >
      {reading ? renderReading() : renderPlaceholder()}
    </Screen>
  );
};

export default ReadingDetailScreen;
