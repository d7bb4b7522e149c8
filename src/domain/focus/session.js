import {
  MAX_FOCUS_MINUTES,
  MIN_FOCUS_MINUTES,
  MIN_SAVED_FOCUS_SECONDS,
} from '../../constants/limits';
import { memoizeByIdentity } from '../../utils/collections';
import { createTimestamp } from '../../utils/dates';
import {
  countSecondsUntil,
  createEndTimestamp,
  limitCountdown,
} from './countdown';

// Only a running session has `endsAt`. Its `activeSeconds` is the total at the
// last pause, so nothing is written while it runs.

export function isLiveSession({ state }) {
  return state === 'running' || state === 'paused';
}

export function listFinishedSessions(focusSessions) {
  return focusSessions.filter(session => !isLiveSession(session));
}

export const findLiveSession = memoizeByIdentity(
  focusSessions => focusSessions.find(isLiveSession) ?? null,
);

export function isValidFocusLength(minutes) {
  return (
    Number.isInteger(minutes) &&
    minutes >= MIN_FOCUS_MINUTES &&
    minutes <= MAX_FOCUS_MINUTES
  );
}

function getUnspentSeconds(session) {
  return session.plannedMinutes * 60 - session.activeSeconds;
}

export function getRemainingSeconds(session, now) {
  const unspentSeconds = getUnspentSeconds(session);
  return session.state === 'running'
    ? Math.min(unspentSeconds, countSecondsUntil(session.endsAt, now))
    : unspentSeconds;
}

export function resumeSession(session, now) {
  const endsAt = createEndTimestamp(now, getUnspentSeconds(session));
  return { ...session, state: 'running', endsAt };
}

export function createSession({ id, taskId, plannedMinutes }, now) {
  const startedAt = createTimestamp(now);
  return resumeSession(
    { id, taskId, plannedMinutes, startedAt, endedAt: null, activeSeconds: 0 },
    now,
  );
}

export function pauseSession(session, now) {
  const activeSeconds =
    session.plannedMinutes * 60 - getRemainingSeconds(session, now);
  const pausedSession = { ...session, state: 'paused', activeSeconds };
  delete pausedSession.endsAt;
  return pausedSession;
}

/** @returns the stopped session, or null when it is too short to save */
export function stopSession(session, now) {
  const pausedSession = pauseSession(session, now);
  return pausedSession.activeSeconds < MIN_SAVED_FOCUS_SECONDS
    ? null
    : { ...pausedSession, state: 'stopped', endedAt: createTimestamp(now) };
}

/** @returns the live `session` as of `now`: completed once its end has passed */
export function advanceSession(session, now) {
  if (session.state !== 'running') {
    return session;
  }
  if (getRemainingSeconds(session, now) > 0) {
    return limitCountdown(session, getUnspentSeconds(session), now);
  }
  return {
    ...pauseSession(session, now),
    state: 'completed',
    endedAt: createTimestamp(Date.parse(session.endsAt)),
  };
}
