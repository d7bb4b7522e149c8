import { v4 as createId } from 'uuid';
import { clearCompletion } from '../../domain/focus/completion';
import { createBreak } from '../../domain/focus/focusBreak';
import {
  createSession,
  findLiveSession,
  isValidFocusLength,
  pauseSession,
  resumeSession,
  stopSession,
} from '../../domain/focus/session';
import { advanceTimerState, findTimer } from '../../domain/focus/timer';
import { removeById, replaceRecord } from '../../utils/collections';
import { createClockMonitor } from '../createClockMonitor';
import { resolveTaskId } from './sessionActions';

export function createFocusActions({ refreshAndGetState, commitChanges }) {
  const clockMonitor = createClockMonitor();

  /** Writes only when something has ended or the clock was set back. */
  function advanceTimer() {
    const state = refreshAndGetState();
    const setbackMs = findTimer(state)?.endsAt
      ? clockMonitor.consumeSetbackMs(state.now)
      : 0;
    const changes = advanceTimerState(state, state.now, setbackMs);
    const isUnchanged =
      changes.focusSessions === state.focusSessions &&
      changes.focusBreak === state.focusBreak;
    return isUnchanged ? {} : commitChanges(changes);
  }

  /** Turns `(state, liveSession, options)` into an action on the advanced timer. */
  function createTimerAction(runAction) {
    return options => {
      const { error } = advanceTimer();
      if (error) {
        return { error };
      }
      const state = refreshAndGetState();
      // The action may start a countdown, whose setbacks count from here.
      clockMonitor.setReference(state.now);
      return runAction(state, findLiveSession(state.focusSessions), options);
    };
  }

  /** @param changeSession returns the next session, or null to discard it */
  function createLiveSessionAction(allowedStates, changeSession) {
    return createTimerAction(({ focusSessions, now }, session) => {
      if (!allowedStates.includes(session?.state)) {
        return { error: 'sessionMissing' };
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
    });
  }

  const startFocus = createTimerAction((state, liveSession, options) => {
    const { plannedMinutes } = options;
    if (liveSession) {
      return { error: 'sessionLive' };
    }
    if (!isValidFocusLength(plannedMinutes)) {
      return { error: 'focusLengthInvalid' };
    }
    const taskId = resolveTaskId(state, options.taskId);
    const session = createSession(
      { id: createId(), taskId, plannedMinutes },
      state.now,
    );
    return commitChanges({
      focusSessions: clearCompletion(state.focusSessions).concat(session),
      focusBreak: null,
    });
  });

  const startBreak = createTimerAction(({ focusSessions, now }, liveSession) =>
    liveSession
      ? { error: 'sessionLive' }
      : commitChanges({
          focusSessions: clearCompletion(focusSessions),
          focusBreak: createBreak(now),
        }),
  );

  return {
    advanceTimer,
    startFocus,
    pauseFocus: createLiveSessionAction(['running'], pauseSession),
    resumeFocus: createLiveSessionAction(['paused'], resumeSession),
    /** The result's `session` is null when it was too short to save. */
    stopFocus: createLiveSessionAction(['running', 'paused'], stopSession),
    startBreak,
    endBreak: () => commitChanges({ focusBreak: null }),
    dismissCompletion: () =>
      commitChanges({
        focusSessions: clearCompletion(refreshAndGetState().focusSessions),
      }),
  };
}
