import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../../utils/formatting';
import { createDurationAxis } from '../charts/axes';
import { BarChart } from '../charts/BarChart';
import { PLOT_HEIGHTS } from '../charts/Plot';
import { ChangePill } from '../components/ChangePill';
import { ChartCard } from '../components/ChartCard';
import { DayDetailsButton } from '../components/CardFooter';
import { formatSpokenHeading } from '../headings';
import { FocusBreakdown } from './FocusBreakdown';
import { useBucketChart } from './useBucketChart';

function describeFocus(bucket, statistics, t) {
  const { focusSeconds, sessionCount } = bucket ?? statistics;
  const detail = bucket
    ? t('stats.focus.sessionCount', { count: sessionCount })
    : t('stats.perDay', {
        average: formatDuration(statistics.focusSecondsPerDay),
      });
  return {
    value: formatDuration(focusSeconds),
    detail: sessionCount === 0 ? t('stats.focus.noSessions') : detail,
  };
}

export const FocusCard = memo(period => {
  const { t } = useTranslation();
  const { statistics, tasks, categories } = period;
  const { bucket, describeBucket, chartProps } = useBucketChart(period);
  const { scope, date } = bucket ? describeBucket(bucket) : {};
  const values = statistics.buckets.map(item => item.focusSeconds);
  const hasSessions = statistics.sessionCount > 0;
  const heading = {
    title: t('stats.focus.title'),
    scope,
    ...describeFocus(bucket, statistics, t),
  };
  const accessory = bucket ? (
    date && <DayDetailsButton date={date} tone="focus" />
  ) : (
    <ChangePill change={statistics.comparison.focusPercentage} tone="focus" />
  );

  return (
    <ChartCard testID="focus-card" heading={heading} accessory={accessory}>
      <BarChart
        {...chartProps}
        testID="focus-chart"
        height={hasSessions ? PLOT_HEIGHTS.tall : PLOT_HEIGHTS.empty}
        axis={createDurationAxis(values)}
        series={[{ tone: 'focus', values }]}
        summary={t('stats.focus.summary', {
          total: formatDuration(statistics.focusSeconds),
        })}
        valueText={formatSpokenHeading(heading)}
      />
      {hasSessions && (
        <FocusBreakdown
          statistics={statistics}
          tasks={tasks}
          categories={categories}
        />
      )}
    </ChartCard>
  );
});
