import { Pressable, Switch } from 'react-native';
import { Stack } from './Stack.js';
import { Text } from './Text.js';
import { TOUCH, useTheme } from './theme.js';

/** `code` is a short form that stands before the label, such as a flag's name. */
export function SwitchRow({ code, label, hint, value, onChange }) {
  const { switchColours } = useTheme();
  return (
    <Stack row gap={12} style={{ paddingHorizontal: 12 }}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={{ flex: 1, minHeight: TOUCH, justifyContent: 'center', paddingVertical: 6 }}
      >
        <Stack row gap={12}>
          {code && <Text variant="dataStrong">{code}</Text>}
          <Stack fill gap={0}>
            <Text>{label}</Text>
            {hint && <Text variant="small">{hint}</Text>}
          </Stack>
        </Stack>
      </Pressable>
      <Switch
        aria-label={code ? `${code}: ${label}` : label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: switchColours.off, true: switchColours.on }}
        thumbColor={switchColours.thumb}
        activeThumbColor={switchColours.thumb}
        hitSlop={12}
      />
    </Stack>
  );
}
