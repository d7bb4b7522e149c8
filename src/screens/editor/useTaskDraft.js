import { useState } from 'react';
import { useAppState } from '../../context/StoreContext';
import { getCheckedDates } from '../../domain/habits/checkIndex';
import { getRuleStartDate } from '../../domain/habits/schedule';
import { editTask } from '../../domain/tasks/editTask';
import { findById } from '../../utils/collections';

/**
 * The editor's state. `changes` holds the edited fields as typed, and `draft`
 * is the task as it would be saved.
 */
export function useTaskDraft(taskId) {
  const storedTask = useAppState(state => findById(state.tasks, taskId));
  const checkedDates = useAppState(state =>
    getCheckedDates(state.habitChecks, taskId),
  );
  const today = useAppState(state => state.today);
  const [changes, setChanges] = useState({});
  // A deleted task stays on screen while its sheet closes.
  const [openedTask] = useState(storedTask);

  const task = storedTask ?? openedTask;
  const history = { checkedDates, today };
  const draft = editTask(task, changes, history);
  return {
    task,
    changes,
    draft,
    startDate: getRuleStartDate(draft, checkedDates),
    isDirty:
      JSON.stringify(draft) !== JSON.stringify(editTask(task, {}, history)),
    editFields: fields => setChanges(current => ({ ...current, ...fields })),
  };
}
