// This directory is a deliberately naive calculation that shares no code with
// the app: each value is a filter over all records, one date at a time.

export function shiftDate(date, { days = 0, months = 0 }) {
  const [year, month, day] = date.split('-').map(Number);
  const instant = new Date(Date.UTC(year, month - 1 + months, day + days));
  return instant.toISOString().split('T')[0];
}

export function listDates(startDate, endDate) {
  const dates = [];
  for (
    let date = startDate;
    date <= endDate;
    date = shiftDate(date, { days: 1 })
  ) {
    dates.push(date);
  }
  return dates;
}

/** @returns {string[][]} the dates of each bucket */
export function listBuckets(today, { range, pageIndex }) {
  const length = parseInt(range, 10);
  return Array.from({ length }, (_, index) => {
    const offset = index + 1 - length * (pageIndex + 1);
    if (range !== '12m') {
      return [shiftDate(today, { days: offset })];
    }
    const first = shiftDate(`${today.slice(0, 7)}-01`, { months: offset });
    const last = shiftDate(first, { months: 1, days: -1 });
    return listDates(first, last).filter(date => date <= today);
  });
}
