import { createSelector, createSlice, isAnyOf, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import { getLocalDate } from '../../utils/dates';
import { selectNowMs } from '../deviceSlice';
import { meApi } from '../endpoints/meApi';

const { getMe, updateMe } = meApi.endpoints;

const sessionSlice = createSlice({
  name: 'session',
  // status is 'restoring', 'signedOut', 'signedIn' or 'storageUnreadable'.
  initialState: { status: 'restoring', me: null, hasExpired: false },
  reducers: {
    markSignedIn(state) {
      state.status = 'signedIn';
      state.hasExpired = false;
    },
    markSignedOut: (_state, { payload }) => ({
      status: 'signedOut',
      me: null,
      hasExpired: payload?.hasExpired ?? false,
    }),
    markStorageUnreadable(state) {
      state.status = 'storageUnreadable';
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
  },
});

export const { markSignedIn, markSignedOut, markStorageUnreadable } = sessionSlice.actions;
export const sessionReducer = sessionSlice.reducer;

export const selectSessionStatus = (state) => state.session.status;
export const selectHasSessionExpired = (state) => state.session.hasExpired;

/** @returns {import('../../services/apiTypes').components['schemas']['Me'] | null} */
export const selectMe = (state) => (state.session.status === 'signedIn' ? state.session.me : null);

export const selectPersonId = (state) => selectMe(state)?.person.id ?? null;

/** Today's date in the organisation's timezone, or null when nobody is signed in. */
export const selectToday = createSelector(
  [selectNowMs, (state) => selectMe(state)?.organisation.timezone],
  (nowMs, timezone) => (timezone ? getLocalDate(nowMs, timezone) : null),
);
