import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';

import { getServerTimeMs, selectIsOnline, setLastTick, setOnline } from './deviceSlice';
import { syncOutbox } from './outbox/outboxThunks';

const MINUTE_MS = 60_000;

/** Ticks on the server's minute boundaries, so that midnight and deadlines show on time. */
const startClock = ({ dispatch, getState, subscribe }) => {
  let timer;
  let { clockOffsetMs } = getState().device;

  const tickClock = () => {
    clearTimeout(timer);
    timer = setTimeout(tickClock, MINUTE_MS - (getServerTimeMs(getState()) % MINUTE_MS));
    dispatch(setLastTick(Date.now()));
  };

  const unsubscribe = subscribe(() => {
    if (getState().device.clockOffsetMs === clockOffsetMs) return;
    ({ clockOffsetMs } = getState().device);
    tickClock();
  });

  const stopClock = () => {
    clearTimeout(timer);
    unsubscribe();
  };

  tickClock();
  return { tickClock, stopClock };
};

/** Feeds the clock, connectivity and app state into the store. Returns the unsubscribe function. */
export const subscribeToDeviceEvents = (store, connectivity) =>
  setupListeners(store.dispatch, (dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
    const { tickClock, stopClock } = startClock(store);

    const unsubscribeFromConnectivity = connectivity.subscribe((isOnline) => {
      if (isOnline === selectIsOnline(store.getState())) return;
      dispatch(setOnline(isOnline));
      dispatch(isOnline ? onOnline() : onOffline());
      if (isOnline) dispatch(syncOutbox());
    });

    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') {
        dispatch(onFocusLost());
        return;
      }
      tickClock();
      dispatch(onFocus());
      dispatch(syncOutbox());
    });

    return () => {
      stopClock();
      unsubscribeFromConnectivity();
      appStateSubscription.remove();
    };
  });
