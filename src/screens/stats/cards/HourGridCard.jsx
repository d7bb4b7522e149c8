import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatWeekday } from '../../../utils/formatting';
import { HeatGrid } from '../charts/HeatGrid';
import { ChartCard } from '../components/ChartCard';
import { formatDoneCount, formatSpokenHeading } from '../headings';
import { useHourChart } from './useHourChart';

const GRID_ROW_HEIGHT = 19;

function listHourCells(weekdayHours) {
  return weekdayHours.flatMap(({ weekday, hourCounts, levels }, row) =>
    levels.map((level, column) => ({
      row,
      column,
      level,
      weekday,
      count: hourCounts[column],
    })),
  );
}

export const HourGridCard = memo(period => {
  const { t } = useTranslation();
  const { weekdayHours, busiestHour, busiestHourWeekday } = period.statistics;
  const { formatHours, chartProps } = useHourChart(period);
  const cells = useMemo(() => listHourCells(weekdayHours), [weekdayHours]);
  const cell = cells[chartProps.selectedIndex];
  const weekday = formatWeekday(cell?.weekday ?? busiestHourWeekday, 'long');
  const heading = cell
    ? {
        title: t('stats.hours.selectedTitle'),
        scope: t('stats.weekdays', { weekday }),
        value: formatHours(cell.column),
        detail: formatDoneCount(cell.count, t),
      }
    : {
        title: t('stats.hours.title'),
        value: formatHours(busiestHour),
        detail: t('stats.hours.peakWeekday', { weekday }),
      };
  return (
    <ChartCard testID="hours-card" heading={heading}>
      <View className="mt-3">
        <HeatGrid
          {...chartProps}
          cells={cells}
          rowHeight={GRID_ROW_HEIGHT}
          rowLabels={weekdayHours.map(row =>
            formatWeekday(row.weekday, 'short'),
          )}
          valueText={formatSpokenHeading(heading)}
        />
      </View>
    </ChartCard>
  );
});
