import { REPEAT_RULES, THEMES } from '../../constants/app';
import { isValidFocusLength } from '../../domain/focus/session';

// These checks run on every record at launch, so they cover only what would
// crash or hang a reader. The full schema runs on import.

function isParsableDate(text) {
  return typeof text === 'string' && !Number.isNaN(Date.parse(text));
}

function hasValidRule({ repeatRule, repeatDays }) {
  return REPEAT_RULES.includes(repeatRule) && Array.isArray(repeatDays);
}

function createListCheck(isRecord) {
  return value => Array.isArray(value) && value.every(isRecord);
}

const isPastScheduleList = createListCheck(
  rule =>
    isParsableDate(rule?.startDate) &&
    isParsableDate(rule.endDate) &&
    hasValidRule(rule),
);

export function isTask(task) {
  return (
    typeof task?.id === 'string' &&
    typeof task.title === 'string' &&
    typeof task.createdAt === 'string' &&
    (task.notes === null || typeof task.notes === 'string') &&
    (task.dueDate === null || typeof task.dueDate === 'string') &&
    (task.dueTime === null || typeof task.dueTime === 'string') &&
    (task.status === 'open' || typeof task.completedAt === 'string') &&
    Array.isArray(task.repeatDays) &&
    (task.repeatRule === 'none' || hasValidRule(task)) &&
    (task.pastSchedules === undefined || isPastScheduleList(task.pastSchedules))
  );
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
  if (
    typeof session?.activeSeconds !== 'number' ||
    typeof session.plannedMinutes !== 'number'
  ) {
    return false;
  }
  if (session.state === 'running') {
    return isParsableDate(session.endsAt);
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

/** Shape check by storage key. */
export const SHAPE_CHECKS = {
  tasks: createListCheck(isTask),
  habitChecks: createListCheck(isHabitCheck),
  categories: createListCheck(isCategory),
  focusSessions: createListCheck(isFocusSession),
  settings: isSettings,
  focusBreak: value => isParsableDate(value?.endsAt),
};
