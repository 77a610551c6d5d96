import PendingSyncPill from './PendingSyncPill';
import Pill from './Pill';

/** The outbox status of a record. `isDelayed` keeps a write that syncs quickly from flashing a pill. */
const SyncPill = ({ status, isDelayed, style }) => {
  if (status === 'pending') return <PendingSyncPill isDelayed={isDelayed} style={style} />;
  if (status === 'rejected')
    return <Pill tone="danger" icon="alert-circle" label="Not saved" style={style} />;
  return null;
};

export default SyncPill;
