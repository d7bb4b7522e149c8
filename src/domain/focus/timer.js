import { replaceRecord } from '../../utils/collections';
import {
  clearCompletion,
  findCompletedSession,
  getCompletionExpiryMs,
} from './completion';
import { countSecondsUntil } from './countdown';
import { advanceBreak } from './focusBreak';
import {
  advanceSession,
  findLiveSession,
  getRemainingSeconds,
} from './session';

/** @returns the live session, else the break, else null. It runs if it has `endsAt`. */
export function findTimer({ focusSessions, focusBreak }) {
  return findLiveSession(focusSessions) ?? focusBreak;
}

/** @returns {'running' | 'paused' | 'break'} */
export function getTimerMode(timer) {
  return timer.state ?? 'break';
}

/** The whole seconds that `timer` has left. */
export function getTimerSeconds(timer, now) {
  return getTimerMode(timer) === 'break'
    ? countSecondsUntil(timer.endsAt, now)
    : getRemainingSeconds(timer, now);
}

function findLatestSession(focusSessions) {
  return focusSessions.reduce(
    (latest, session) =>
      Date.parse(session.endedAt) > Date.parse(latest.endedAt)
        ? session
        : latest,
    focusSessions[0],
  );
}

/** @returns the live session, or the one that the completion view or the break follows */
export function findCurrentSession({ focusSessions, focusBreak }) {
  return focusBreak
    ? findLatestSession(focusSessions)
    : (findLiveSession(focusSessions) ?? findCompletedSession(focusSessions));
}

function advanceSessions(focusSessions, now, clockSetbackMs) {
  const session = findLiveSession(focusSessions);
  if (session?.state !== 'running') {
    return focusSessions;
  }
  const advancedSession = advanceSession(session, now, clockSetbackMs);
  return advancedSession === session
    ? focusSessions
    : replaceRecord(focusSessions, advancedSession);
}

/**
 * Ends the session, the break and the completion view whose time has passed.
 * @returns {{focusSessions, focusBreak}} an unchanged value keeps its identity
 */
export function advanceTimerState(state, now, clockSetbackMs) {
  const sessions = advanceSessions(state.focusSessions, now, clockSetbackMs);
  const hasExpired = getCompletionExpiryMs(sessions) <= now.getTime();
  return {
    focusSessions: hasExpired ? clearCompletion(sessions) : sessions,
    focusBreak:
      state.focusBreak && advanceBreak(state.focusBreak, now, clockSetbackMs),
  };
}
