import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True on the smallest phones, where a row of controls fits only without its icons. */
export function useIsNarrowWindow() {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
