import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { useHasLargeText } from '../../../components/hooks/useHasLargeText';
import { ProgressRing } from '../../../components/ProgressRing';
import { formatCount, formatDuration } from '../../../utils/formatting';
import { formatRate } from '../../../utils/statisticsFormatting';
import { ChangePill } from '../components/ChangePill';
import { MetricLine } from '../components/MetricLine';
import { MetricRow } from '../components/MetricRow';
import {
  formatDayCount,
  formatDoneCount,
  formatPlannedCount,
} from '../headings';

const NARROW_WINDOW_WIDTH = 360;
const MAX_RING_FONT_SCALE = 1.1;

const RateRing = ({ completionRate, isNarrow }) => {
  const { t } = useTranslation();
  const rateText = formatRate(completionRate);
  const spokenRate =
    completionRate === null ? t('stats.nothingPlanned') : rateText;
  return (
    <ProgressRing
      progress={(completionRate ?? 0) / 100}
      size={isNarrow ? 92 : 104}
      strokeWidth={isNarrow ? 10 : 12}
      trackTone="card-muted"
      label={`${t('stats.summary.rate')}, ${spokenRate}`}
    >
      <AppText variant="figure" maxFontSizeMultiplier={MAX_RING_FONT_SCALE}>
        {rateText}
      </AppText>
    </ProgressRing>
  );
};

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
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const isStacked = useHasLargeText();
  const { completionRate, completedCount, plannedCount } = statistics;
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
      <View className={`gap-4 ${isStacked ? '' : 'flex-row items-center'}`}>
        <RateRing completionRate={completionRate} isNarrow={isNarrow} />
        <View className={isStacked ? '' : 'flex-1'}>
          <AppText variant="caption" tone="foreground-muted">
            {t('stats.summary.rate')}
          </AppText>
          <MetricLine
            accessible
            value={formatDoneCount(completedCount, t)}
            detail={formatPlannedCount(plannedCount, t)}
          />
          {ratePoints !== null && (
            <RateChange
              ratePoints={ratePoints}
              range={range}
              isBrief={isNarrow}
            />
          )}
        </View>
      </View>
      <Divider />
      <MetricRow metrics={metrics} />
    </Card>
  );
});
