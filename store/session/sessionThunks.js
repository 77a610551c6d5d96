import { api } from '../api';
import { clearAcknowledgedEntries } from '../outbox/outboxSlice';
import {
  markSignedIn,
  markSignedOut,
  markStorageUnreadable,
  selectSessionStatus,
} from './sessionSlice';

const clearServerData =
  (options) =>
  async (dispatch, _getState, { persistence, services }) => {
    dispatch(markSignedOut(options));
    dispatch(clearAcknowledgedEntries());
    dispatch(api.util.resetApiState());
    await Promise.all([persistence.flush(), services.notifications.cancelReminders()]);
  };

/** Resumes the stored session at launch, without waiting for the network. */
export const restoreSession =
  () =>
  async (dispatch, _getState, { apiClient, persistence, services }) => {
    try {
      await persistence.waitUntilRestored();
      const hasSession = await apiClient.restoreSession();
      await dispatch(hasSession ? markSignedIn() : clearServerData());
    } catch (error) {
      services.crashReporter.captureError(error);
      dispatch(markStorageUnreadable());
    }
  };

/** Ends the session and clears cached server data. Unsent outbox entries stay for their owner. */
export const signOut =
  (options) =>
  (dispatch, _getState, { apiClient }) =>
    Promise.all([apiClient.endSession(), dispatch(clearServerData(options))]);

/** Starts a session with a token pair, after ending anybody else's. */
export const signIn =
  (tokens) =>
  async (dispatch, getState, { apiClient, persistence }) => {
    if (selectSessionStatus(getState()) === 'signedIn') await dispatch(signOut());
    // The stored token must never sit beside another person's stored profile.
    await persistence.removeServerData();
    await apiClient.startSession(tokens);
    dispatch(markSignedIn());
  };
