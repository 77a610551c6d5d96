import { useState } from 'react';

import BatchEntryHeader from '../components/batchEntry/BatchEntryHeader';
import BatchEntrySession from '../components/batchEntry/BatchEntrySession';
import QueryStatus from '../components/common/QueryStatus';
import Screen from '../components/common/Screen';
import { useRefreshWhileVisible } from '../hooks/useRefreshWhileVisible';
import { useRoster } from '../hooks/useRoster';
import { isAccessError } from '../services/ApiError';

const BatchEntryScreen = ({ route }) => {
  const { query, roster } = useRoster(route.params.groupId);
  useRefreshWhileVisible(query.refetch, { shouldPoll: true });

  // A cache reset must not remount the session, which would move the keypad to another person.
  const [lastRoster, setLastRoster] = useState(roster);
  if (roster && roster !== lastRoster) setLastRoster(roster);

  if (lastRoster && !isAccessError(query.error)) return <BatchEntrySession roster={lastRoster} />;

  return (
    <Screen header={<BatchEntryHeader />}>
      <QueryStatus query={query} />
    </Screen>
  );
};

export default BatchEntryScreen;
