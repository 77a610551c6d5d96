import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';

import { useMe } from '../hooks/useMe';
import MainTabs from './MainTabs';
import {
  linkScreens,
  organisationScreens,
  settingsScreens,
  signedOutScreens,
} from './screenGroups/accountScreens';
import { announcementAdminScreens, contentScreens } from './screenGroups/contentScreens';
import { historyScreens, memberDetailScreens } from './screenGroups/historyScreens';
import { peopleScreens } from './screenGroups/peopleScreens';
import { readingScreens } from './screenGroups/readingScreens';
import { recordsScreens } from './screenGroups/recordsScreens';
import { rosterScreens } from './screenGroups/rosterScreens';

const Stack = createStackNavigator();

const memberScreens = {
  Tabs: MainTabs,
  ...readingScreens,
  ...historyScreens,
  ...contentScreens,
  ...settingsScreens,
};
const groupAdminScreens = { ...memberScreens, ...rosterScreens, ...memberDetailScreens };

const SCREENS_BY_ROLE = {
  member: memberScreens,
  groupAdmin: groupAdminScreens,
  chiefAdmin: {
    ...groupAdminScreens,
    ...recordsScreens,
    ...peopleScreens,
    ...organisationScreens,
    ...announcementAdminScreens,
  },
};

const RootStack = () => {
  const me = useMe();
  const screens = { ...(me ? SCREENS_BY_ROLE[me.person.role] : signedOutScreens), ...linkScreens };

  return (
    <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: styles.card }}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1 },
});

export default RootStack;
