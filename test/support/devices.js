import { createStore } from '../../src/features/app/store.js';

export function memoryStorage(data = new Map()) {
  const read = async (key) => data.get(key) ?? null;
  return {
    data,
    read,
    write: async (key, text) => void data.set(key, text),
    remove: async (key) => void data.delete(key),
    replace: async (key, expected, text) =>
      (data.get(key) ?? null) === expected && Boolean(data.set(key, text)),
    onChange: () => () => {},
  };
}

export function memoryCloud(payload = null) {
  const cloud = {
    payload,
    pull: async () => cloud.payload,
    push: async (text) => void (cloud.payload = text),
    onChange: () => () => {},
  };
  return cloud;
}

/** An app instance without its screens. */
export async function startDevice({ storage = memoryStorage(), cloud } = {}) {
  const app = await createStore({ storage, cloud, random: crypto, resolvers: [] });
  return { ...app, ...app.store, storage };
}

export const makeRecord = (qname = 'a.test.') => ({
  ...{ id: crypto.randomUUID(), qname, qtype: 'A', resolverId: 'r', resolverLabel: 'R', transport: 'udp' },
  ...{ rd: true, do: true, cd: false, sentAt: new Date().toISOString(), durationMs: 1, ede: [] },
  ...{ verdict: 'secure', queryBytes: 'AAAA', deleted: false },
});
