import * as Notifications from 'expo-notifications';

import { storage } from './storage';

const CHANNEL_ID = 'reminders';
const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';

// Android needs a channel before it shows the permission prompt or a notification. No-op on iOS.
const createChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.HIGH,
  });

// Android 13 and later report `denied` before the first prompt too, so the request is recorded.
const getPermission = async () => {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  const wasRequested = (await storage.getItem(PERMISSION_REQUESTED_KEY)) !== null;
  return canAskAgain && !wasRequested ? 'undetermined' : 'denied';
};

const requestPermission = async () => {
  await createChannel();
  const { granted } = await Notifications.requestPermissionsAsync();
  await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  return granted ? 'granted' : 'denied';
};

const scheduleReminders = async (reminders) => {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await createChannel();
  for (const { date, title, body } of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      },
    });
  }
};

/** Calls `listener()` for each tap on a reminder, including the tap that launched the app. */
const subscribeToTaps = (listener) => {
  const handleTap = () => {
    Notifications.clearLastNotificationResponse();
    listener();
  };
  const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
  if (Notifications.getLastNotificationResponse()) handleTap();
  return () => subscription.remove();
};

export const createNotifications = () => {
  // Without a handler, a reminder that falls due while the app is in the foreground is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // Updates run one at a time: interleaved updates would leave the reminders of both scheduled.
  let lastUpdate = Promise.resolve();
  const enqueueUpdate = (update) => {
    lastUpdate = lastUpdate.then(update, update);
    return lastUpdate;
  };

  return {
    getPermission,
    requestPermission,
    replaceReminders: (reminders) => enqueueUpdate(() => scheduleReminders(reminders)),
    cancelReminders: () =>
      enqueueUpdate(() => Notifications.cancelAllScheduledNotificationsAsync()),
    subscribeToTaps,
  };
};
