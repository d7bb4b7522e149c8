import { faFire } from '@fortawesome/free-solid-svg-icons/faFire';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { IconTile } from '../../../components/IconTile';
import { useFormatOptions } from '../../../context/useFormatOptions';
import { formatCount, formatRepeat } from '../../../utils/formatting';
import { formatRate } from '../../../utils/statisticsFormatting';
import { MetricRow } from '../components/MetricRow';
import { formatDayCount, joinPhrases } from '../headings';

export const StreakCard = ({ habit, history }) => {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  const metrics = [
    {
      label: t('habitHistory.bestStreak'),
      value: formatDayCount(history.bestStreak, t),
    },
    {
      label: t('habitHistory.completion'),
      value: formatRate(history.completionRate),
    },
    {
      label: t('habitHistory.checkIns'),
      value: formatCount(history.checkCount),
    },
  ];
  return (
    <Card testID="streak-card" className="gap-3.5 p-4">
      <View accessible className="flex-row items-center gap-3">
        <IconTile icon={faFire} tone="streak" size={54} />
        <View className="flex-1">
          <AppText variant="title">
            {formatDayCount(history.currentStreak, t)}
          </AppText>
          <AppText variant="caption" tone="foreground-muted">
            {joinPhrases(
              t('habitHistory.currentStreak'),
              formatRepeat(habit, formatOptions),
            )}
          </AppText>
        </View>
      </View>
      <Divider />
      <MetricRow metrics={metrics} />
    </Card>
  );
};
