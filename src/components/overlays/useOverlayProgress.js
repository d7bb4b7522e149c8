import { useContext, useEffect } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { IsClosingContext } from '../../context/OverlayContext';

/** A shared value that runs to 1 as the overlay opens, and to 0 as it closes. */
export function useOverlayProgress(duration) {
  const isClosing = useContext(IsClosingContext);
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.value = withTiming(isClosing ? 0 : 1, { duration });
  }, [duration, isClosing, progress]);
  return progress;
}
