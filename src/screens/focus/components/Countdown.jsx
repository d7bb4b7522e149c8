import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer } from 'react';
import { useServices } from '../../../context/ServicesContext';
import { TimerRing } from './TimerRing';

const SECOND_MS = 1000;

/**
 * The only component that renders each second, and only while it is visible.
 * `getSeconds(now)` gives the remaining time; `endsAt` is absent while paused.
 */
export const Countdown = ({ endsAt, getSeconds, ...ringProps }) => {
  const { clock } = useServices();
  const isFocused = useIsFocused();
  const [tickCount, countTick] = useReducer(count => count + 1, 0);

  useEffect(() => {
    const remainingMs = Date.parse(endsAt) - clock.getNow().getTime();
    if (!isFocused || !(remainingMs > 0)) {
      return undefined;
    }
    const timeoutId = setTimeout(
      countTick,
      remainingMs % SECOND_MS || SECOND_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [clock, endsAt, isFocused, tickCount]);

  return <TimerRing seconds={getSeconds(clock.getNow())} {...ringProps} />;
};
