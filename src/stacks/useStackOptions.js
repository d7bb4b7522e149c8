import { useReducedMotion } from 'react-native-reanimated';

/** Returns `getStackOptions(animation)`, without motion under Reduce Motion. */
export function useStackOptions() {
  const isMotionReduced = useReducedMotion();
  return (animation = 'default') => ({
    headerShown: false,
    // From iOS 26 the whole screen swipes back by default, which takes row swipes.
    fullScreenGestureEnabled: false,
    animation: isMotionReduced ? 'none' : animation,
  });
}
