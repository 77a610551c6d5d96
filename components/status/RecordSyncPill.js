import { useSelector } from 'react-redux';

import { selectIsOnline } from '../../store/deviceSlice';
import SyncPill from './SyncPill';

/** The `syncStatus` of a record with the outbox overlaid. */
const RecordSyncPill = ({ record, style }) => (
  <SyncPill status={record.syncStatus} isDelayed={useSelector(selectIsOnline)} style={style} />
);

export default RecordSyncPill;
