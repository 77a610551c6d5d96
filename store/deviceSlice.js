import { createSlice } from '@reduxjs/toolkit';

// Smaller changes are noise from latency and the Date header's resolution.
const MIN_CLOCK_OFFSET_CHANGE_MS = 3_000;

const deviceSlice = createSlice({
  name: 'device',
  initialState: () => ({
    isOnline: true,
    clockOffsetMs: 0,
    lastTickMs: Date.now(),
    lastMethod: 'forehead',
  }),
  reducers: {
    setOnline(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    setClockOffset(state, { payload: offsetMs }) {
      if (Math.abs(offsetMs - state.clockOffsetMs) >= MIN_CLOCK_OFFSET_CHANGE_MS) {
        state.clockOffsetMs = offsetMs;
      }
    },
    setLastTick(state, { payload: phoneTimeMs }) {
      state.lastTickMs = phoneTimeMs;
    },
    setLastMethod(state, { payload: method }) {
      state.lastMethod = method;
    },
  },
});

export const { setOnline, setClockOffset, setLastTick, setLastMethod } = deviceSlice.actions;
export const deviceReducer = deviceSlice.reducer;

export const selectIsOnline = (state) => state.device.isOnline;
export const selectLastMethod = (state) => state.device.lastMethod;
export const selectClockOffsetMs = (state) => state.device.clockOffsetMs;

/** The server's time at the last clock tick, for rendering. It changes once a minute. */
export const selectNowMs = (state) => state.device.lastTickMs + state.device.clockOffsetMs;

/** The server's time at this instant, for timestamps. */
export const getServerTimeMs = (state) => Date.now() + state.device.clockOffsetMs;
