import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';

import { getApiUrl } from './apiUrl';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import DateTimePicker from './DateTimePicker';
import { filePicker } from './filePicker';
import { haptics } from './haptics';
import { links } from './links';
import { createNotifications } from './notifications';
import { secureStorage } from './secureStorage';
import { createSplashScreen } from './splashScreen';
import { storage } from './storage';

/** Everything that App needs from the phone. Call once, before the first render. */
export const createDeviceServices = () => {
  // First, so that an error in the remaining set-up is reported.
  const crashReporter = createCrashReporter(Constants.expoConfig.extra.sentryDsn);
  const apiUrl = getApiUrl();

  return {
    apiUrl,
    appVersion: Constants.expoConfig.version,
    storage,
    secureStorage,
    connectivity: createConnectivity(apiUrl),
    links,
    notifications: createNotifications(),
    DateTimePicker,
    filePicker,
    haptics,
    crashReporter,
    splashScreen: createSplashScreen(),
    restartApp: () => reloadAppAsync(),
    createId: () => randomUUID(),
    getTimezone: () => getCalendars()[0].timeZone,
  };
};
