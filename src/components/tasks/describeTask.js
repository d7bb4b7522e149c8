import { faAlignLeft } from '@fortawesome/free-solid-svg-icons/faAlignLeft';
import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faFlagCheckered } from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import { faForward } from '@fortawesome/free-solid-svg-icons/faForward';
import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import {
  getHabitStartDate,
  isFinishedHabit,
  isHabit,
  isPausedHabit,
} from '../../domain/habits/schedule';
import { isOverdue } from '../../domain/tasks/filters';
import { findNoteExcerpt } from '../../domain/tasks/searchTasks';
import { getTimestampDate } from '../../utils/dates';
import {
  formatDate,
  formatInlineDate,
  formatRelativeDate,
  formatRepeat,
  formatTime,
} from '../../utils/formatting';

/**
 * One item of the line under a row's title. `text` is also its spoken label.
 * @typedef {{text: string, icon?, color?, tone?, query?}} Detail
 */

/** @returns {?Detail} null for a habit that has started and is active */
export function describeHabitState(habit, { formatOptions, t }) {
  const { today } = formatOptions;
  if (isFinishedHabit(habit, today)) {
    return { icon: faFlagCheckered, text: t('task.finished') };
  }
  if (isPausedHabit(habit)) {
    return { icon: faPause, text: t('task.paused') };
  }
  const startDate = getHabitStartDate(habit);
  if (startDate > today) {
    const date = formatInlineDate(startDate, formatOptions);
    return { icon: faCalendarDay, text: t('task.starts', { date }) };
  }
  return null;
}

function describeDate(task, options) {
  const { showsDate, formatOptions } = options;
  if (isHabit(task)) {
    return describeHabitState(task, options);
  }
  if (task.status === 'done' && showsDate) {
    const date = getTimestampDate(task.completedAt);
    return { icon: faCheck, text: formatDate(date, 'short', formatOptions) };
  }
  const tone = isOverdue(task, formatOptions.today) ? 'danger' : undefined;
  return (
    task.dueDate &&
    (showsDate || tone) && {
      icon: faCalendarDay,
      text: formatRelativeDate(task.dueDate, formatOptions),
      tone,
    }
  );
}

function describeTime(task, { isLate, isReminded, formatOptions, t }) {
  const time = formatTime(task.dueTime, formatOptions);
  return isLate
    ? { icon: faClock, text: t('task.late', { time }), tone: 'danger' }
    : { icon: isReminded ? faBell : faClock, text: time };
}

function describeNotes(notes, { query, t }) {
  const excerpt = query && findNoteExcerpt(notes, query);
  return excerpt
    ? { icon: faAlignLeft, text: excerpt, query }
    : { icon: faAlignLeft, text: t('task.note') };
}

/** @returns {Detail[]} without the repeat rule when the row shows `options.dayStatuses` */
export function describeTask(task, options) {
  const { status, dayStatuses, category, formatOptions, t } = options;
  const showsRepeat = !dayStatuses && (isHabit(task) || task.recurrence);
  const showsTime =
    task.dueTime && task.status === 'open' && status !== 'skipped';
  return [
    describeDate(task, options),
    status === 'skipped' && { icon: faForward, text: t('task.skipped') },
    showsTime && describeTime(task, options),
    showsRepeat && { icon: faRepeat, text: formatRepeat(task, formatOptions) },
    category && { color: category.color, text: category.name },
    task.notes && describeNotes(task.notes, options),
  ].filter(Boolean);
}
