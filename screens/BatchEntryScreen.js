import BatchEntryHeader from '../components/batchEntry/BatchEntryHeader';
import BatchEntrySession from '../components/batchEntry/BatchEntrySession';
import QueryContent from '../components/common/QueryContent';
import Screen from '../components/common/Screen';
import { useRefreshWhileVisible } from '../hooks/useRefreshWhileVisible';
import { useRoster } from '../hooks/useRoster';

const BatchEntryScreen = ({ route }) => {
  const { query, roster } = useRoster(route.params.groupId);
  useRefreshWhileVisible(query.refetch, { shouldPoll: true });

  if (roster) return <BatchEntrySession roster={roster} />;

  return (
    <Screen header={<BatchEntryHeader />}>
      <QueryContent query={query} />
    </Screen>
  );
};

export default BatchEntryScreen;
