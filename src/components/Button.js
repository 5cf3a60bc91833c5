import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { RADIUS, TOUCH, outlined, themedStyles, useTheme } from './theme.js';
import { Touchable } from './Touchable.js';

const useStyles = themedStyles((theme) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minWidth: TOUCH,
    paddingHorizontal: 14,
    borderRadius: RADIUS,
  },
  primary: { backgroundColor: theme.ink },
  danger: { backgroundColor: theme.tones.bogus.strong },
  outline: outlined(theme),
  quiet: { paddingHorizontal: 10 },
}));

/** `kind` is primary, danger, outline or quiet. With `iconOnly` the label is only spoken. */
export function Button({ label, icon, iconOnly, kind = 'outline', style, ...props }) {
  const styles = useStyles();
  const theme = useTheme();
  const filled = kind === 'primary' || kind === 'danger';
  const color = filled ? theme.panel : theme.ink;
  return (
    <Touchable aria-label={label} filled={filled} style={[styles.base, styles[kind], style]} {...props}>
      {icon && <Icon name={icon} color={color} size={iconOnly ? 20 : 16} />}
      {!iconOnly && (
        <Text variant="strong" color={color}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}
