import { faAlignLeft } from '@fortawesome/free-solid-svg-icons/faAlignLeft';
import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import { isHabit } from '../../domain/habits/schedule';
import { isOverdue } from '../../domain/tasks/filters';
import {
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
            date: formatRelativeDate(dueDate, formatOptions),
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

function describeTime({ dueTime, reminderOn, status }, { formatOptions, t }) {
  const text = formatTime(dueTime, formatOptions);
  return reminderOn && status === 'open'
    ? { icon: faBell, text, spokenText: t('task.reminderAt', { time: text }) }
    : { icon: faClock, text };
}

/**
 * @returns {{text: string, icon?, color?, tone?, spokenText?: string}[]} the
 * details under the title of a task's row
 */
export function describeTask(task, options) {
  const { category, formatOptions, t } = options;
  return [
    isHabit(task) && {
      icon: faRepeat,
      text: formatRepeat(task, formatOptions),
    },
    describeDate(task, options),
    task.dueTime && describeTime(task, options),
    category && { color: category.color, text: category.name },
    task.notes && { icon: faAlignLeft, text: t('task.note') },
  ].filter(Boolean);
}
