// What goes to the platform's cloud store.
import { isLive, isRecentTombstone } from './merge.js';
import { FORMAT_VERSION, checked, syncPayload } from './schema.js';

const MAX_SYNCED_RECORDS = 100;
const MAX_PAYLOAD_BYTES = 1_000_000;

export function buildPayload({ history, resolvers }, now) {
  const recentTombstones = (items) => items.filter((item) => isRecentTombstone(item, now));
  const entries = [
    ...history.entries.filter(isLive).slice(0, MAX_SYNCED_RECORDS),
    ...recentTombstones(history.entries),
  ];
  const payload = JSON.stringify({
    version: FORMAT_VERSION,
    history: { entries, clearedAt: history.clearedAt },
    resolvers: [...resolvers.filter(isLive), ...recentTombstones(resolvers)],
  });
  if (new TextEncoder().encode(payload).length > MAX_PAYLOAD_BYTES)
    throw new Error('The data to sync is over the store’s 1 MB limit.');
  return payload;
}

export function parsePayload(payload) {
  try {
    const { history, resolvers } = checked(syncPayload, payload);
    return { history, resolvers };
  } catch (error) {
    throw new Error(`The synced data ${error.message}, so it is left as it is.`);
  }
}
