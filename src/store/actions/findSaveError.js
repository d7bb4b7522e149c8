import {
  isActivatingHabit,
  isFeatureAllowed,
} from '../../domain/premium/limits';
import { findTaskError } from '../../domain/tasks/task';

/** @param previousTask the stored version of `task`, or null for a new task */
export function findSaveError(task, previousTask, state) {
  const isOverLimit =
    isActivatingHabit(task, previousTask, state.today) &&
    !isFeatureAllowed('habits', state);
  return findTaskError(task) ?? (isOverLimit ? 'habitLimit' : null);
}
