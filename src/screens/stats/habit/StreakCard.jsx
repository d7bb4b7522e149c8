import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faFire } from '@fortawesome/free-solid-svg-icons/faFire';
import { faFlagCheckered } from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { useTaskCommands } from '../../../components/tasks/useTaskCommands';
import { useFormatOptions } from '../../../context/useFormatOptions';
import {
  getHabitStartDate,
  isActiveHabit,
  isFinishedHabit,
  isHabit,
  isPausedHabit,
} from '../../../domain/habits/schedule';
import {
  formatCount,
  formatDate,
  formatRepeat,
} from '../../../utils/formatting';
import { formatRate } from '../../../utils/statisticsFormatting';
import { MetricRow } from '../components/MetricRow';
import { formatDayCount, joinPhrases } from '../headings';
import { useTheme } from '../../../context/ThemeContext';

// The button wraps under a text that would be narrower.
const MIN_TEXT_WIDTH = 96;

/** @returns {?{icon: object, key: string, date?: string}} null for an active habit without an end date */
function describeLifecycle(habit, today) {
  if (!isHabit(habit)) {
    return { icon: faFlagCheckered, key: 'noLongerHabit' };
  }
  if (isPausedHabit(habit)) {
    return { icon: faPause, key: 'paused', date: habit.pausedOn };
  }
  const startDate = getHabitStartDate(habit);
  if (startDate > today) {
    return { icon: faCalendarDay, key: 'starts', date: startDate };
  }
  const key = isFinishedHabit(habit, today) ? 'finished' : 'ends';
  return habit.endDate
    ? { icon: faFlagCheckered, key, date: habit.endDate }
    : null;
}

const LifecycleRow = ({ habit }) => {
  const { t } = useTranslation();
  const { resumeHabit } = useTaskCommands();
  const { fontScale } = useTheme();
  const formatOptions = useFormatOptions();
  const { today } = formatOptions;
  const lifecycle = describeLifecycle(habit, today);
  if (!lifecycle) {
    return null;
  }
  const date =
    lifecycle.date && formatDate(lifecycle.date, 'short', formatOptions);
  return (
    <>
      <Divider />
      <View className="flex-row flex-wrap items-center gap-2.5">
        <Icon icon={lifecycle.icon} size={14} tone="foreground-muted" />
        <AppText
          className="shrink grow"
          style={{ flexBasis: MIN_TEXT_WIDTH * fontScale }}
        >
          {t(`habitHistory.${lifecycle.key}`, { date })}
        </AppText>
        {isHabit(habit) && !isActiveHabit(habit, today) && (
          <Button
            variant="tinted"
            size="small"
            label={t('habitHistory.resume')}
            onPress={() => resumeHabit(habit)}
          />
        )}
      </View>
    </>
  );
};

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
              t(
                isFinishedHabit(habit, formatOptions.today)
                  ? 'habitHistory.finalStreak'
                  : 'habitHistory.currentStreak',
              ),
              isHabit(habit) && formatRepeat(habit, formatOptions),
            )}
          </AppText>
        </View>
      </View>
      <Divider />
      <MetricRow metrics={metrics} />
      <LifecycleRow habit={habit} />
    </Card>
  );
};
