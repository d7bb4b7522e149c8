import { BREAK_MINUTES } from '../../constants/limits';
import {
  correctCountdown,
  countSecondsUntil,
  createEndTimestamp,
} from './countdown';

const BREAK_SECONDS = BREAK_MINUTES * 60;

export function createBreak(now) {
  return { endsAt: createEndTimestamp(now, BREAK_SECONDS) };
}

/** @returns the break as of `now`, or null once it is over */
export function advanceBreak(focusBreak, now, clockSetbackMs = 0) {
  const corrected = correctCountdown(
    focusBreak,
    BREAK_SECONDS,
    now,
    clockSetbackMs,
  );
  return countSecondsUntil(corrected.endsAt, now) > 0 ? corrected : null;
}
