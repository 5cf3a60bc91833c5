import { StyleSheet, useColorScheme } from 'react-native';

export const MONO = 'IBMPlexMono';
export const MONO_BOLD = 'IBMPlexMonoBold';
export const TOUCH = 44;
export const RADIUS = 6;
export const GUTTER = 16;

/** `strong` is for text and marks, on the ground or on `soft`. */
const tone = (strong, soft) => ({ strong, soft });

const light = {
  isDark: false,
  ground: '#F3F4F5',
  panel: '#FFFFFF',
  pressed: '#E6E9EC',
  line: '#D9DDE1',
  edge: '#868F98',
  ink: '#14181C',
  muted: '#545D66',
  switchColours: { on: '#14181C', off: '#B4BBC2', thumb: '#FFFFFF' },
  tones: {
    plain: tone('#454D56', '#E8EBEE'),
    secure: tone('#0B6634', '#E0F3E7'),
    insecure: tone('#24589A', '#E4EDF9'),
    bogus: tone('#AE1F1A', '#FCE8E6'),
    indeterminate: tone('#7A5000', '#FBF0D5'),
    error: tone('#6B3A9E', '#F0E9F9'),
  },
  bytes: {
    header: tone('#1F55B5', '#D8E5FC'),
    question: tone('#086672', '#CFEEF1'),
    label: tone('#1F6B26', '#D8F0D3'),
    pointer: tone('#A81E6C', '#FBD9EB'),
    'rr-header': tone('#4B545E', '#E3E6EA'),
    rdata: tone('#845000', '#FCE9BF'),
    opt: tone('#6238B5', '#E7DDFB'),
    fault: tone('#AE1F1A', '#FAD2CE'),
  },
};

const dark = {
  isDark: true,
  ground: '#0D1013',
  panel: '#161A1F',
  pressed: '#252B32',
  line: '#2B323A',
  edge: '#68727D',
  ink: '#E7EAED',
  muted: '#9EA7B1',
  switchColours: { on: '#9EA7B1', off: '#363E47', thumb: '#FFFFFF' },
  tones: {
    plain: tone('#B9C1CA', '#242A31'),
    secure: tone('#68D693', '#11291C'),
    insecure: tone('#8DB9F5', '#14243A'),
    bogus: tone('#FF958C', '#361715'),
    indeterminate: tone('#EEC261', '#2F250D'),
    error: tone('#C9A8F2', '#281C38'),
  },
  bytes: {
    header: tone('#93B9FF', '#1A2F55'),
    question: tone('#6FD6E0', '#0F373D'),
    label: tone('#8FDB8A', '#1A381C'),
    pointer: tone('#FA9BCD', '#491A34'),
    'rr-header': tone('#BAC2CB', '#2B3138'),
    rdata: tone('#F2C56B', '#3E2F0F'),
    opt: tone('#C3A9FA', '#30244F'),
    fault: tone('#FF958C', '#521E1A'),
  },
};

export const useTheme = () => (useColorScheme() === 'dark' ? dark : light);

/** Makes a hook for a style sheet that depends on the theme. */
export function themedStyles(define) {
  const sheets = new Map([light, dark].map((theme) => [theme, StyleSheet.create(define(theme))]));
  return function useStyles() {
    return sheets.get(useTheme());
  };
}

export const outlined = (theme) => ({
  borderWidth: 1,
  borderColor: theme.line,
  borderRadius: RADIUS,
  backgroundColor: theme.panel,
});
