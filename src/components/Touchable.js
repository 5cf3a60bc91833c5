import { Pressable } from 'react-native';
import { TOUCH, useTheme } from './theme.js';

/** A thumb-sized target that shows hover and press. A `filled` one keeps its colour and fades. */
export function Touchable({ style, filled, role = 'button', ...props }) {
  const theme = useTheme();
  const active = filled ? { opacity: 0.92 } : { backgroundColor: theme.pressed };
  return (
    <Pressable
      role={role}
      style={({ pressed, hovered }) => [
        { minHeight: TOUCH, justifyContent: 'center' },
        style,
        (pressed || hovered) && active,
        props.disabled && { opacity: 0.45 },
      ]}
      {...props}
    />
  );
}
