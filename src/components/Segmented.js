import { View } from 'react-native';
import { Text } from './Text.js';
import { RADIUS, outlined, themedStyles, useTheme } from './theme.js';
import { Touchable } from './Touchable.js';

const useStyles = themedStyles((theme) => ({
  group: { ...outlined(theme), flexDirection: 'row' },
  option: { flex: 1, alignItems: 'center', borderRadius: RADIUS - 1 },
  chosen: { backgroundColor: theme.ink },
}));

/** One choice from `options` (`{ value, label, disabled? }`), as radio buttons or, with `asTabs`, as tabs. */
export function Segmented({ label, options, value, onChange, asTabs, style }) {
  const styles = useStyles();
  const { panel } = useTheme();
  return (
    <View role={asTabs ? 'tablist' : 'radiogroup'} aria-label={label} style={[styles.group, style]}>
      {options.map((option) => {
        const isChosen = option.value === value;
        const state = asTabs
          ? { role: 'tab', 'aria-selected': isChosen }
          : { role: 'radio', 'aria-checked': isChosen };
        return (
          <Touchable
            key={option.value}
            {...state}
            disabled={option.disabled}
            filled={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.option, isChosen && styles.chosen]}
          >
            <Text variant="strong" color={isChosen ? panel : undefined} maxFontSizeMultiplier={1.5}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
