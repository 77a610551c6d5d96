import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useMe } from '../hooks/useMe';
import AnnouncementsScreen from '../screens/AnnouncementsScreen';
import ChiefAdminHomeScreen from '../screens/ChiefAdminHomeScreen';
import GroupAdminHomeScreen from '../screens/GroupAdminHomeScreen';
import HistoryScreen from '../screens/HistoryScreen';
import ItinerariesScreen from '../screens/ItinerariesScreen';
import MemberHomeScreen from '../screens/MemberHomeScreen';
import PeopleScreen from '../screens/PeopleScreen';
import RecordsScreen from '../screens/RecordsScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const MEMBER_TABS = {
  Home: MemberHomeScreen,
  History: HistoryScreen,
  Itineraries: ItinerariesScreen,
  Announcements: AnnouncementsScreen,
};

const TABS_BY_ROLE = {
  member: MEMBER_TABS,
  groupAdmin: { ...MEMBER_TABS, Home: GroupAdminHomeScreen },
  chiefAdmin: {
    Home: ChiefAdminHomeScreen,
    Records: RecordsScreen,
    People: PeopleScreen,
    Announcements: AnnouncementsScreen,
  },
};

const renderTabBar = (props) => <TabBar {...props} />;

const MainTabs = () => {
  const { person, organisation } = useMe();
  const tabs = organisation.isPersonal ? MEMBER_TABS : TABS_BY_ROLE[person.role];

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      {Object.entries(tabs).map(([name, component]) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
};

export default MainTabs;
