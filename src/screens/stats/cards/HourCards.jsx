import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatOptions } from '../../../context/useFormatOptions';
import { formatWeekday } from '../../../utils/formatting';
import { formatHourRange } from '../../../utils/statisticsFormatting';
import { createCountAxis } from '../charts/axes';
import { BarChart, createPeakSeries } from '../charts/BarChart';
import { HeatGrid } from '../charts/HeatGrid';
import { listHourLabelSets } from '../charts/labelSets';
import { PLOT_HEIGHTS } from '../charts/Plot';
import { ChartCard } from '../components/ChartCard';
import { formatDoneCount, formatSpokenReading } from '../readings';
import { useSelection } from '../useSelection';

const GRID_ROW_HEIGHT = 19;

function useHourChart({ statistics, periodKey }) {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  const selection = useSelection(periodKey);
  const formatHours = hour => formatHourRange(hour, formatOptions);
  return {
    formatHours,
    chartProps: {
      ...selection,
      testID: 'hours-chart',
      labelSets: listHourLabelSets(formatOptions),
      summary: t('stats.hours.summary', {
        hours: formatHours(statistics.busiestHour),
      }),
    },
  };
}

export const HourBarsCard = memo(period => {
  const { t } = useTranslation();
  const { hourCounts, busiestHour } = period.statistics;
  const { formatHours, chartProps } = useHourChart(period);
  const hour = chartProps.selectedIndex ?? busiestHour;
  const reading = {
    title: t(`stats.hours.${hour === busiestHour ? 'title' : 'selectedTitle'}`),
    figure: formatHours(hour),
    detail: formatDoneCount(hourCounts[hour], t),
  };
  return (
    <ChartCard testID="hours-card" reading={reading}>
      <BarChart
        {...chartProps}
        height={PLOT_HEIGHTS.short}
        axis={createCountAxis(hourCounts)}
        series={createPeakSeries(hourCounts, busiestHour)}
        valueText={formatSpokenReading(reading)}
      />
    </ChartCard>
  );
});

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
  const reading = cell
    ? {
        title: t('stats.hours.selectedTitle'),
        scope: t('stats.hours.weekdays', { weekday }),
        figure: formatHours(cell.column),
        detail: formatDoneCount(cell.count, t),
      }
    : {
        title: t('stats.hours.title'),
        figure: formatHours(busiestHour),
        detail: t('stats.hours.peakWeekday', { weekday }),
      };
  return (
    <ChartCard testID="hours-card" reading={reading}>
      <View className="mt-3">
        <HeatGrid
          {...chartProps}
          cells={cells}
          rowHeight={GRID_ROW_HEIGHT}
          rowLabels={weekdayHours.map(row =>
            formatWeekday(row.weekday, 'short'),
          )}
          valueText={formatSpokenReading(reading)}
        />
      </View>
    </ChartCard>
  );
});
