import { REPEAT_RULES, THEMES } from '../../constants/app';
import { isValidFocusLength } from '../../domain/focus/session';

// These checks run on every record at launch, so they cover only what would
// crash or hang a reader. The full schema runs on import.

function isTask(task) {
  return (
    typeof task?.id === 'string' &&
    typeof task.title === 'string' &&
    typeof task.createdAt === 'string' &&
    (task.dueDate === null || typeof task.dueDate === 'string') &&
    (task.dueTime === null || typeof task.dueTime === 'string') &&
    (task.status === 'open' || typeof task.completedAt === 'string') &&
    Array.isArray(task.repeatDays) &&
    (task.repeatRule === 'none' || hasValidRule(task))
  );
}

function hasValidRule({ repeatRule, repeatDays }) {
  return repeatRule === 'weekly'
    ? repeatDays.some(day => Number.isInteger(day) && day >= 0 && day <= 6)
    : REPEAT_RULES.includes(repeatRule);
}

function isHabitCheck(check) {
  return typeof check?.date === 'string' && typeof check.checkedAt === 'string';
}

function isCategory(category) {
  return (
    typeof category?.id === 'string' &&
    typeof category.name === 'string' &&
    typeof category.color === 'string'
  );
}

function isFocusSession(session) {
  if (typeof session?.activeSeconds !== 'number') {
    return false;
  }
  if (session.state === 'running') {
    return typeof session.endsAt === 'string';
  }
  return session.state === 'paused' || typeof session.endedAt === 'string';
}

function isSettings(settings) {
  return (
    (settings?.weekStart === 0 || settings?.weekStart === 1) &&
    isValidFocusLength(settings.defaultFocusMin) &&
    THEMES.includes(settings.theme)
  );
}

function createListCheck(isRecord) {
  return value => Array.isArray(value) && value.every(isRecord);
}

/** Shape check by storage key. */
export const SHAPE_CHECKS = {
  tasks: createListCheck(isTask),
  habitChecks: createListCheck(isHabitCheck),
  categories: createListCheck(isCategory),
  focusSessions: createListCheck(isFocusSession),
  settings: isSettings,
  focusBreak: value => typeof value?.endsAt === 'string',
};
