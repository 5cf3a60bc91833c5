import { File, Paths } from 'expo-file-system';

// plugins/withAndroidStorage.cjs makes this the only file that Android backs up.
const FILE_NAME = 'sync.json';

export function createCloudStore() {
  const fileNamed = (name) => new File(Paths.document, name);
  return {
    status:
      'This is backup, not live sync. If device backup is on, Android saves history and custom resolvers about once a day, and brings them back when a device is restored.',
    pull: async () => (fileNamed(FILE_NAME).exists ? fileNamed(FILE_NAME).text() : null),
    async push(payload) {
      // A half-written file would count as damaged, and never be replaced.
      const draft = fileNamed(`${FILE_NAME}.new`);
      draft.write(payload);
      await draft.move(fileNamed(FILE_NAME), { overwrite: true });
    },
    onChange: () => () => {},
  };
}
