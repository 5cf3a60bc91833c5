import { Icon } from './Icon.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';

export function EmptyState({ icon, title, text, children }) {
  return (
    <Stack gap={12} style={{ alignItems: 'center', paddingHorizontal: 24, paddingVertical: 32 }}>
      <Icon name={icon} size={28} />
      <Stack gap={2} style={{ alignItems: 'center' }}>
        <Text variant="strong">{title}</Text>
        <Text variant="small" style={{ textAlign: 'center' }}>
          {text}
        </Text>
      </Stack>
      {children}
    </Stack>
  );
}
