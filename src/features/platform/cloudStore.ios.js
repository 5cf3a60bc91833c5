import { AppState } from 'react-native';
import * as iCloud from 'react-native-cloud-store';

const KEY = 'sync';
const QUOTA_VIOLATION = iCloud.KVStoreChangedReason.NSUbiquitousKeyValueStoreQuotaViolationChange;

export function createCloudStore() {
  iCloud.registerKVStoreRemoteChangedEvent();
  return {
    status: 'History and custom resolvers sync through iCloud.',
    async pull() {
      if (!(await iCloud.isICloudAvailable())) throw new Error('This device is not signed in to iCloud.');
      await iCloud.kvSync();
      return (await iCloud.kvGetItem(KEY)) ?? null;
    },
    push: (payload) => iCloud.kvSetItem(KEY, payload),
    onChange(listener) {
      const subscriptions = [
        // iCloud takes a write, and says only later that it had no room.
        iCloud.onKVStoreRemoteChanged(({ reason }) =>
          listener(
            reason === QUOTA_VIOLATION
              ? new Error('The iCloud key-value store is over its quota.')
              : undefined,
          ),
        ),
        AppState.addEventListener('change', (state) => state === 'active' && listener()),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
