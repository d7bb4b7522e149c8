import { useWindowDimensions } from 'react-native';
import { useKeyboardInset } from './useKeyboardInset';

/** The window's height above the keyboard, divided by the font scale. */
export function useVisibleHeight() {
  const { height, fontScale } = useWindowDimensions();
  return (height - useKeyboardInset()) / fontScale;
}
