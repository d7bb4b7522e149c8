import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatOptions } from '../../../context/useFormatOptions';
import {
  formatDate,
  formatDuration,
  formatRelativeDate,
} from '../../../utils/formatting';
import { HeatGrid } from '../charts/HeatGrid';
import { HeatLegend } from '../charts/HeatLegend';
import { ChartCard } from '../components/ChartCard';
import { DayDetailsButton } from '../components/DayDetailsButton';
import { formatDoneCount, formatSpokenHeading } from '../headings';
import { useSelection } from '../useSelection';
import { createCalendarGrids } from './calendarGrids';

function describeDay({ date, completedCount, focusSeconds }, formatOptions, t) {
  const duration = formatDuration(focusSeconds);
  return {
    scope: formatRelativeDate(date, formatOptions),
    value: formatDoneCount(completedCount, t),
    detail: focusSeconds > 0 ? t('stats.calendar.focus', { duration }) : '',
  };
}

function summarizeGrid(cells, formatOptions, t) {
  return t('stats.calendar.summary', {
    start: formatDate(cells[0].date, 'short', formatOptions),
    end: formatDate(cells[cells.length - 1].date, 'short', formatOptions),
    count: cells.filter(cell => cell.level > 0).length,
  });
}

export const CalendarCard = memo(({ statistics, range, periodKey }) => {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  const { weekStart } = formatOptions;
  const { weeks, activeDayCount } = statistics.heatMap;
  const grids = useMemo(
    () => createCalendarGrids(weeks, range, weekStart),
    [weeks, range, weekStart],
  );
  const days = grids.flatMap(grid => grid.cells);
  const { selectedIndex, onSelect } = useSelection(periodKey);
  const day = days[selectedIndex];
  const heading = day
    ? describeDay(day, formatOptions, t)
    : {
        title: t('stats.calendar.title'),
        value: String(activeDayCount),
        detail: t('stats.calendar.activeDays', { count: activeDayCount }),
      };

  return (
    <ChartCard
      testID="calendar-card"
      heading={heading}
      accessory={day && <DayDetailsButton date={day.date} />}
    >
      <View className="mt-3 gap-2.5">
        {grids.map(({ cells, ...gridProps }, gridIndex) => (
          <HeatGrid
            key={gridIndex}
            {...gridProps}
            testID={`calendar-chart-${gridIndex}`}
            cells={cells}
            summary={summarizeGrid(cells, formatOptions, t)}
            valueText={formatSpokenHeading(heading)}
            selectedIndex={cells.includes(day) ? cells.indexOf(day) : null}
            onSelect={index =>
              onSelect(index === null ? null : days.indexOf(cells[index]))
            }
          />
        ))}
      </View>
      <HeatLegend />
    </ChartCard>
  );
});
