import Feather from '@expo/vector-icons/Feather';
import { useTheme } from './theme.js';

/** Decoration only: the meaning is always in a word or a label beside it. */
export function Icon({ name, size = 18, tone, color, style }) {
  const { muted, tones } = useTheme();
  return (
    <Feather
      name={name}
      size={size}
      color={color ?? tones[tone]?.strong ?? muted}
      style={style}
      aria-hidden
    />
  );
}
