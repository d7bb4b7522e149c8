import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { createCountAxis } from '../charts/axes';
import { BarChart } from '../charts/BarChart';
import { createPeakSeries } from '../charts/createPeakSeries';
import { PLOT_HEIGHTS } from '../charts/Plot';
import { ChartCard } from '../components/ChartCard';
import { formatDoneCount, formatSpokenHeading } from '../headings';
import { useHourChart } from './useHourChart';

export const HourBarsCard = memo(period => {
  const { t } = useTranslation();
  const { hourCounts, busiestHour } = period.statistics;
  const { formatHours, chartProps } = useHourChart(period);
  const hour = chartProps.selectedIndex ?? busiestHour;
  const heading = {
    title: t(
      hour === busiestHour ? 'stats.hours.title' : 'stats.hours.selectedTitle',
    ),
    value: formatHours(hour),
    detail: formatDoneCount(hourCounts[hour], t),
  };
  return (
    <ChartCard testID="hours-card" heading={heading}>
      <BarChart
        {...chartProps}
        height={PLOT_HEIGHTS.short}
        axis={createCountAxis(hourCounts)}
        series={createPeakSeries(hourCounts, busiestHour)}
        valueText={formatSpokenHeading(heading)}
      />
    </ChartCard>
  );
});
