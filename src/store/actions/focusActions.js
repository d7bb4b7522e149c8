import { v4 as createId } from 'uuid';
import { advanceBreak, createBreak } from '../../domain/focus/focusBreak';
import {
  advanceSession,
  createSession,
  findLiveSession,
  isValidFocusLength,
  pauseSession,
  resumeSession,
  stopSession,
} from '../../domain/focus/session';
import { findById, removeById, replaceRecord } from '../../utils/collections';

const NO_COMPLETION = { transientState: { completedSessionId: null } };

export function createFocusActions({
  getCurrentState,
  setState,
  commitChanges,
}) {
  /** Completes a session, or ends a break, whose end time has passed. */
  function advanceTimer() {
    const { focusSessions, focusBreak, now } = getCurrentState();
    const advancedBreak = advanceBreak(focusBreak, now);
    if (advancedBreak !== focusBreak) {
      commitChanges({ focusBreak: advancedBreak });
    }
    const session = findLiveSession(focusSessions);
    const advancedSession = session && advanceSession(session, now);
    if (advancedSession === session) {
      return {};
    }
    const isCompleted = advancedSession.state === 'completed';
    return commitChanges(
      { focusSessions: replaceRecord(focusSessions, advancedSession) },
      {
        transientState: { completedSessionId: isCompleted ? session.id : null },
      },
    );
  }

  /** @param changeSession returns the next session, or null to discard it */
  function changeLiveSession(allowedStates, changeSession) {
    const { error } = advanceTimer();
    const { focusSessions, now } = getCurrentState();
    const session = findLiveSession(focusSessions);
    if (error || !allowedStates.includes(session?.state)) {
      return { error: error ?? 'sessionMissing' };
    }
    const nextSession = changeSession(session, now);
    return commitChanges(
      {
        focusSessions: nextSession
          ? replaceRecord(focusSessions, nextSession)
          : removeById(focusSessions, session.id),
      },
      { result: { session: nextSession } },
    );
  }

  function findStartError() {
    const { error } = advanceTimer();
    const isLive = findLiveSession(getCurrentState().focusSessions) !== null;
    return error ?? (isLive ? 'sessionLive' : null);
  }

  function startFocus({ plannedMinutes, taskId = null }) {
    const error = findStartError();
    if (error) {
      return { error };
    }
    if (!isValidFocusLength(plannedMinutes)) {
      return { error: 'focusLengthInvalid' };
    }
    const { focusSessions, tasks, now } = getCurrentState();
    const linkedTaskId = findById(tasks, taskId)?.id ?? null;
    const session = createSession(
      { id: createId(), taskId: linkedTaskId, plannedMinutes },
      now,
    );
    return commitChanges(
      { focusSessions: focusSessions.concat(session), focusBreak: null },
      NO_COMPLETION,
    );
  }

  function startBreak() {
    const error = findStartError();
    const { now } = getCurrentState();
    return error
      ? { error }
      : commitChanges({ focusBreak: createBreak(now) }, NO_COMPLETION);
  }

  return {
    advanceTimer,
    startFocus,
    pauseFocus: () => changeLiveSession(['running'], pauseSession),
    resumeFocus: () => changeLiveSession(['paused'], resumeSession),
    /** The result's `session` is null when it was too short to save. */
    stopFocus: () => changeLiveSession(['running', 'paused'], stopSession),
    startBreak,
    endBreak: () => commitChanges({ focusBreak: null }),
    dismissCompletion: () => setState({ completedSessionId: null }),
  };
}
