import { createSlice } from '@reduxjs/toolkit';
import { whyUnavailable } from '../../common/resolvers/route.js';
import { TRANSPORTS } from '../../common/transport/transports.js';
import { selectResolver, selectResolvers } from '../resolvers/resolversSlice.js';
import { selectSettings, settingChanged } from '../settings/settingsSlice.js';

export const querySlice = createSlice({
  name: 'query',
  // `latest` is the whole record of the last query, which has no verdict until its walk ends.
  initialState: {
    draft: { name: '', qtype: 'A', rd: true, do: true, cd: false },
    isSending: false,
    latest: undefined,
  },
  reducers: {
    draftChanged: (state, { payload }) => void Object.assign(state.draft, payload),
    sendingSet: (state, { payload }) => void (state.isSending = payload),
    latestSet: (state, { payload }) => ({ ...state, latest: payload }),
  },
});

export const { draftChanged, sendingSet, latestSet } = querySlice.actions;

/** The draft's resolver (the Demo lab, at first), or the stored choice, or the first built-in. */
export function selectChosenResolver(state) {
  const id = state.query.draft.resolverId ?? selectSettings(state).selectedResolverId;
  return selectResolver(state, id) ?? selectResolvers(state)[0];
}

/** The last transport if this resolver has it, or else one that is as private. */
export function chooseTransport(resolver, last, network) {
  const usable = resolver.transports.filter((transport) => !whyUnavailable(resolver, transport, network));
  const isAlike = (transport) => TRANSPORTS[transport].isEncrypted === TRANSPORTS[last].isEncrypted;
  return usable.includes(last) ? last : (usable.find(isAlike) ?? usable[0] ?? resolver.transports[0]);
}

export const chooseResolver = (resolver) => (dispatch) => {
  dispatch(draftChanged({ resolverId: resolver.id, address: undefined }));
  // The Demo lab is gone at the next start, and must not cost the user their own choice.
  if (!resolver.samples) dispatch(settingChanged('selectedResolverId', resolver.id));
};

/** Fills the form from a record. */
export const editRecord = (record) => (dispatch, getState) => {
  const resolver = selectResolver(getState(), record.resolverId);
  if (resolver) dispatch(chooseResolver(resolver));
  dispatch(settingChanged('lastTransport', record.transport));
  const { qname, qtype, rd, cd, chosenAddress } = record;
  dispatch(
    draftChanged({
      name: qname.replace(/^(.*[^\\\d])\.$/, '$1'),
      qtype,
      rd,
      do: record.do,
      cd,
      address: chosenAddress,
    }),
  );
};
