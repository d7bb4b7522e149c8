import {
  addDays,
  getLocalDate,
  getLocalTime,
  getWeekday,
  padTwoDigits,
  WORK_DAYS,
} from '../../utils/dates';
import { inferDueDate } from '../tasks/task';
import { DAY_PART_TIMES } from './lexicon/calendarWords';

const MINUTES_PER_DAY = 1440;
const END_OF_DAY = '23:59';
const LAST_AFTERNOON_HOUR = 6;
const LAST_NIGHT_HOUR = 4;

function formatClock({ minute, minuteOffset = 0 }, hour) {
  const minutes =
    (hour * 60 + minute + minuteOffset + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return `${padTwoDigits(Math.floor(minutes / 60))}:${padTwoDigits(minutes % 60)}`;
}

function inferMeridiem(clock, { dayPart, isToday, now, uses24HourClock }) {
  const { hour } = clock;
  if (dayPart === 'night') {
    return hour % 12 <= LAST_NIGHT_HOUR ? 'am' : 'pm';
  }
  if (dayPart) {
    return dayPart === 'morning' ? 'am' : 'pm';
  }
  if (uses24HourClock || clock.hasLeadingZero) {
    return hour === 12 ? 'pm' : 'am';
  }
  const hasPassed = isToday && formatClock(clock, hour) < getLocalTime(now);
  return hour === 12 || hour <= LAST_AFTERNOON_HOUR || hasPassed ? 'pm' : 'am';
}

function resolveClock(clock, context) {
  if (clock.isFixed || clock.hour === 0 || clock.hour > 12) {
    return formatClock(clock, clock.hour);
  }
  const meridiem = clock.meridiem ?? inferMeridiem(clock, context);
  const time = formatClock(
    clock,
    (clock.hour % 12) + (meridiem === 'pm' ? 12 : 0),
  );
  // "tonight at 12" is midnight.
  return time === '00:00' && !clock.meridiem && context.dayPart === 'night'
    ? END_OF_DAY
    : time;
}

function resolveTime(time, context) {
  if (time.clock) {
    return resolveClock(time.clock, context);
  }
  return time.resolveTime
    ? time.resolveTime(context)
    : DAY_PART_TIMES.get(time.dayPart);
}

function resolveDue({ date, time, repeat }, context) {
  const { today, now } = context;
  const namedDate = date ? date.resolveDate(context) : null;
  if (!time) {
    return { dueDate: namedDate, dueTime: null };
  }
  const dueTime = resolveTime(time, {
    ...context,
    isToday: namedDate === today,
  });
  if (date) {
    // The night of a date runs into the next day: "tonight at 1am".
    const isAfterMidnight =
      date.dayPart === 'night' &&
      Number(dueTime.slice(0, 2)) <= LAST_NIGHT_HOUR;
    return {
      dueDate: isAfterMidnight ? addDays(namedDate, 1) : namedDate,
      dueTime,
    };
  }
  if (repeat) {
    return { dueDate: null, dueTime };
  }
  if (time.resolveDate) {
    return { dueDate: time.resolveDate(context), dueTime };
  }
  return { dueDate: inferDueDate(dueTime, now), dueTime };
}

function resolveRepeat({ weekdays }, startDate) {
  if (weekdays.length === 7) {
    return { repeatRule: 'daily', repeatDays: [] };
  }
  if (weekdays.join() === WORK_DAYS.join()) {
    return { repeatRule: 'weekdays', repeatDays: [] };
  }
  return {
    repeatRule: 'weekly',
    repeatDays: weekdays.length > 0 ? weekdays : [getWeekday(startDate)],
  };
}

/** Computes `dueDate`, `dueTime`, `repeatRule` and `repeatDays` from the winning matches. */
export function resolveSchedule(
  winners,
  dayPart,
  { now, weekStart, uses24HourClock },
) {
  if (!winners.date && !winners.time && !winners.repeat) {
    return { dueDate: null, dueTime: null, repeatRule: 'none', repeatDays: [] };
  }
  const today = getLocalDate(now);
  const { dueDate, dueTime } = resolveDue(winners, {
    now,
    today,
    weekStart,
    uses24HourClock,
    dayPart,
  });
  const { repeatRule, repeatDays } = winners.repeat
    ? resolveRepeat(winners.repeat, dueDate ?? today)
    : { repeatRule: 'none', repeatDays: [] };
  return { dueDate, dueTime, repeatRule, repeatDays };
}
