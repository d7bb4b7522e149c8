import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatOptions } from '../../../context/useFormatOptions';
import { formatCount } from '../../../utils/formatting';
import { formatAverage } from '../../../utils/statisticsFormatting';
import { createCountAxis } from '../charts/axes';
import { BarChart } from '../charts/BarChart';
import { Legend } from '../charts/Legend';
import { PLOT_HEIGHTS } from '../charts/Plot';
import { ChangePill } from '../components/ChangePill';
import { ChartCard } from '../components/ChartCard';
import { DayDetailsButton } from '../components/DayDetailsButton';
import { describeProgress, formatSpokenHeading } from '../headings';
import { useBucketChart } from './useBucketChart';

export const CompletedCard = memo(period => {
  const { t } = useTranslation();
  const { today } = useFormatOptions();
  const { statistics, range } = period;
  const { buckets, completedCount, completionsPerDay, comparison } = statistics;
  const endsWithToday = range !== '12m' && statistics.endDate === today;
  const { bucket, scope, date, chartProps } = useBucketChart(
    period,
    endsWithToday ? buckets.length - 1 : null,
  );
  const total = formatCount(completedCount);
  const { taskCount, checkCount } = bucket ?? statistics;
  const heading = {
    title: t('stats.completed.title'),
    scope,
    ...(bucket
      ? describeProgress(bucket, t)
      : {
          value: total,
          detail: t('stats.perDay', {
            average: formatAverage(completionsPerDay),
          }),
        }),
  };
  const accessory = bucket ? (
    date && <DayDetailsButton date={date} />
  ) : (
    <ChangePill change={comparison.completedPercentage} />
  );

  return (
    <ChartCard testID="completed-card" heading={heading} accessory={accessory}>
      <BarChart
        {...chartProps}
        testID="completed-chart"
        height={completedCount > 0 ? PLOT_HEIGHTS.tall : PLOT_HEIGHTS.empty}
        axis={createCountAxis(buckets.map(item => item.completedCount))}
        series={[
          { tone: 'primary', values: buckets.map(item => item.taskCount) },
          {
            tone: 'primary-soft',
            values: buckets.map(item => item.checkCount),
          },
        ]}
        summary={t('stats.completed.summary', { total })}
        valueText={formatSpokenHeading(heading)}
      />
      <Legend
        items={[
          {
            swatch: 'primary',
            label: t('stats.completed.tasks'),
            value: formatCount(taskCount),
          },
          {
            swatch: 'soft',
            label: t('stats.completed.habits'),
            value: formatCount(checkCount),
          },
        ]}
      />
    </ChartCard>
  );
});
