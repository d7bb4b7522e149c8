import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** True when the system's text size leaves no room for parts side by side. */
export function useHasLargeText() {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
