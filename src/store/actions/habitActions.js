import { v4 as createId } from 'uuid';
import {
  changeDayEntry,
  hasSameStatus,
  readDayEntry,
  writeDayEntry,
} from '../../domain/habits/dayEntry';
import { canSetHabitDay } from '../../domain/habits/days';
import { isActiveHabit, isHabit } from '../../domain/habits/schedule';
import { pauseHabit, resumeHabit } from '../../domain/habits/scheduleChanges';
import { findById } from '../../utils/collections';
import { createTaskActionHelpers } from './createTaskActionHelpers';
import { createUndo } from './createUndo';

const DAY_STATUSES = ['done', 'skipped', 'none'];

export function createHabitActions(context) {
  const { refreshAndGetState, commitChanges } = context;
  const { createTaskAction, saveTask } = createTaskActionHelpers(context);

  const setHabitDay = createTaskAction((task, state, date, status) => {
    if (!DAY_STATUSES.includes(status)) {
      return { error: 'dayStatusInvalid' };
    }
    if (!canSetHabitDay(task, date, state.today)) {
      return { error: 'dayNotEditable' };
    }
    const oldEntry = readDayEntry(state.habitChecks, task, date);
    const entry = changeDayEntry(oldEntry, status, {
      id: createId(),
      taskId: task.id,
      date,
      now: state.now,
    });
    const undo = createUndo(refreshAndGetState, laterState => {
      const laterTask = findById(laterState.tasks, task.id);
      const isUnchanged =
        laterTask &&
        hasSameStatus(
          readDayEntry(laterState.habitChecks, laterTask, date),
          entry,
        );
      return isUnchanged
        ? commitChanges(writeDayEntry(laterState, laterTask, date, oldEntry))
        : null;
    });
    return commitChanges(writeDayEntry(state, task, date, entry), {
      result: { undo },
    });
  });

  return {
    setHabitDay,

    pauseHabit: createTaskAction((task, state) =>
      isActiveHabit(task, state.today)
        ? saveTask(pauseHabit(task, state.today), task, state)
        : { error: 'habitNotActive' },
    ),

    resumeHabit: createTaskAction((task, state) =>
      isHabit(task) && !isActiveHabit(task, state.today)
        ? saveTask(resumeHabit(task, state.today), task, state)
        : { error: 'habitNotPaused' },
    ),
  };
}
