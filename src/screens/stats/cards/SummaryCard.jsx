import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { useIsNarrowWindow } from '../../../components/layout/useIsNarrowWindow';
import { formatCount, formatDuration } from '../../../utils/formatting';
import { ChangePill } from '../components/ChangePill';
import { MetricRow } from '../components/MetricRow';
import { RateSummary } from '../components/RateSummary';
import { formatDayCount } from '../headings';

const RateChange = ({ ratePoints, range, isBrief }) => {
  const { t } = useTranslation();
  const amount = t('stats.summary.points', { count: Math.abs(ratePoints) });
  const label =
    ratePoints === 0
      ? t('stats.summary.noChange')
      : t(`stats.summary.comparison.${isBrief ? 'brief' : range}`, { amount });
  return (
    <View className="mt-2">
      <ChangePill change={ratePoints} amount={amount} label={label} />
    </View>
  );
};

export const SummaryCard = memo(({ statistics, range }) => {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const { ratePoints } = statistics.comparison;
  const metrics = [
    {
      label: t('stats.summary.tasksDone'),
      value: formatCount(statistics.taskCount),
    },
    {
      label: t('stats.summary.focus'),
      value: formatDuration(statistics.focusSeconds),
    },
    {
      label: t('stats.summary.topStreak'),
      value: formatDayCount(statistics.topStreak, t),
    },
  ];

  return (
    <Card testID="summary-card" className="gap-3.5 p-4">
      <RateSummary totals={statistics} ringSize={isNarrow ? 92 : 104}>
        {ratePoints !== null && (
          <RateChange
            ratePoints={ratePoints}
            range={range}
            isBrief={isNarrow}
          />
        )}
      </RateSummary>
      <Divider />
      <MetricRow metrics={metrics} />
    </Card>
  );
});
