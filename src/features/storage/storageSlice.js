import { createAction, createSlice } from '@reduxjs/toolkit';

/** Data from another window or device: `{ history, resolvers, settings?, now }`. Each slice merges its part. */
export const dataArrived = createAction('storage/dataArrived', (data) => ({
  payload: { ...data, now: Date.now() },
}));

/** What keeps the state, or a record's bytes, from being stored. */
export const storageSlice = createSlice({
  name: 'storage',
  initialState: {},
  reducers: {
    stateProblemSet: (state, { payload }) => void (state.stateProblem = payload),
    detailProblemSet: (state, { payload }) => void (state.detailProblem = payload),
  },
});

export const { stateProblemSet, detailProblemSet } = storageSlice.actions;
export const selectStorageProblem = ({ storage }) => storage.stateProblem ?? storage.detailProblem;
