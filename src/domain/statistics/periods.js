import {
  addDays,
  addMonths,
  fromDayNumber,
  getDayNumberWeekday,
  getIndexInWeek,
  getMonthStartDate,
  toDayNumber,
} from '../../utils/dates';

const DAY_COUNT_BY_RANGE = { '7d': 7, '30d': 30 };
const MONTH_COUNT = 12;

/** @returns {{startDate: string, endDate: string}} inclusive; page 0 ends on `today` */
export function getPeriod(range, pageIndex, today) {
  if (range === '12m') {
    const startDate = addMonths(
      getMonthStartDate(today),
      1 - MONTH_COUNT * (pageIndex + 1),
    );
    const endDate =
      pageIndex === 0 ? today : addDays(addMonths(startDate, MONTH_COUNT), -1);
    return { startDate, endDate };
  }
  const dayCount = DAY_COUNT_BY_RANGE[range];
  const endDate = addDays(today, -dayCount * pageIndex);
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

/** @returns {{date: string, dayNumber: number, weekday: number}[]} both bounds included */
export function listDays(startDate, endDate) {
  const days = [];
  const endDay = toDayNumber(endDate);
  for (let day = toDayNumber(startDate); day <= endDay; day += 1) {
    days.push({
      date: fromDayNumber(day),
      dayNumber: day,
      weekday: getDayNumberWeekday(day),
    });
  }
  return days;
}

/** @returns {object[][]} the consecutive `days` of each bucket: a month for '12m', else one day */
export function splitIntoBuckets(days, range) {
  const buckets = [];
  days.forEach(day => {
    if (range !== '12m' || day.date.endsWith('-01')) {
      buckets.push([]);
    }
    buckets[buckets.length - 1].push(day);
  });
  return buckets;
}

/** @returns {(object | null)[][]} consecutive `days` in weeks of seven, padded with null */
export function splitIntoWeeks(days, weekStart) {
  const weeks = [];
  days.forEach((day, index) => {
    if (index === 0 || day.weekday === weekStart) {
      weeks.push(new Array(7).fill(null));
    }
    weeks[weeks.length - 1][getIndexInWeek(day.weekday, weekStart)] = day;
  });
  return weeks;
}
