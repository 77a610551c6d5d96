import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { selectIsOnline } from '../../store/deviceSlice';
import { selectUnsentEntries } from '../../store/outbox/outboxSlice';
import { describeUnsentReadings } from '../../utils/batchEntry/batchEntryText';
import { formatCount } from '../../utils/text';
import Banner from '../status/Banner';

/** Says which readings of a group have not reached the server, and nothing when all have. */
const DeliveryBanner = ({ groupId }) => {
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const entries = useSelector(selectUnsentEntries).filter(
    ({ kind, operation, record }) =>
      kind === 'reading' && operation === 'save' && record.isProxy && record.groupId === groupId,
  );
  const listReadings = (status) =>
    entries.filter((entry) => entry.status === status).map(({ record }) => record);
  const pendingReadings = listReadings('pending');
  const rejectedCount = listReadings('rejected').length;
  const condition = isOnline ? 'the server answers' : 'you reconnect';
  const pronoun = pendingReadings.length === 1 ? 'it' : 'them';

  return (
    <>
      {rejectedCount > 0 && (
        <Banner
          tone="danger"
          message={`${formatCount(rejectedCount, 'reading was', 'readings were')} not saved.`}
          actionLabel="Review"
          onAction={() => navigation.navigate('Unsent')}
        />
      )}
      {pendingReadings.length > 0 && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message={`${describeUnsentReadings(pendingReadings)} Nobody else can see ${pronoun} until ${condition}.`}
        />
      )}
    </>
  );
};

export default DeliveryBanner;
