import { useSelector } from 'react-redux';

import EmptyState from '../components/common/EmptyState';
import QueryStatus from '../components/common/QueryStatus';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import StaleDataBanner from '../components/common/StaleDataBanner';
import ReadingActions from '../components/readings/ReadingActions';
import ReadingFields from '../components/readings/ReadingFields';
import ReadingPersonLink from '../components/readings/ReadingPersonLink';
import ReadingRevisions from '../components/readings/ReadingRevisions';
import ReadingRightsNote from '../components/readings/ReadingRightsNote';
import ReadingSummaryCard from '../components/readings/ReadingSummaryCard';
import Banner from '../components/status/Banner';
import { useMe } from '../hooks/useMe';
import { useReading } from '../hooks/useReading';
import { isAccessError } from '../services/ApiError';
import { selectNowMs } from '../store/deviceSlice';
import { getRejectionReason } from '../utils/outboxEntries';
import { getReadingRights } from '../utils/readingRights';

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
  const viewer = useMe().person;
  const nowMs = useSelector(selectNowMs);
  const { query, reading, unsentEntry } = useReading(route.params.readingId, route.params.reading);
  const isRejected = unsentEntry?.status === 'rejected';
  const hasRevisions = query.currentData?.revisions?.length > 0;
  // A rejected write is edited or discarded on the Unsent screen.
  const rights =
    reading && !reading.deleted && !isRejected ? getReadingRights(reading, viewer, nowMs) : null;

  const renderPlaceholder = () => {
    if (!isAccessError(query.error)) return <QueryStatus query={query} />;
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
      {reading.personId !== viewer.id && <ReadingPersonLink reading={reading} />}
      <ReadingSummaryCard reading={reading} />
      <ReadingFields reading={reading} />
      {hasRevisions && <ReadingRevisions reading={query.currentData} />}
      {rights && <ReadingRightsNote reading={reading} rights={rights} />}
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title="Reading" />}
      footer={rights?.canDelete && <ReadingActions reading={reading} canEdit={rights.canEdit} />}
      onRefresh={query.isUninitialized ? undefined : query.refetch}
    >
      {reading ? renderReading() : renderPlaceholder()}
    </Screen>
  );
};

export default ReadingDetailScreen;
