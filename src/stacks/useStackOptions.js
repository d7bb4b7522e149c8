import { useReducedMotion } from 'react-native-reanimated';

/** Returns `getStackOptions(animation)`, without motion under Reduce Motion. */
export function useStackOptions() {
  const isMotionReduced = useReducedMotion();
  return (animation = 'default') => ({
    headerShown: false,
    animation: isMotionReduced ? 'none' : animation,
  });
}
