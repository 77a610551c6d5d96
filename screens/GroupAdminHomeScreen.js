import EmptyState from '../components/common/EmptyState';
import GreetingHeader from '../components/common/GreetingHeader';
import Screen from '../components/common/Screen';
import CurrentUserStatusCard from '../components/home/CurrentUserStatusCard';
import SyncBanner from '../components/outbox/SyncBanner';
import RosterView from '../components/roster/RosterView';
import { ROLE_LABELS } from '../data/labels';
import { useMe } from '../hooks/useMe';
import { meApi } from '../store/endpoints/meApi';

const GroupAdminHomeScreen = ({ navigation }) => {
  const { person, administeredGroups } = useMe();
  const { refetch } = meApi.endpoints.getMe.useQuerySubscription(undefined, {
    refetchOnMountOrArgChange: false,
  });

  const intro = (
    <>
      <GreetingHeader
        name={person.name}
        subtitle={ROLE_LABELS[person.role]}
        onAvatarPress={() => navigation.navigate('Settings')}
      />
      <CurrentUserStatusCard />
    </>
  );

  if (administeredGroups.length > 0)
    return <RosterView groups={administeredGroups} intro={intro} />;

  return (
    <Screen onRefresh={refetch}>
      {intro}
      <SyncBanner />
      <EmptyState
        icon="people-outline"
        title="You don’t manage a group yet"
        message="Ask your chief administrator to assign you one. Its roster will appear here."
      />
    </Screen>
  );
};

export default GroupAdminHomeScreen;
