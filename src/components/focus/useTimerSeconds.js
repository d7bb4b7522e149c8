import { useEffect, useReducer } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useActions } from '../../context/StoreContext';
import { getTimerSeconds } from '../../domain/focus/timer';

const SECOND_MS = 1000;

/**
 * The seconds that `timer` has left, or null without one. While it runs and
 * `isVisible`, the caller renders once a second.
 */
export function useTimerSeconds(timer, isVisible = true) {
  const { clock } = useServices();
  const { advanceTimer } = useActions();
  const [tickCount, countTick] = useReducer(count => count + 1, 0);
  const endsAt = timer?.endsAt;

  useEffect(() => {
    const remainingMs = Date.parse(endsAt) - clock.getNow().getTime();
    if (!isVisible || !(remainingMs > 0)) {
      return undefined;
    }
    const handleTick = () => {
      // Corrects `endsAt` after a clock setback, before the next time is shown.
      advanceTimer();
      countTick();
    };
    const delayMs = remainingMs % SECOND_MS || SECOND_MS;
    const timeoutId = setTimeout(handleTick, delayMs);
    return () => clearTimeout(timeoutId);
  }, [advanceTimer, clock, endsAt, isVisible, tickCount]);

  return timer && getTimerSeconds(timer, clock.getNow());
}
