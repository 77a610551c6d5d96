import { randomUUID } from 'node:crypto';

import { act } from '@testing-library/react-native';
import nodeAxios from 'axios/dist/node/axios.cjs';
import { AppState, DeviceEventEmitter } from 'react-native';

import TestDateTimePicker from './TestDateTimePicker';

const sendHttpRequest = nodeAxios.getAdapter('http');

const createStorage = () => {
  const items = new Map();
  return {
    items,
    getItem: jest.fn(async (key) => items.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void items.set(key, value)),
    removeItem: jest.fn(async (key) => void items.delete(key)),
  };
};

const createEmitter = () => {
  const listeners = new Set();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (...values) => act(async () => listeners.forEach((listener) => listener(...values))),
  };
};

const createNotifications = (device, reminderTaps) => ({
  getPermission: async () => device.notificationPermission,
  requestPermission: jest.fn(async () => {
    if (device.notificationPermission === 'undetermined') device.notificationPermission = 'granted';
    return device.notificationPermission;
  }),
  replaceReminders: async (reminders) => {
    device.reminders = reminders;
  },
  cancelReminders: async () => {
    device.reminders = [];
  },
  subscribeToTaps: (listener) => {
    if (device.isLaunchedByReminder) listener();
    device.isLaunchedByReminder = false;
    return reminderTaps.subscribe(listener);
  },
});

/**
 * Jest stand-ins for services/device/createDeviceServices.js. Returns the `services` for App, and
 * the `device` through which a test sets and observes their state.
 */
export const createTestServices = ({ apiUrl = 'http://127.0.0.1', ...deviceState } = {}) => {
  const connectivityChanges = createEmitter();
  const openedLinks = createEmitter();
  const reminderTaps = createEmitter();
  const appStateChanges = createEmitter();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((eventName, listener) => ({
    remove: appStateChanges.subscribe(listener),
  }));

  const device = {
    isOnline: true,
    initialUrl: null,
    isLaunchedByReminder: false,
    notificationPermission: 'undetermined',
    reminders: [],
    timezone: 'UTC',
    ...deviceState,
    setOnline: (isOnline) => {
      device.isOnline = isOnline;
      return connectivityChanges.emit(isOnline);
    },
    setAppState: (appState) => {
      AppState.currentState = appState;
      return appStateChanges.emit(appState);
    },
    pressAndroidBack: () => act(async () => DeviceEventEmitter.emit('hardwareBackPress')),
    openLink: openedLinks.emit,
    tapReminder: reminderTaps.emit,
  };

  const services = {
    apiUrl,
    appVersion: '1.0.0',
    httpAdapter: jest.fn(async (config) => {
      if (device.isOnline) return sendHttpRequest(config);
      throw new nodeAxios.AxiosError('Network Error', 'ERR_NETWORK', config);
    }),
    storage: createStorage(),
    secureStorage: createStorage(),
    connectivity: {
      subscribe: (listener) => {
        listener(device.isOnline);
        return connectivityChanges.subscribe(listener);
      },
    },
    links: {
      getInitialUrl: async () => device.initialUrl,
      subscribe: openedLinks.subscribe,
      openUrl: jest.fn(async () => {}),
      openAppSettings: jest.fn(async () => {}),
    },
    notifications: createNotifications(device, reminderTaps),
    DateTimePicker: TestDateTimePicker,
    filePicker: { pickFile: jest.fn(async () => null) },
    haptics: { playKeyPress: jest.fn(), playSuccess: jest.fn(), playWarning: jest.fn() },
    crashReporter: { captureError: jest.fn() },
    splashScreen: { hide: jest.fn() },
    restartApp: jest.fn(),
    createId: () => randomUUID(),
    getTimezone: () => device.timezone,
  };

  return { services, device };
};
