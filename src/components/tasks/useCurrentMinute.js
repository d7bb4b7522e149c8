import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { MILLISECONDS_PER_MINUTE } from '../../utils/dates';

function getMinuteStartMs(clock) {
  const nowMs = clock.getNow().getTime();
  return nowMs - (nowMs % MILLISECONDS_PER_MINUTE);
}

/** @returns {Date} the start of the current minute; it advances while the screen has focus */
export function useCurrentMinute() {
  const { clock } = useServices();
  const [minuteStartMs, setMinuteStartMs] = useState(() =>
    getMinuteStartMs(clock),
  );

  useFocusEffect(
    useCallback(() => {
      let timeoutId;
      function updateMinute() {
        const startMs = getMinuteStartMs(clock);
        setMinuteStartMs(startMs);
        clearTimeout(timeoutId);
        timeoutId = setTimeout(
          updateMinute,
          startMs + MILLISECONDS_PER_MINUTE - clock.getNow(),
        );
      }
      updateMinute();
      // Timers do not run in the background.
      const subscription = AppState.addEventListener('change', updateMinute);
      return () => {
        clearTimeout(timeoutId);
        subscription.remove();
      };
    }, [clock]),
  );

  return new Date(minuteStartMs);
}
