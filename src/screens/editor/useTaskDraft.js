import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAppState } from '../../context/StoreContext';
import { getCheckedDates } from '../../domain/habits/checkIndex';
import { isHabit } from '../../domain/habits/schedule';
import { editTask } from '../../domain/tasks/editTask';
import { inferDueDate } from '../../domain/tasks/task';
import { findById } from '../../utils/collections';

/**
 * Adds the date that a time without one implies. It is derived and never kept
 * in `inputs`, so it follows the time and cannot replace a chosen date.
 */
function addImpliedDate(task, inputs, now) {
  const editedTask = { ...task, ...inputs };
  return inputs.dueTime && editedTask.dueDate === null && !isHabit(editedTask)
    ? { ...inputs, dueDate: inferDueDate(inputs.dueTime, now) }
    : inputs;
}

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
  const applyChanges = fields => editTask(task, fields, { checkedDates, today });
  const changes = addImpliedDate(task, inputs, clock.getNow());
  const draft = applyChanges(changes);
  return {
    task,
    checkedDates,
    changes,
    draft,
    isDirty: JSON.stringify(draft) !== JSON.stringify(applyChanges({})),
    previewFields: fields => applyChanges({ ...changes, ...fields }),
    editFields: fields => setInputs(current => ({ ...current, ...fields })),
    resetFields: () => setInputs({}),
  };
}
