import { listWeekdays } from '../../../utils/dates';
import {
  formatDayOfMonth,
  formatMonth,
} from '../../../utils/statisticsFormatting';
import { listMonthLabelSets, listWeekdayLabelSets } from '../charts/labelSets';

const MONTH_ROW_HEIGHT = 36;

function listCells(weeks, getCellFields) {
  return weeks.flatMap((week, weekIndex) =>
    week.flatMap((day, dayIndex) =>
      day ? [{ ...day, ...getCellFields(weekIndex, dayIndex, day) }] : [],
    ),
  );
}

function createMonthGrid(weeks, weekStart) {
  return {
    cells: listCells(weeks, (row, column, { date }) => ({
      row,
      column,
      text: date.endsWith('-01')
        ? formatMonth(date, 'short')
        : formatDayOfMonth(date),
    })),
    labelSets: listWeekdayLabelSets(listWeekdays(weekStart)),
    rowHeight: MONTH_ROW_HEIGHT,
  };
}

function createHalfYearGrid(weeks, columnCount) {
  const monthStartDates = Array.from(
    { length: columnCount },
    (_, column) =>
      weeks[column]?.find(day => day?.date.endsWith('-01'))?.date ?? null,
  );
  return {
    cells: listCells(weeks, (column, row) => ({ row, column })),
    labelSets: listMonthLabelSets(monthStartDates),
  };
}

/**
 * The HeatGrid props for the weeks of a heat map: a wall calendar for 30 days,
 * and two grids with a column per week for 12 months.
 */
export function createCalendarGrids(weeks, range, weekStart) {
  if (range !== '12m') {
    return [createMonthGrid(weeks, weekStart)];
  }
  const columnCount = Math.ceil(weeks.length / 2);
  return [weeks.slice(0, columnCount), weeks.slice(columnCount)].map(half =>
    createHalfYearGrid(half, columnCount),
  );
}
