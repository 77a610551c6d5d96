import { isRejectedWithValue } from '@reduxjs/toolkit';

import { isAccessError } from '../../services/ApiError';
import { api, TAG_TYPES } from '../api';
import { clearAcknowledgedEntries } from '../outbox/outboxSlice';
import { selectMe, selectToday } from './sessionSlice';

const hasLostAccess = (me, previousMe) => {
  const groupIds = me.administeredGroups.map((group) => group.id);
  return (
    me.person.role !== previousMe.person.role ||
    previousMe.administeredGroups.some((group) => !groupIds.includes(group.id))
  );
};

const getEvaluationKey = (state) =>
  [selectToday(state), selectMe(state).organisation.feverThresholdC].join();

/** Keeps the cache within what the signed-in person may see, and on the current day. */
export const addSessionListeners = (startListening) => {
  const listenWhileSignedIn = (hasChanged, ...actions) =>
    startListening({
      predicate: (_action, state, previousState) =>
        Boolean(selectMe(state) && selectMe(previousState)) && hasChanged(state, previousState),
      effect: (_action, { dispatch }) => actions.forEach((action) => dispatch(action)),
    });

  listenWhileSignedIn(
    (state, previousState) => hasLostAccess(selectMe(state), selectMe(previousState)),
    api.util.resetApiState(),
    clearAcknowledgedEntries(),
  );

  listenWhileSignedIn(
    (state, previousState) => getEvaluationKey(state) !== getEvaluationKey(previousState),
    api.util.invalidateTags(TAG_TYPES),
  );

  startListening({
    predicate: (action) => isRejectedWithValue(action) && isAccessError(action.payload),
    effect: ({ meta: { arg } }, { dispatch }) => {
      if (arg.type === 'query') {
        const removeData = { op: 'replace', path: [], value: undefined };
        dispatch(api.util.patchQueryData(arg.endpointName, arg.originalArgs, [removeData]));
      }
      if (arg.endpointName !== 'getMe') dispatch(api.util.invalidateTags(['Me']));
    },
  });
};
