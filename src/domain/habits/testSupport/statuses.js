import { TODAY } from '../../../../__tests__/support/records';
import { addDays, toDayNumber } from '../../../utils/dates';
import { listHabitDayStatuses } from '../days';
import { buildSchedule } from '../schedule';

const SYMBOL_BY_STATUS = {
  done: 'D',
  skipped: 'S',
  unscheduled: '-',
  pending: 'P',
  missed: 'M',
};

/** A day of January 2027, in which today is Monday the 11th. */
export function getJanuaryDate(day) {
  return addDays('2026-12-31', day);
}

/**
 * The initials of the statuses from Monday 4 to Sunday 17 January, with a space
 * between the two weeks and `-` for unscheduled.
 */
export function formatStatuses(task, { checkedDays = [], today = TODAY } = {}) {
  const symbols = listHabitDayStatuses(
    buildSchedule(task, new Set(checkedDays.map(getJanuaryDate))),
    toDayNumber(getJanuaryDate(4)),
    toDayNumber(getJanuaryDate(17)),
    toDayNumber(today),
  ).map(status => SYMBOL_BY_STATUS[status]);
  return `${symbols.slice(0, 7).join('')} ${symbols.slice(7).join('')}`;
}
