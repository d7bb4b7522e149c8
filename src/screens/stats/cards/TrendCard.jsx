import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { summarizeBuckets } from '../../../domain/statistics/summarizeDays';
import { formatRate } from '../../../utils/statisticsFormatting';
import { RATE_AXIS } from '../charts/axes';
import { Legend } from '../charts/Legend';
import { LineChart } from '../charts/LineChart';
import { PLOT_HEIGHTS } from '../charts/Plot';
import { CardFooter } from '../components/CardFooter';
import { ChartCard } from '../components/ChartCard';
import {
  describePlan,
  formatPlan,
  formatSpokenHeading,
  joinPhrases,
} from '../headings';
import { useBucketChart } from './useBucketChart';

/** Without both rates, `detail` is the breakdown of `totals`. */
function describeRate(totals, previousRate, t) {
  const { planned, extra } = describePlan(totals, t);
  return {
    value: formatRate(totals.completionRate),
    detail:
      totals.completionRate === null || previousRate === null
        ? joinPhrases(planned, extra)
        : t('stats.trend.was', { rate: formatRate(previousRate) }),
  };
}

function listRates(buckets) {
  return buckets.map(bucket => bucket.completionRate);
}

export const TrendCard = memo(period => {
  const { t } = useTranslation();
  const { statistics, range } = period;
  const { previous, previousDays, comparison } = statistics;
  const isComparable = comparison.ratePoints !== null;
  const previousRates = useMemo(
    () =>
      isComparable ? listRates(summarizeBuckets(previousDays, range)) : [],
    [isComparable, previousDays, range],
  );
  const { bucket, describeBucket, chartProps } = useBucketChart(period);
  const { scope, date } = bucket ? describeBucket(bucket) : {};
  const periodRate = describeRate(
    statistics,
    isComparable ? previous.completionRate : null,
    t,
  );
  const heading = bucket
    ? {
        title: t('stats.trend.selectedTitle'),
        scope,
        ...describeRate(
          bucket,
          previousRates[chartProps.selectedIndex] ?? null,
          t,
        ),
      }
    : { title: t('stats.trend.title'), ...periodRate };
  const legendItems = [
    {
      swatch: 'line',
      label: t('stats.trend.current', { range: t(`stats.ranges.${range}`) }),
    },
    { swatch: 'thinLine', label: t('stats.trend.previous') },
  ];

  return (
    <ChartCard testID="trend-card" heading={heading}>
      <LineChart
        {...chartProps}
        testID="trend-chart"
        height={PLOT_HEIGHTS.tall}
        axis={RATE_AXIS}
        values={listRates(statistics.buckets)}
        previousValues={previousRates}
        summary={t('stats.trend.summary', {
          heading: formatSpokenHeading(periodRate),
        })}
        valueText={formatSpokenHeading(heading)}
      />
      {isComparable && <Legend items={legendItems} />}
      {bucket && (
        <CardFooter title={scope} detail={formatPlan(bucket, t)} date={date} />
      )}
    </ChartCard>
  );
});
