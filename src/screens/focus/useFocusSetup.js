import { useState } from 'react';
import { useActions, useAppState } from '../../context/StoreContext';
import { findCurrentSession } from '../../domain/focus/timer';
import { findById } from '../../utils/collections';

/**
 * The length and the task of the current session, which the next one keeps
 * until the user chooses others or changes the default length.
 */
export function useFocusSetup({ focusSessions, focusBreak, tasks }) {
  const { startFocus } = useActions();
  const defaultMinutes = useAppState(state => state.settings.defaultFocusMin);
  const [setup, setSetup] = useState({
    minutes: defaultMinutes,
    taskId: null,
    defaultMinutes,
  });
  // A session that is added during a break is not the one that the break follows.
  const session =
    (focusBreak && setup.session) ??
    findCurrentSession({ focusSessions, focusBreak });

  if (session && session !== setup.session) {
    const { plannedMinutes: minutes, taskId } = session;
    setSetup({ ...setup, session, minutes, taskId });
  } else if (!session && defaultMinutes !== setup.defaultMinutes) {
    setSetup({ ...setup, defaultMinutes, minutes: defaultMinutes });
  }

  const task = findById(tasks, setup.taskId);
  // The next session is not linked to a task that has been completed since.
  const openTask = task?.status === 'open' ? task : undefined;
  return {
    minutes: setup.minutes,
    task,
    openTask,
    startSession: () =>
      startFocus({ plannedMinutes: setup.minutes, taskId: openTask?.id }),
    setMinutes: minutes => setSetup(current => ({ ...current, minutes })),
    setTaskId: taskId => setSetup(current => ({ ...current, taskId })),
  };
}
