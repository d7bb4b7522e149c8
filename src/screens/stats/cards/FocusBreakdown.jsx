import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Divider } from '../../../components/Divider';
import {
  computeTaskFocus,
  summarizeSessions,
} from '../../../domain/statistics/summarizeSessions';
import { findById } from '../../../utils/collections';
import { formatCount, formatDuration } from '../../../utils/formatting';
import { formatRate } from '../../../utils/statisticsFormatting';
import { MetricRow } from '../components/MetricRow';
import { describeCategory } from '../headings';
import { useCollapsedList } from './useCollapsedList';
import { useHasLargeText } from '../../../components/layout/useHasLargeText';

const COLLAPSED_ROW_COUNT = 3;

const TaskBar = ({ title, focusSeconds, color, share }) => {
  const hasLargeText = useHasLargeText();
  return (
    <View accessible testID="task-focus" className="gap-1">
      <View
        className={
          hasLargeText ? '' : 'flex-row items-baseline justify-between gap-3'
        }
      >
        <AppText className="shrink" numberOfLines={hasLargeText ? 2 : 1}>
          {title}
        </AppText>
        <AppText variant="caption" tone="foreground-muted" className="shrink-0">
          {formatDuration(focusSeconds)}
        </AppText>
      </View>
      <View
        className="h-1.5 min-w-1.5 rounded-full"
        style={{ width: `${share * 100}%`, backgroundColor: color }}
      />
    </View>
  );
};

const TopTasks = ({ topTasks, unlinkedSeconds, categories }) => {
  const { t } = useTranslation();
  const { visibleItems, toggleButton } = useCollapsedList(
    topTasks,
    COLLAPSED_ROW_COUNT,
    'focus',
  );
  return (
    <>
      <Divider className="my-3.5" />
      <View className="gap-2.5 pb-1">
        <AppText role="heading" variant="caption" tone="foreground-muted">
          {t('stats.focus.tasks')}
        </AppText>
        {visibleItems.map(({ title, categoryId, focusSeconds }, index) => (
          <TaskBar
            key={index}
            title={title}
            focusSeconds={focusSeconds}
            color={describeCategory(findById(categories, categoryId), t).color}
            share={focusSeconds / topTasks[0].focusSeconds}
          />
        ))}
        {unlinkedSeconds > 0 && (
          <AppText variant="caption" tone="foreground-muted">
            {t('stats.focus.unlinked', {
              duration: formatDuration(unlinkedSeconds),
            })}
          </AppText>
        )}
      </View>
      {toggleButton}
    </>
  );
};

/** The period's session totals, and the tasks with the most focus time. */
export const FocusBreakdown = memo(({ statistics, tasks, categories }) => {
  const { t } = useTranslation();
  const sessionTotals = summarizeSessions(statistics);
  const taskFocus = computeTaskFocus(statistics, tasks);
  const metrics = [
    {
      label: t('stats.focus.sessions'),
      value: formatCount(statistics.sessionCount),
    },
    {
      label: t('stats.focus.average'),
      value: formatDuration(sessionTotals.averageSessionSeconds),
    },
    {
      label: t('stats.focus.ranToEnd'),
      value: formatRate(sessionTotals.completedSessionRate),
    },
  ];
  return (
    <>
      <Divider className="mb-3.5 mt-2" />
      <MetricRow metrics={metrics} />
      {taskFocus.topTasks.length > 0 && (
        <TopTasks {...taskFocus} categories={categories} />
      )}
    </>
  );
});
