import { View } from 'react-native';
import { Icon } from './Icon.js';
import { Stack } from './Stack.js';
import { useTheme } from './theme.js';
import { Touchable } from './Touchable.js';

/** A row that opens into its children. `tone` tints it. */
export function Expandable({ summary, isOpen, onToggle, tone, children }) {
  const { tones } = useTheme();
  return (
    <View style={tone && { backgroundColor: tones[tone].soft }}>
      <Touchable
        aria-expanded={isOpen}
        onPress={onToggle}
        style={{ paddingHorizontal: 12, paddingVertical: 8 }}
      >
        <Stack row top>
          <Stack fill gap={2}>
            {summary}
          </Stack>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} style={{ marginTop: 2 }} />
        </Stack>
      </Touchable>
      {isOpen && (
        <Stack gap={12} style={{ padding: 12, paddingTop: 4 }}>
          {children}
        </Stack>
      )}
    </View>
  );
}
