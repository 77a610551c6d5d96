import Banner from '../status/Banner';
import getQueryState from './getQueryState';

const DEFAULT_OFFLINE_MESSAGE = 'You’re offline, so this may be out of date.';

/** Reports a failed refresh above cached content. A null `offlineMessage` hides the offline case. */
const StaleDataBanner = ({ query, offlineMessage = DEFAULT_OFFLINE_MESSAGE }) => {
  if (!query.error || query.isFetchNextPageError) return null;

  if (getQueryState(query).isOffline) {
    return (
      offlineMessage && (
        <Banner tone="warning" icon="cloud-offline-outline" message={offlineMessage} />
      )
    );
  }

  return (
    <Banner
      tone="danger"
      message="This didn’t refresh, so it may be out of date."
      actionLabel="Retry"
      onAction={() => query.refetch()}
    />
  );
};

export default StaleDataBanner;
