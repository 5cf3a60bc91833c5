import { Icon } from './Icon.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';
import { useTheme } from './theme.js';

export function Tag({ label, tone = 'plain', icon }) {
  const { tones } = useTheme();
  return (
    <Stack
      row
      gap={4}
      style={{ backgroundColor: tones[tone].soft, borderRadius: 4, paddingHorizontal: 6, paddingVertical: 1 }}
    >
      {icon && <Icon name={icon} tone={tone} size={12} />}
      <Text variant="label" tone={tone} style={{ fontSize: 12 }}>
        {label}
      </Text>
    </Stack>
  );
}
