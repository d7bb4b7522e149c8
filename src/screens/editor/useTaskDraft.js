import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAppState } from '../../context/StoreContext';
import { getCheckedDates } from '../../domain/habits/checkIndex';
import { isHabit } from '../../domain/habits/schedule';
import { editTask } from '../../domain/tasks/editTask';
import { findById, omitFields } from '../../utils/collections';

const REPEAT_FIELDS = ['repeatRule', 'repeatDays', 'recurrence'];

/**
 * The editor's state. `changes` holds the edited fields as typed, and `draft`
 * is the task as it would be saved.
 */
export function useTaskDraft(taskId) {
  const { clock } = useServices();
  const storedTask = useAppState(state => findById(state.tasks, taskId));
  const checkedDates = useAppState(state =>
    getCheckedDates(state.habitChecks, taskId),
  );
  const today = useAppState(state => state.today);
  const [inputs, setInputs] = useState({});
  // A deleted task stays on screen while its sheet closes.
  const [openedTask] = useState(storedTask);

  const task = storedTask ?? openedTask;
  // A notification can complete the task under the editor. An unsaved repeat
  // would then reopen it beside the next occurrence of its series.
  const changes =
    task.status === 'done' ? omitFields(inputs, REPEAT_FIELDS) : inputs;
  const applyChanges = fields =>
    editTask(task, fields, { today, now: clock.getNow() });
  const draft = applyChanges(changes);

  // `dueDate` is the start of a habit but the date of a task. It carries over only
  // as a task's newly chosen date; an inline picker also reports the stored one.
  const hasNewDate = !isHabit(task) && changes.dueDate !== task.dueDate;
  const mergeRepeat = repeatFields => ({
    ...(isHabit(draft) !== isHabit(repeatFields) && !hasNewDate
      ? omitFields(changes, ['dueDate'])
      : changes),
    ...repeatFields,
  });

  return {
    task,
    checkedDates,
    changes,
    draft,
    isDirty: JSON.stringify(draft) !== JSON.stringify(applyChanges({})),
    editFields: fields => setInputs(current => ({ ...current, ...fields })),
    editRepeat: repeatFields => setInputs(mergeRepeat(repeatFields)),
    previewRepeat: repeatFields => applyChanges(mergeRepeat(repeatFields)),
    resetFields: () => setInputs({}),
  };
}
