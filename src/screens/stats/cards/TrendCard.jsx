import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRate } from '../../../utils/statisticsFormatting';
import { RATE_AXIS } from '../charts/axes';
import { Legend } from '../charts/Legend';
import { LineChart } from '../charts/LineChart';
import { PLOT_HEIGHTS } from '../charts/Plot';
import { ChartCard } from '../components/ChartCard';
import { DayDetailsButton } from '../components/DayDetailsButton';
import { formatSpokenHeading } from '../headings';
import { useBucketChart } from './useBucketChart';

function compareRates({ completionRate }, previous, t) {
  const value = formatRate(completionRate);
  if (completionRate === null) {
    return { value, detail: t('stats.nothingPlanned') };
  }
  if (previous.completionRate === null) {
    return { value, detail: t('stats.trend.noComparison') };
  }
  const rate = formatRate(previous.completionRate);
  return { value, detail: t('stats.trend.was', { rate }) };
}

function listRates({ buckets }) {
  return buckets.map(bucket => bucket.completionRate);
}

export const TrendCard = memo(period => {
  const { t } = useTranslation();
  const { statistics, range } = period;
  const { previous } = statistics;
  const { bucket, scope, date, chartProps } = useBucketChart(period);
  const periodRates = compareRates(statistics, previous, t);
  const heading = bucket
    ? {
        title: t('stats.trend.selectedTitle'),
        scope,
        ...compareRates(bucket, previous.buckets[chartProps.selectedIndex], t),
      }
    : { title: t('stats.trend.title'), ...periodRates };
  const legendItems = [
    {
      swatch: 'line',
      label: t('stats.trend.current', { range: t(`stats.ranges.${range}`) }),
    },
    { swatch: 'thinLine', label: t('stats.trend.previous') },
  ];

  return (
    <ChartCard
      testID="trend-card"
      heading={heading}
      accessory={date && <DayDetailsButton date={date} />}
    >
      <LineChart
        {...chartProps}
        testID="trend-chart"
        height={PLOT_HEIGHTS.tall}
        axis={RATE_AXIS}
        values={listRates(statistics)}
        previousValues={listRates(previous)}
        summary={t('stats.trend.summary', {
          heading: formatSpokenHeading(periodRates),
        })}
        valueText={formatSpokenHeading(heading)}
      />
      {previous.completionRate !== null && <Legend items={legendItems} />}
    </ChartCard>
  );
});
