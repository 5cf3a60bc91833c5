import { createSelector, createSlice, original } from '@reduxjs/toolkit';
import { TIMEOUT_SECONDS } from '../../common/input/server.js';
import { mergeSettings, stampAfter } from '../../common/stored/merge.js';
import { EMPTY_STATE } from '../../common/stored/stateFile.js';
import { dataArrived } from '../storage/storageSlice.js';

const DEFAULTS = { timeoutSec: TIMEOUT_SECONDS.default, tcpFallback: true, lastTransport: 'udp' };

/** Each setting has its own time, so that two windows can change different ones. */
export const settingsSlice = createSlice({
  name: 'settings',
  initialState: EMPTY_STATE.settings,
  reducers: {
    settingChanged: {
      prepare: (key, value) => ({ payload: { key, value, now: Date.now() } }),
      reducer(state, { payload: { key, value, now } }) {
        state[key] = { value, updatedAt: stampAfter(state[key]?.updatedAt, now) };
      },
    },
  },
  extraReducers: (builder) =>
    builder.addCase(dataArrived, (state, { payload }) =>
      mergeSettings(original(state), payload.settings ?? {}),
    ),
});

export const { settingChanged } = settingsSlice.actions;

export const selectSettings = createSelector([(state) => state.settings], (settings) => ({
  ...DEFAULTS,
  ...Object.fromEntries(Object.entries(settings).map(([key, { value }]) => [key, value])),
}));
