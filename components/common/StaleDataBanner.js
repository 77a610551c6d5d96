import { useSelector } from 'react-redux';

import { selectIsOnline } from '../../store/deviceSlice';
import Banner from '../status/Banner';
import getQueryState from './getQueryState';

const DEFAULT_OFFLINE_MESSAGE = 'You’re offline, so this may be out of date.';
const UNREACHABLE_MESSAGE = 'Thermoroll can’t be reached, so this may be out of date.';

/**
 * Reports a failed refresh above cached content. A null `offlineMessage` hides the banner while the
 * phone is offline, which SyncBanner reports, but not when only the server is unreachable.
 */
const StaleDataBanner = ({ query, offlineMessage = DEFAULT_OFFLINE_MESSAGE }) => {
  const isOnline = useSelector(selectIsOnline);
  if (!query.error || query.isFetchNextPageError) return null;

  if (getQueryState(query).isOffline) {
    const message = isOnline ? UNREACHABLE_MESSAGE : offlineMessage;
    return message && <Banner tone="warning" icon="cloud-offline-outline" message={message} />;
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
