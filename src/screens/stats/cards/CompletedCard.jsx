import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCount } from '../../../utils/formatting';
import { formatAverage } from '../../../utils/statisticsFormatting';
import { createCountAxis } from '../charts/axes';
import { BarChart } from '../charts/BarChart';
import { Legend } from '../charts/Legend';
import { PLOT_HEIGHTS } from '../charts/Plot';
import { CardFooter } from '../components/CardFooter';
import { ChangePill } from '../components/ChangePill';
import { ChartCard } from '../components/ChartCard';
import { formatPlan, formatSpokenHeading } from '../headings';
import { useBucketChart } from './useBucketChart';

export const CompletedCard = memo(period => {
  const { t } = useTranslation();
  const { statistics } = period;
  const { buckets, completionsPerDay, comparison } = statistics;
  const { bucket, describeBucket, chartProps } = useBucketChart(period);
  const footerBucket = bucket ?? buckets[buckets.length - 1];
  const { scope, date } = describeBucket(footerBucket);
  const plan = formatPlan(footerBucket, t);
  const { completedCount, taskCount, checkCount } = bucket ?? statistics;
  const heading = {
    title: t('stats.completed.title'),
    value: formatCount(completedCount),
    ...(bucket
      ? { scope }
      : {
          detail:
            completedCount === 0
              ? t('stats.completed.none')
              : t('stats.perDay', {
                  average: formatAverage(completionsPerDay),
                }),
        }),
  };

  return (
    <ChartCard
      testID="completed-card"
      heading={heading}
      accessory={
        !bucket && <ChangePill change={comparison.completedPercentage} />
      }
    >
      <BarChart
        {...chartProps}
        testID="completed-chart"
        height={
          statistics.completedCount > 0 ? PLOT_HEIGHTS.tall : PLOT_HEIGHTS.empty
        }
        axis={createCountAxis(buckets.map(item => item.completedCount))}
        series={[
          { tone: 'primary', values: buckets.map(item => item.taskCount) },
          {
            tone: 'primary-soft',
            values: buckets.map(item => item.checkCount),
          },
        ]}
        summary={t('stats.completed.summary', {
          total: formatCount(statistics.completedCount),
        })}
        valueText={formatSpokenHeading(
          bucket ? { scope, value: plan } : heading,
        )}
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
      <CardFooter title={scope} detail={plan} date={date} />
    </ChartCard>
  );
});
