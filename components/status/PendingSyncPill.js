import { useEffect, useState } from 'react';

import Pill from './Pill';

const DELAY_MS = 1500;

const PendingSyncPill = ({ isDelayed, style }) => {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    if (!isDelayed) return undefined;
    const timer = setTimeout(() => setHasDelayElapsed(true), DELAY_MS);
    return () => clearTimeout(timer);
  }, [isDelayed]);

  if (isDelayed && !hasDelayElapsed) return null;

  return <Pill tone="warning" icon="cloud-offline-outline" label="Pending sync" style={style} />;
};

export default PendingSyncPill;
