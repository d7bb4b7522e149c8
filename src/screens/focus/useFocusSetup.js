import { useState } from 'react';
import { useAppState } from '../../context/StoreContext';

/**
 * The length and the task of the next session. The task follows `liveSession`,
 * and a chosen length lasts until the default length changes.
 */
export function useFocusSetup(liveSession) {
  const defaultMinutes = useAppState(state => state.settings.defaultFocusMin);
  const [choice, setChoice] = useState(null);
  const [taskId, setTaskId] = useState(null);

  if (liveSession && liveSession.taskId !== taskId) {
    setTaskId(liveSession.taskId);
  }
  if (choice && choice.defaultMinutes !== defaultMinutes) {
    setChoice(null);
  }

  return {
    minutes: choice?.minutes ?? defaultMinutes,
    taskId,
    setMinutes: minutes => setChoice({ minutes, defaultMinutes }),
    setTaskId,
  };
}
