import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useMe } from '../../hooks/useMe';
import { useToday } from '../../hooks/useToday';
import { selectClockOffsetMs, selectIsOnline } from '../../store/deviceSlice';
import { selectUnsentEntries } from '../../store/outbox/outboxSlice';
import { spacing } from '../../theme/tokens';
import { formatInlineInstant } from '../../utils/readingDetails';
import { formatCount } from '../../utils/text';
import Banner from '../status/Banner';

// While online, an entry that is sent within this delay shows no banner.
const PENDING_DELAY_MS = 3_000;

/** Reports being offline and unsent entries. `updatedAtMs` is a query's fulfilledTimeStamp. */
const SyncBanner = ({ updatedAtMs }) => {
  const navigation = useNavigation();
  const { timezone } = useMe().organisation;
  const today = useToday();
  const isOnline = useSelector(selectIsOnline);
  const clockOffsetMs = useSelector(selectClockOffsetMs);
  const entries = useSelector(selectUnsentEntries);
  const pendingCount = entries.filter(({ status }) => status === 'pending').length;
  const rejectedCount = entries.length - pendingCount;
  const hasPending = pendingCount > 0;
  const isSyncSlow = useDebouncedValue(hasPending, PENDING_DELAY_MS) && hasPending;
  const hasWarning = !isOnline || isSyncSlow;

  if (!hasWarning && rejectedCount === 0) return null;

  const handleOpen = () => navigation.navigate('Unsent');
  const waitingText = `${formatCount(pendingCount, 'item')} waiting to send`;
  const offlineTitle = hasPending ? `Offline · ${pendingCount} unsent` : 'You’re offline';
  const lastUpdate =
    updatedAtMs &&
    `Updated ${formatInlineInstant(updatedAtMs + clockOffsetMs, { today, timezone })}`;

  return (
    <View style={styles.banners}>
      {rejectedCount > 0 && (
        <Banner
          isAnnounced
          tone="danger"
          title={`${formatCount(rejectedCount, 'item')} not saved`}
          actionLabel="Review"
          onAction={handleOpen}
        />
      )}
      {hasWarning && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title={isOnline ? waitingText : offlineTitle}
          message={isOnline ? 'Thermoroll keeps trying.' : lastUpdate}
          actionLabel={hasPending ? 'View' : undefined}
          onAction={handleOpen}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banners: { gap: spacing.md },
});

export default SyncBanner;
