import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import ErrorBoundary from './components/app/ErrorBoundary';
import SnackbarProvider from './components/common/SnackbarProvider';
import { DeviceServicesContext } from './hooks/useDeviceServices';
import RootNavigator from './navigation/RootNavigator';
import { createStore } from './store/createStore';
import ThemeProvider from './theme/ThemeProvider';

const App = ({ services }) => {
  const [{ store, startStore }] = useState(() => createStore(services));

  useEffect(() => startStore(), [startStore]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <DeviceServicesContext value={services}>
          <StoreProvider store={store}>
            <ThemeProvider>
              <ErrorBoundary onError={services.crashReporter.captureError}>
                <SnackbarProvider>
                  <RootNavigator />
                </SnackbarProvider>
              </ErrorBoundary>
            </ThemeProvider>
          </StoreProvider>
        </DeviceServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1 },
});

export default App;
