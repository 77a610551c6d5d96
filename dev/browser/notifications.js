import { subscribeToWindowEvent } from './windowEvents';

// State is kept in localStorage, where end-to-end tests set and read it. Nothing is displayed.
const PERMISSION_KEY = 'notifications:permission';
const REMINDERS_KEY = 'notifications:reminders';

export const notifications = {
  getPermission: async () => localStorage.getItem(PERMISSION_KEY) ?? 'undetermined',
  requestPermission: async () => {
    const permission = localStorage.getItem(PERMISSION_KEY) ?? 'granted';
    localStorage.setItem(PERMISSION_KEY, permission);
    return permission;
  },
  replaceReminders: async (reminders) =>
    localStorage.setItem(REMINDERS_KEY, JSON.stringify(reminders)),
  cancelReminders: async () => localStorage.removeItem(REMINDERS_KEY),
  subscribeToTaps: (listener) => subscribeToWindowEvent('remindertap', () => listener()),
};
