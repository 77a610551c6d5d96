import EmptyState from './EmptyState';
import useScreenReaderMessage from './useScreenReaderMessage';

const OFFLINE = {
  icon: 'cloud-offline-outline',
  tone: 'warning',
  title: 'You’re offline',
  message: 'This needs a connection. Check your Wi-Fi or mobile data, then try again.',
};

const UNAVAILABLE = {
  icon: 'lock-closed-outline',
  tone: 'neutral',
  title: 'This isn’t available',
  message: 'It may have been deleted, or you may no longer have access to it.',
};

const UNEXPECTED = {
  icon: 'alert-circle-outline',
  tone: 'danger',
  title: 'This didn’t load',
  message: 'Something went wrong. Please try again.',
};

const CONTENT_BY_CODE = {
  network_error: OFFLINE,
  not_found: UNAVAILABLE,
  out_of_scope: UNAVAILABLE,
};

const QueryError = ({ query, isCompact }) => {
  const content = CONTENT_BY_CODE[query.error.code] ?? UNEXPECTED;
  useScreenReaderMessage(content.title);

  return (
    <EmptyState
      {...content}
      isCompact={isCompact}
      actionLabel="Retry"
      onAction={() => query.refetch()}
    />
  );
};

export default QueryError;
