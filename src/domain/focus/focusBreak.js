import { BREAK_MINUTES } from '../../constants/limits';
import {
  countSecondsUntil,
  createEndTimestamp,
  limitCountdown,
} from './countdown';

export const BREAK_SECONDS = BREAK_MINUTES * 60;

export function createBreak(now) {
  return { endsAt: createEndTimestamp(now, BREAK_SECONDS) };
}

/** @returns the break as of `now`, or null once it is over */
export function advanceBreak(focusBreak, now) {
  if (focusBreak === null || countSecondsUntil(focusBreak.endsAt, now) === 0) {
    return null;
  }
  return limitCountdown(focusBreak, BREAK_SECONDS, now);
}
