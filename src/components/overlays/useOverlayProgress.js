import { useContext, useEffect } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { CurrentOverlayContext } from '../../context/OverlayContext';

/**
 * A shared value that runs to 1 as the overlay opens, and to 0 as it closes.
 * Reaching 0 unmounts the overlay.
 */
export function useOverlayProgress(duration) {
  const { isClosing, unmountOverlay } = useContext(CurrentOverlayContext);
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.value = isClosing
      ? withTiming(0, { duration }, () => scheduleOnRN(unmountOverlay))
      : withTiming(1, { duration });
  }, [duration, isClosing, progress, unmountOverlay]);
  return progress;
}
