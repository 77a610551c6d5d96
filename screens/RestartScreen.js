import { StyleSheet } from 'react-native';

import EmptyState from '../components/common/EmptyState';
import Screen from '../components/common/Screen';
import { useDeviceServices } from '../hooks/useDeviceServices';
import { useHideSplashScreen } from '../hooks/useHideSplashScreen';

const RestartScreen = ({ title, message }) => {
  const { restartApp } = useDeviceServices();
  useHideSplashScreen();

  return (
    <Screen contentStyle={styles.content}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={title}
        message={message}
        actionLabel="Restart"
        onAction={() => restartApp()}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});

export default RestartScreen;
