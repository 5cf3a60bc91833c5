import { Stack } from './Stack.js';
import { Text } from './Text.js';

/** A two-column table of `{ label, value }`. */
export function Fields({ fields }) {
  return (
    <Stack gap={4}>
      {fields.map(({ label, value }, index) => (
        <Stack key={index} row top>
          <Text variant="small" style={{ width: 104 }}>
            {label}
          </Text>
          <Text variant="data" selectable style={{ flex: 1, minWidth: 0 }}>
            {value || '(empty)'}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}
