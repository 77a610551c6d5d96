import { version } from '../../package.json';
import BrowserDateTimePicker from './BrowserDateTimePicker';
import { connectivity } from './connectivity';
import { filePicker } from './filePicker';
import { createLinks } from './links';
import { notifications } from './notifications';

const createStorage = (keyPrefix) => ({
  getItem: async (key) => localStorage.getItem(keyPrefix + key),
  setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
  removeItem: async (key) => localStorage.removeItem(keyPrefix + key),
});

const doNothing = () => {};

/** Browser stand-ins for services/device/createDeviceServices.js. */
export const createBrowserServices = () => ({
  // End-to-end tests set `previewApiUrl` to their own server.
  apiUrl: window.previewApiUrl ?? `http://${location.hostname}:3000`,
  appVersion: version,
  storage: createStorage('storage:'),
  secureStorage: createStorage('secureStorage:'),
  connectivity,
  links: createLinks(),
  notifications,
  DateTimePicker: BrowserDateTimePicker,
  filePicker,
  haptics: { playKeyPress: doNothing, playSuccess: doNothing, playWarning: doNothing },
  crashReporter: { captureError: (error) => window.reportError(error) },
  splashScreen: { hide: doNothing },
  restartApp: () => location.reload(),
  createId: () => crypto.randomUUID(),
  getTimezone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
});
