import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import OfflineSubscriptions from '../components/app/OfflineSubscriptions';
import ModalHost from '../components/common/ModalHost';
import DailyReminder from '../components/reminders/DailyReminder';
import { useHideSplashScreen } from '../hooks/useHideSplashScreen';
import { MeContext } from '../hooks/useMe';
import { usePendingLink } from '../hooks/usePendingLink';
import { TodayContext } from '../hooks/useToday';
import ProfileLoadingScreen from '../screens/ProfileLoadingScreen';
import RestartScreen from '../screens/RestartScreen';
import { selectMe, selectSessionStatus, selectToday } from '../store/session/sessionSlice';
import useAppTheme from '../theme/useAppTheme';
import DeepLinkHandler from './DeepLinkHandler';
import RootStack from './RootStack';

const RootNavigator = () => {
  const { navigationTheme } = useAppTheme();
  const navigationRef = useNavigationContainerRef();
  const sessionStatus = useSelector(selectSessionStatus);
  const me = useSelector(selectMe);
  const today = useSelector(selectToday);
  const { link, clearLink } = usePendingLink(navigationRef);
  useHideSplashScreen(sessionStatus !== 'restoring');

  if (sessionStatus === 'restoring') return null;
  if (sessionStatus === 'storageUnreadable') {
    return (
      <RestartScreen
        title="Couldn’t open your saved data"
        message="Nothing has been lost. Restart Thermoroll to try again."
      />
    );
  }
  if (sessionStatus === 'signedIn' && !me) return <ProfileLoadingScreen />;

  // The key unmounts every screen, sheet and dialog at once when the person or their role changes.
  return (
    <MeContext key={me ? `${me.person.id}/${me.person.role}` : 'signedOut'} value={me}>
      <TodayContext value={today}>
        <ModalHost>
          <NavigationContainer ref={navigationRef} theme={navigationTheme}>
            {me && <OfflineSubscriptions />}
            <RootStack />
            {me && <DailyReminder />}
            {link && <DeepLinkHandler link={link} onHandled={clearLink} />}
          </NavigationContainer>
        </ModalHost>
      </TodayContext>
    </MeContext>
  );
};

export default RootNavigator;
