import { Icon } from './Icon.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';
import { RADIUS, useTheme } from './theme.js';

export function Banner({ tone = 'plain', icon = 'info', title, text, isAlert, children }) {
  const { tones, ink } = useTheme();
  return (
    <Stack
      row
      top
      gap={10}
      role={isAlert ? 'alert' : undefined}
      style={{
        backgroundColor: tones[tone].soft,
        borderRadius: RADIUS,
        paddingHorizontal: 12,
        paddingVertical: 10,
      }}
    >
      <Icon name={icon} tone={tone} size={16} style={{ marginTop: title ? 2 : 1 }} />
      <Stack fill gap={2}>
        {title && (
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
        )}
        {Boolean(text) && (
          <Text variant="small" color={ink} selectable>
            {text}
          </Text>
        )}
        {children}
      </Stack>
    </Stack>
  );
}
