import { createSelector, createSlice, isAnyOf, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import { isAccessError } from '../../services/ApiError';
import { getLocalDate } from '../../utils/dates';
import { selectNowMs } from '../deviceSlice';
import { meApi } from '../endpoints/meApi';
import { rosterApi } from '../endpoints/rosterApi';

const { getMe, updateMe } = meApi.endpoints;
const { getRoster } = rosterApi.endpoints;

const MAX_RECENT_GROUP_COUNT = 5;

const omitId = (ids, omittedId) => ids.filter((id) => id !== omittedId);

const sessionSlice = createSlice({
  name: 'session',
  // status is 'restoring', 'signedOut', 'signedIn' or 'storageUnreadable'.
  initialState: { status: 'restoring', me: null, recentGroupIds: [], hasExpired: false },
  reducers: {
    markSignedIn(state) {
      state.status = 'signedIn';
      state.hasExpired = false;
    },
    markSignedOut: (_state, { payload }) => ({
      status: 'signedOut',
      me: null,
      recentGroupIds: [],
      hasExpired: payload?.hasExpired ?? false,
    }),
    markStorageUnreadable(state) {
      state.status = 'storageUnreadable';
    },
    addRecentGroup(state, { payload: groupId }) {
      const groupIds = [groupId, ...omitId(state.recentGroupIds, groupId)];
      state.recentGroupIds = groupIds.slice(0, MAX_RECENT_GROUP_COUNT);
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(getMe.matchFulfilled, updateMe.matchFulfilled), (state, action) => {
      const { person, organisation, group, administeredGroups } = action.payload;
      // Structural sharing keeps an unchanged poll from re-rendering every screen.
      state.me = copyWithStructuralSharing(original(state).me, {
        person,
        organisation,
        group,
        administeredGroups,
      });
    });
    builder.addMatcher(getRoster.matchRejected, (state, { payload: error, meta }) => {
      if (isAccessError(error))
        state.recentGroupIds = omitId(state.recentGroupIds, meta.arg.originalArgs);
    });
  },
});

export const { markSignedIn, markSignedOut, markStorageUnreadable, addRecentGroup } =
  sessionSlice.actions;
export const sessionReducer = sessionSlice.reducer;

export const selectSessionStatus = (state) => state.session.status;
export const selectHasSessionExpired = (state) => state.session.hasExpired;

/** The groups whose rosters were last opened from the organisation's summary, newest first. */
export const selectRecentGroupIds = (state) => state.session.recentGroupIds;

/** @returns {import('../../services/apiTypes').components['schemas']['Me'] | null} */
export const selectMe = (state) => (state.session.status === 'signedIn' ? state.session.me : null);

export const selectPersonId = (state) => selectMe(state)?.person.id ?? null;

/** Today's date in the organisation's timezone, or null when nobody is signed in. */
export const selectToday = createSelector(
  [selectNowMs, (state) => selectMe(state)?.organisation.timezone],
  (nowMs, timezone) => (timezone ? getLocalDate(nowMs, timezone) : null),
);
