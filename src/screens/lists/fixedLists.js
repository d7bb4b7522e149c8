import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faInbox } from '@fortawesome/free-solid-svg-icons/faInbox';
import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import { isInInbox } from '../../domain/tasks/filters';
import {
  buildCompletedSections,
  buildHabitSections,
  buildSortedSections,
  buildUpcomingSections,
} from '../../domain/tasks/sections';

/** A list with `entryDefaults` has an entry bar, which takes them as props. */
export const FIXED_LISTS = {
  inbox: {
    icon: faInbox,
    tone: 'focus',
    showsDate: true,
    entryDefaults: {},
    buildSections: ({ tasks, categories, today }) =>
      buildSortedSections(
        tasks.filter(task => isInInbox(task, categories)),
        'dueDate',
        today,
      ),
  },
  upcoming: {
    icon: faCalendarDays,
    tone: 'danger',
    entryDefaults: { dueDayOffset: 1 },
    buildSections: ({ tasks, today }) => buildUpcomingSections(tasks, today),
  },
  habits: {
    icon: faRepeat,
    tone: 'streak',
    entryDefaults: { repeatRule: 'daily' },
    buildSections: data => buildHabitSections(data, data.today),
  },
  completed: {
    icon: faCheck,
    tone: 'primary',
    buildSections: ({ tasks }) => buildCompletedSections(tasks),
  },
};
