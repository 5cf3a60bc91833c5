import { Text as NativeText } from 'react-native';
import { MONO, MONO_BOLD, themedStyles, useTheme } from './theme.js';

const useStyles = themedStyles(({ ink, muted }) => ({
  title: { color: ink, fontSize: 20, lineHeight: 26, fontWeight: '700' },
  strong: { color: ink, fontSize: 15, lineHeight: 21, fontWeight: '600' },
  body: { color: ink, fontSize: 15, lineHeight: 21 },
  small: { color: muted, fontSize: 13, lineHeight: 18 },
  label: { color: muted, fontSize: 13, lineHeight: 18, fontWeight: '600' },
  data: { color: ink, fontFamily: MONO, fontSize: 13, lineHeight: 19 },
  dataStrong: { color: ink, fontFamily: MONO_BOLD, fontSize: 13, lineHeight: 19 },
  dataSmall: { color: muted, fontFamily: MONO, fontSize: 12, lineHeight: 17 },
}));

/** `tone` is a verdict, for its colour. */
export function Text({ variant = 'body', tone, color, style, ...props }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const tint = color ?? tones[tone]?.strong;
  return <NativeText style={[styles[variant], tint && { color: tint }, style]} {...props} />;
}
