import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Divider } from '../../../components/Divider';
import { findById } from '../../../utils/collections';
import { formatCount, formatDuration } from '../../../utils/formatting';
import { formatRate } from '../../../utils/statisticsFormatting';
import { MetricRow } from '../components/MetricRow';
import { describeCategory } from '../headings';
import { useCollapsedList } from './useCollapsedList';

const COLLAPSED_ROW_COUNT = 4;

const CategoryBar = ({ name, color, focusSeconds, share }) => (
  <View accessible className="gap-1">
    <View className="flex-row justify-between gap-3">
      <AppText variant="label" className="shrink" numberOfLines={1}>
        {name}
      </AppText>
      <AppText variant="caption" tone="foreground-muted">
        {formatDuration(focusSeconds)}
      </AppText>
    </View>
    <View className="rounded-full bg-card-muted">
      <View
        className="h-1.5 min-w-1.5 rounded-full"
        style={{ width: `${share * 100}%`, backgroundColor: color }}
      />
    </View>
  </View>
);

/** The period's session figures, and each category's share of its focus time. */
export const FocusBreakdown = memo(({ statistics, categories }) => {
  const { t } = useTranslation();
  const { visibleItems, toggleButton } = useCollapsedList(
    statistics.categoryFocus,
    COLLAPSED_ROW_COUNT,
    'focus',
  );
  const metrics = [
    {
      label: t('stats.focus.sessions'),
      value: formatCount(statistics.sessionCount),
    },
    {
      label: t('stats.focus.average'),
      value: formatDuration(statistics.averageSessionSeconds),
    },
    {
      label: t('stats.focus.ranToEnd'),
      value: formatRate(statistics.completedSessionRate),
    },
  ];
  return (
    <>
      <Divider className="mb-3.5 mt-2" />
      <MetricRow metrics={metrics} />
      <View className="mt-3.5 gap-2.5 pb-1">
        {visibleItems.map(({ categoryId, focusSeconds }) => (
          <CategoryBar
            key={String(categoryId)}
            {...describeCategory(findById(categories, categoryId), t)}
            focusSeconds={focusSeconds}
            share={focusSeconds / statistics.focusSeconds}
          />
        ))}
      </View>
      {toggleButton}
    </>
  );
});
