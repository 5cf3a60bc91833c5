import { isLive } from '../../common/stored/merge.js';
import { EMPTY_STATE, readState, removeDetail, writeState } from '../../common/stored/stateFile.js';
import { dataArrived, detailProblemSet, stateProblemSet } from './storageSlice.js';

const STORED_KEYS = Object.keys(EMPTY_STATE);
const storedPart = (state) => JSON.stringify(STORED_KEYS.map((key) => state[key]));

/** The configuration of redux-persist. Its own storage engines write over what they could not read. */
export function persistConfig(storage, dispatch) {
  let queue = Promise.resolve();

  async function save(state) {
    try {
      const merged = await writeState(storage, { ...EMPTY_STATE, ...state }, Date.now());
      if (storedPart(merged) !== storedPart(state)) dispatch(dataArrived(merged));
      dispatch(stateProblemSet(undefined));
    } catch (error) {
      dispatch(stateProblemSet(`Changes are not being saved. ${error.message}`));
    }
  }

  return {
    key: 'state',
    whitelist: STORED_KEYS,
    timeout: 0,
    serialize: false,
    deserialize: false,
    storage: {
      getItem: () =>
        readState(storage).catch(
          (error) => void dispatch(stateProblemSet(`Saved data could not be read. ${error.message}`)),
        ),
      setItem: (_key, state) => (queue = queue.then(() => save({ ...state }))),
    },
  };
}

/** Takes in what other windows save. Gives a function that stops it. */
export function followOtherWindows(store, storage) {
  // A read that fails here fails again at the next write, which reports it.
  return storage.onChange(() =>
    readState(storage).then(
      (state) => store.dispatch(dataArrived(state)),
      () => {},
    ),
  );
}

/** Deletes a record's bytes when it leaves the history, whether deleted, cleared or dropped as the oldest. */
export function deleteBytesWithEntries(store, storage) {
  let known = store.getState().history.entries;
  return store.subscribe(() => {
    const { entries } = store.getState().history;
    if (entries === known) return;
    const kept = new Set(entries.filter(isLive).map(({ id }) => id));
    const gone = known.filter((entry) => isLive(entry) && !kept.has(entry.id));
    known = entries;
    Promise.all(gone.map(({ id }) => removeDetail(storage, id))).catch((error) =>
      store.dispatch(detailProblemSet(`A deleted query’s bytes could not be removed. ${error.message}`)),
    );
  });
}
