import { v4 as createId } from 'uuid';
import { omitCompletion } from '../../domain/focus/completion';
import {
  createPastSession,
  isLiveSession,
  isValidFocusLength,
  resizeSession,
} from '../../domain/focus/session';
import { findById, removeById, replaceRecord } from '../../utils/collections';
import { createUndo } from './createUndo';

/** @returns `taskId`, or null when no such task exists */
export function resolveTaskId({ tasks }, taskId) {
  return findById(tasks, taskId)?.id ?? null;
}

/** The corrections of focus sessions. */
export function createSessionActions({ refreshAndGetState, commitChanges }) {
  /** @param {{taskId: ?string, minutes: number, endInstant: Date}} fields */
  function addSession({ taskId, minutes, endInstant }) {
    const state = refreshAndGetState();
    if (!isValidFocusLength(minutes)) {
      return { error: 'focusLengthInvalid' };
    }
    if (endInstant > state.now) {
      return { error: 'sessionInFuture' };
    }
    const session = createPastSession({
      id: createId(),
      taskId: resolveTaskId(state, taskId),
      minutes,
      endInstant,
    });
    return commitChanges(
      { focusSessions: state.focusSessions.concat(session) },
      { result: { session } },
    );
  }

  /** An absent field stays. Only a finished session takes other `minutes`. */
  function updateSession(sessionId, { taskId, minutes }) {
    const state = refreshAndGetState();
    const session = findById(state.focusSessions, sessionId);
    const isResized = minutes !== undefined;
    if (!session || (isResized && isLiveSession(session))) {
      return { error: 'sessionMissing' };
    }
    if (isResized && !isValidFocusLength(minutes)) {
      return { error: 'focusLengthInvalid' };
    }
    return commitChanges({
      focusSessions: replaceRecord(state.focusSessions, {
        ...(isResized ? resizeSession(session, minutes) : session),
        taskId:
          taskId === undefined ? session.taskId : resolveTaskId(state, taskId),
      }),
    });
  }

  // Another session may have started since, so the completion view stays closed.
  function restoreSession(session, state) {
    const restoredSession = {
      ...omitCompletion(session),
      taskId: resolveTaskId(state, session.taskId),
    };
    return findById(state.focusSessions, session.id)
      ? {}
      : commitChanges({
          focusSessions: state.focusSessions.concat(restoredSession),
        });
  }

  function deleteSession(sessionId) {
    const state = refreshAndGetState();
    const { focusSessions } = state;
    const session = findById(focusSessions, sessionId);
    if (!session || isLiveSession(session)) {
      return { error: 'sessionMissing' };
    }
    const undo = createUndo(refreshAndGetState, laterState =>
      restoreSession(session, laterState),
    );
    return commitChanges(
      { focusSessions: removeById(focusSessions, sessionId) },
      { result: { undo } },
    );
  }

  return { addSession, updateSession, deleteSession };
}
