import {
  MAX_FOCUS_MINUTES,
  MIN_FOCUS_MINUTES,
  MIN_SAVED_FOCUS_SECONDS,
} from '../../constants/limits';
import { memoizeByIdentity, omitFields } from '../../utils/collections';
import { addSeconds, createTimestamp } from '../../utils/dates';
import {
  correctCountdown,
  countSecondsUntil,
  createEndTimestamp,
} from './countdown';

// Only a running session has `endsAt`, and only a paused one has `pausedAt`.
// While it runs, `activeSeconds` is the total at the last pause, so a passing
// second writes nothing.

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

function changeState(session, fields) {
  return { ...omitFields(session, ['endsAt', 'pausedAt']), ...fields };
}

export function resumeSession(session, now) {
  const endsAt = createEndTimestamp(now, getUnspentSeconds(session));
  return changeState(session, { state: 'running', endsAt });
}

export function createSession({ id, taskId, plannedMinutes }, now) {
  const startedAt = createTimestamp(now);
  return resumeSession(
    { id, taskId, plannedMinutes, startedAt, endedAt: null, activeSeconds: 0 },
    now,
  );
}

export function pauseSession(session, now) {
  return changeState(session, {
    state: 'paused',
    activeSeconds:
      session.plannedMinutes * 60 - getRemainingSeconds(session, now),
    pausedAt: createTimestamp(now),
  });
}

/**
 * The result is 'completed' exactly when `activeSeconds` is the planned length,
 * and starts at least `activeSeconds` before `endedAt`, whatever the clock did.
 */
function finishSession(session, activeSeconds, endedAt) {
  const latestStart = addSeconds(endedAt, -activeSeconds);
  const isStartValid = Date.parse(session.startedAt) <= Date.parse(latestStart);
  const isCompleted = activeSeconds === session.plannedMinutes * 60;
  return changeState(session, {
    state: isCompleted ? 'completed' : 'stopped',
    startedAt: isStartValid ? session.startedAt : latestStart,
    endedAt,
    activeSeconds,
  });
}

/** @returns the session, ended at its pause or at `now`; null when too short to save */
export function stopSession(session, now) {
  const {
    startedAt,
    activeSeconds,
    // Format version 1 has no `pausedAt`; this is its earliest possible value.
    pausedAt = addSeconds(startedAt, activeSeconds),
  } = session.state === 'paused' ? session : pauseSession(session, now);
  return activeSeconds < MIN_SAVED_FOCUS_SECONDS
    ? null
    : finishSession(session, activeSeconds, pausedAt);
}

/** @returns the running `session` as of `now`: completed once its end has passed */
export function advanceSession(session, now, clockSetbackMs = 0) {
  const corrected = correctCountdown(
    session,
    getUnspentSeconds(session),
    now,
    clockSetbackMs,
  );
  if (getRemainingSeconds(corrected, now) > 0) {
    return corrected;
  }
  const endedAt = createTimestamp(Date.parse(corrected.endsAt));
  return {
    ...finishSession(session, session.plannedMinutes * 60, endedAt),
    showsCompletion: true,
  };
}

/** Gives a finished `session` the length `minutes`. Its end stays and its start moves. */
export function resizeSession(session, minutes) {
  const { endedAt } = session;
  const activeSeconds = minutes * 60;
  const plannedMinutes = Math.max(session.plannedMinutes, minutes);
  const startedAt = addSeconds(endedAt, -activeSeconds);
  return finishSession(
    { ...session, plannedMinutes, startedAt },
    activeSeconds,
    endedAt,
  );
}

/** A completed session that the timer did not record. */
export function createPastSession({ id, taskId, minutes, endInstant }) {
  const endedAt = createTimestamp(endInstant);
  return resizeSession(
    { id, taskId, plannedMinutes: minutes, endedAt },
    minutes,
  );
}
