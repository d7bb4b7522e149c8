import { usePresentOverlay } from '../../context/OverlayContext';
import { TaskPickerSheet } from './TaskPickerSheet';

/** Returns a function that opens the picker. A dismissal does not call `onPick`. */
export function useTaskPicker({ task, includesFinished = false, onPick }) {
  const presentOverlay = usePresentOverlay();
  return async () => {
    const taskId = await presentOverlay(TaskPickerSheet, {
      taskId: task?.id ?? null,
      includesFinished,
    });
    if (taskId !== undefined) {
      onPick(taskId);
    }
  };
}
