import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatOptions } from '../../../context/useFormatOptions';
import { buildCalendar } from '../../../domain/statistics/heatMaps';
import { formatDate, formatRelativeDate } from '../../../utils/formatting';
import { HeatGrid } from '../charts/HeatGrid';
import { HeatLegend } from '../charts/HeatLegend';
import { CardFooter } from '../components/CardFooter';
import { ChartCard } from '../components/ChartCard';
import { formatSpokenHeading } from '../headings';
import { useSelection } from '../useSelection';
import { createCalendarGrids } from './calendarGrids';
import { useMeasure } from './useMeasure';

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
  const title = t('stats.calendar.title');
  const measure = useMeasure(title, periodKey, name => statistics[name] > 0);
  const { grids, activeDayCount } = useMemo(() => {
    const calendar = buildCalendar(statistics.days, measure.name, weekStart);
    return {
      ...calendar,
      grids: createCalendarGrids(calendar.weeks, range, weekStart),
    };
  }, [statistics, measure.name, range, weekStart]);
  const days = grids.flatMap(grid => grid.cells);
  const { selectedIndex, onSelect } = useSelection(periodKey);
  const day = days[selectedIndex];
  const heading = {
    title,
    value: String(activeDayCount),
    detail: t('stats.calendar.activeDays', { count: activeDayCount }),
  };
  const dayHeading = day && {
    scope: formatRelativeDate(day.date, formatOptions),
    value: measure.formatTotal(day.value),
  };

  return (
    <ChartCard
      testID="calendar-card"
      heading={heading}
      accessory={measure.control}
    >
      <View className="mt-3 gap-2.5">
        {grids.map(({ cells, ...gridProps }, gridIndex) => (
          <HeatGrid
            key={gridIndex}
            {...gridProps}
            testID={`calendar-chart-${gridIndex}`}
            cells={cells}
            tone={measure.tone}
            summary={summarizeGrid(cells, formatOptions, t)}
            valueText={formatSpokenHeading(dayHeading ?? heading)}
            selectedIndex={cells.includes(day) ? cells.indexOf(day) : null}
            onSelect={index =>
              onSelect(index === null ? null : days.indexOf(cells[index]))
            }
          />
        ))}
      </View>
      <HeatLegend tone={measure.tone} />
      {day && (
        <CardFooter
          title={dayHeading.scope}
          detail={dayHeading.value}
          date={day.date}
          tone={measure.tone}
        />
      )}
    </ChartCard>
  );
});
