import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDeviceServices } from './useDeviceServices';

/**
 * `permission` is null until it has been read, then 'undetermined', 'granted' or 'denied'. It is
 * read again in the foreground, because it can change in the phone's settings.
 */
export const useNotificationPermission = () => {
  const { notifications, crashReporter } = useDeviceServices();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    const readPermission = () =>
      notifications.getPermission().then(setPermission, crashReporter.captureError);
    readPermission();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') readPermission();
    });
    return () => subscription.remove();
  }, [notifications, crashReporter]);

  const requestPermission = useCallback(async () => {
    const nextPermission = await notifications.requestPermission();
    setPermission(nextPermission);
    return nextPermission;
  }, [notifications]);

  return { permission, requestPermission };
};
