import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 1000;

export const useIsWide = () => useWindowDimensions().width >= WIDE_FROM;
