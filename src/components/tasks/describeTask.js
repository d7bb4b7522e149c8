import { faAlignLeft } from '@fortawesome/free-solid-svg-icons/faAlignLeft';
import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import { isHabit } from '../../domain/habits/schedule';
import { isOverdue } from '../../domain/tasks/filters';
import {
  formatInlineDate,
  formatRelativeDate,
  formatRepeat,
  formatTime,
} from '../../utils/formatting';

function describeDate(task, { showsDate, formatOptions, t }) {
  const { dueDate } = task;
  const { today } = formatOptions;
  if (dueDate === null) {
    return null;
  }
  if (isHabit(task)) {
    return dueDate > today
      ? {
          icon: faCalendarDay,
          text: t('task.starts', {
            date: formatInlineDate(dueDate, formatOptions),
          }),
        }
      : null;
  }
  const tone = isOverdue(task, today) ? 'danger' : undefined;
  return showsDate || tone
    ? {
        icon: faCalendarDay,
        text: formatRelativeDate(dueDate, formatOptions),
        tone,
      }
    : null;
}

/**
 * @returns {{text: string, icon?, color?, tone?}[]} the
 * details under the title of a task's row
 */
export function describeTask(task, options) {
  const { category, isReminded, formatOptions, t } = options;
  return [
    isHabit(task) && {
      icon: faRepeat,
      text: formatRepeat(task, formatOptions),
    },
    describeDate(task, options),
    task.dueTime && {
      icon: isReminded ? faBell : faClock,
      text: formatTime(task.dueTime, formatOptions),
    },
    category && { color: category.color, text: category.name },
    task.notes && { icon: faAlignLeft, text: t('task.note') },
  ].filter(Boolean);
}
