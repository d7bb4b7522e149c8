import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText, MAX_FONT_SCALE } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { StreakPill } from '../../../components/StreakPill';
import { Touchable } from '../../../components/Touchable';
import {
  buildHabitStrip,
  summarizeStatuses,
} from '../../../domain/statistics/computeHabitStreaks';
import { indexById } from '../../../utils/collections';
import { formatRate } from '../../../utils/statisticsFormatting';
import { HabitStrip } from '../charts/HabitStrip';
import { TitledCard } from '../components/ChartCard';
import { useCollapsedList } from './useCollapsedList';
import { useTitleLineCount } from '../../../components/layout/useHasLargeText';

const COLLAPSED_ROW_COUNT = 5;
// Fits "100%", so that the strips of all rows line up.
const RATE_WIDTH = 38;

const HabitRow = ({ habit, streak, buckets }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lineCount = useTitleLineCount();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const totals = summarizeStatuses(streak.statuses);
  const stripSummary = t('stats.habits.summary', {
    done: totals.doneCount,
    missed: totals.missedCount,
  });
  return (
    <Touchable
      className="gap-2 border-t border-border py-3"
      onPress={() => navigation.navigate('HabitHistory', { taskId: habit.id })}
    >
      <View className="flex-row items-center gap-2.5">
        <AppText variant="row" className="flex-1" numberOfLines={lineCount}>
          {habit.title}
        </AppText>
        <View
          collapsable={false}
          role="img"
          aria-label={t('task.streak', { count: streak.currentStreak })}
        >
          <StreakPill streak={streak.currentStreak} />
        </View>
        <Icon icon={faChevronRight} size={12} tone="outline" />
      </View>
      <View className="flex-row items-center gap-2">
        <HabitStrip
          cells={buildHabitStrip(streak.statuses, buckets)}
          summary={stripSummary}
        />
        <AppText
          variant="caption"
          tone="foreground-muted"
          className="text-right"
          style={{ minWidth: RATE_WIDTH * fontScale }}
        >
          {formatRate(totals.completionRate)}
        </AppText>
      </View>
    </Touchable>
  );
};

export const HabitStreaksCard = memo(({ statistics, tasks }) => {
  const { t } = useTranslation();
  const { visibleItems, toggleButton } = useCollapsedList(
    statistics.habitStreaks,
    COLLAPSED_ROW_COUNT,
  );
  return (
    <TitledCard testID="habits-card" title={t('stats.habits.title')}>
      {visibleItems.map(streak => (
        <HabitRow
          key={streak.taskId}
          habit={indexById(tasks).get(streak.taskId)}
          streak={streak}
          buckets={statistics.buckets}
        />
      ))}
      {toggleButton}
    </TitledCard>
  );
});
