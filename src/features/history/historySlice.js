import { createSelector, createSlice, original } from '@reduxjs/toolkit';
import { historyEntryOf, isLive, mergeHistory, stampAfter, tombstoneFor } from '../../common/stored/merge.js';
import { EMPTY_STATE, writeDetail } from '../../common/stored/stateFile.js';
import { dataArrived, detailProblemSet } from '../storage/storageSlice.js';

const withNow = (value) => ({ payload: { value, now: Date.now() } });
const latestStamp = ({ entries, clearedAt }) =>
  entries.reduce((latest, { updatedAt }) => (latest > updatedAt ? latest : updatedAt), clearedAt);

/** A change is a small history, merged into the present one. */
const change = (describe) => ({
  prepare: withNow,
  reducer: (state, { payload: { value, now } }) =>
    mergeHistory(original(state), describe(value, now, original(state)), now),
});

export const historySlice = createSlice({
  name: 'history',
  initialState: EMPTY_STATE.history,
  reducers: {
    entryAdded: change((record, now, state) => ({
      entries: [historyEntryOf(record, stampAfter(latestStamp(state), now))],
    })),
    entryDeleted: change((entry, now) => ({ entries: [tombstoneFor(entry, now)] })),
    historyCleared: change((_, now, state) => ({
      entries: [],
      clearedAt: stampAfter(latestStamp(state), now),
    })),
  },
  extraReducers: (builder) =>
    builder.addCase(dataArrived, (state, { payload }) =>
      mergeHistory(original(state), payload.history, payload.now),
    ),
});

export const { entryAdded, entryDeleted, historyCleared } = historySlice.actions;

export const selectHistory = createSelector([(state) => state.history.entries], (entries) =>
  entries.filter(isLive),
);
export const selectEntry = (state, id) => selectHistory(state).find((entry) => entry.id === id);

/** The entry goes first, so that a crash between the two writes leaves no bytes that nothing lists. */
export const saveRecord =
  (record) =>
  async (dispatch, getState, { platform, flush }) => {
    dispatch(entryAdded(record));
    await flush();
    if (getState().storage.stateProblem || !selectEntry(getState(), record.id)) return;
    const problem = await writeDetail(platform.storage, record).then(
      () => undefined,
      (error) => `The last query’s bytes and steps were not saved. ${error.message}`,
    );
    dispatch(detailProblemSet(problem));
  };
