import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';

import { createNotifications } from './notifications';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const createReminder = (title) => ({ date: new Date('2030-01-08T08:00Z'), title, body: 'Body' });
const getScheduledTitles = () => scheduledRequests.map(({ content }) => content.title);

let notifications;
let scheduledRequests;

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  scheduledRequests = [];
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) => {
    scheduledRequests.push(request);
  });
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
    scheduledRequests = [];
  });
  notifications = createNotifications();
});

describe('permission', () => {
  const ANDROID_NOT_GRANTED = { status: 'denied', granted: false, canAskAgain: true };

  it('is undetermined before the first prompt, although Android reports denied', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(ANDROID_NOT_GRANTED);
    expect(await notifications.getPermission()).toBe('undetermined');
  });

  it('is denied after a refused prompt', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(ANDROID_NOT_GRANTED);
    Notifications.requestPermissionsAsync.mockResolvedValue(ANDROID_NOT_GRANTED);
    expect(await notifications.requestPermission()).toBe('denied');
    expect(await notifications.getPermission()).toBe('denied');
  });

  it('is denied when the system will not prompt', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
    expect(await notifications.getPermission()).toBe('denied');
  });

  it('is granted when the system grants it', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
    expect(await notifications.getPermission()).toBe('granted');
  });
});

describe('reminders', () => {
  it('are scheduled by date on the channel that was created', async () => {
    const reminder = createReminder('First');
    await notifications.replaceReminders([reminder]);
    const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
    expect(scheduledRequests[0].trigger).toEqual({ type: 'date', date: reminder.date, channelId });
  });

  it('are those of the last call when calls overlap', async () => {
    await Promise.all([
      notifications.replaceReminders([createReminder('First'), createReminder('Second')]),
      notifications.replaceReminders([createReminder('Third')]),
    ]);
    expect(getScheduledTitles()).toEqual(['Third']);
  });

  it('are all removed by a cancellation during scheduling', async () => {
    await Promise.all([
      notifications.replaceReminders([createReminder('First')]),
      notifications.cancelReminders(),
    ]);
    expect(getScheduledTitles()).toEqual([]);
  });

  it('can be replaced after a failed update', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Scheduling failed'));
    await expect(notifications.replaceReminders([createReminder('First')])).rejects.toThrow();
    await notifications.replaceReminders([createReminder('Second')]);
    expect(getScheduledTitles()).toEqual(['Second']);
  });
});

describe('taps', () => {
  it('are delivered while the app runs', () => {
    const listener = jest.fn();
    notifications.subscribeToTaps(listener);
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({});
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('include the tap that launched the app, once', () => {
    Notifications.getLastNotificationResponse.mockReturnValue({});
    Notifications.clearLastNotificationResponse.mockImplementation(() =>
      Notifications.getLastNotificationResponse.mockReturnValue(null),
    );
    const listener = jest.fn();
    notifications.subscribeToTaps(listener)();
    notifications.subscribeToTaps(listener);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
