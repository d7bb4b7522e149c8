import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faChevronUp } from '@fortawesome/free-solid-svg-icons/faChevronUp';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { CardSlice } from '../../components/tasks/CardSlice';
import { useSectionCount } from '../../components/tasks/TaskSectionHeader';
import { useOpenList } from '../../components/navigation/useOpenList';
import { useTaskCommands } from '../../components/tasks/useTaskCommands';
import { Touchable } from '../../components/Touchable';
import {
  buildTodaySections,
  countHiddenTasks,
} from '../../domain/tasks/sections';
import { formatCount } from '../../utils/formatting';

/** A section header whose right side, `children`, is a button. */
const HeaderWithButton = ({ title, tone, children, ...touchableProps }) => (
  <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-1 pt-2">
    <AppText role="heading" variant="section" tone={tone} className="py-2">
      {title}
    </AppText>
    <Touchable
      className="-mt-2 min-h-touch min-w-touch flex-row items-center justify-end gap-1.5 pb-2 pt-4"
      {...touchableProps}
    >
      {children}
    </Touchable>
  </View>
);

const OverdueHeader = ({ taskCount }) => {
  const { t } = useTranslation();
  const { moveOverdueToToday } = useTaskCommands();
  return (
    <HeaderWithButton
      title={t('today.overdue', { total: formatCount(taskCount) })}
      tone="danger"
      onPress={moveOverdueToToday}
    >
      <AppText variant="control" tone="primary">
        {t('today.moveToToday')}
      </AppText>
    </HeaderWithButton>
  );
};

/** Opens the Habits list, where a past day is corrected. */
const HabitsHeader = ({ section }) => {
  const { t } = useTranslation();
  const openList = useOpenList();
  const countText = useSectionCount(section);
  return (
    <HeaderWithButton
      title={t('sections.habits')}
      aria-label={t('today.openHabits', { countText })}
      onPress={() => openList({ listName: 'habits' })}
    >
      <AppText variant="caption" tone="foreground-muted">
        {countText}
      </AppText>
      <Icon icon={faChevronRight} size={10} tone="outline" />
    </HeaderWithButton>
  );
};

const ExpandRow = ({ hiddenCount, isExpanded, onPress }) => {
  const { t } = useTranslation();
  return (
    <CardSlice isLast>
      <Touchable
        aria-expanded={isExpanded}
        className="min-h-touch flex-row items-center justify-center gap-1.5 py-2"
        onPress={onPress}
      >
        <AppText variant="control" tone="primary">
          {isExpanded
            ? t('today.showFewer')
            : t('today.showMore', { total: formatCount(hiddenCount) })}
        </AppText>
        <Icon
          icon={isExpanded ? faChevronUp : faChevronDown}
          size={11}
          tone="primary"
        />
      </Touchable>
    </CardSlice>
  );
};

function collapseOverdueSection(section, isExpanded, setIsExpanded) {
  const { tasks } = section;
  const hiddenCount = countHiddenTasks(tasks);
  return {
    ...section,
    tasks: isExpanded ? tasks : tasks.slice(0, tasks.length - hiddenCount),
    header: <OverdueHeader taskCount={tasks.length} />,
    footer: hiddenCount > 0 && (
      <ExpandRow
        hiddenCount={hiddenCount}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    ),
  };
}

/** Today's sections for a TaskList, with the controls of Overdue and Habits. */
export function useTodaySections(data) {
  // An expanded section collapses again on the next day.
  const [expandedDate, setExpandedDate] = useState(null);
  return useMemo(() => {
    const { today } = data;
    const setIsExpanded = isExpanded =>
      setExpandedDate(isExpanded ? today : null);
    return buildTodaySections(data, today).map(section => {
      if (section.kind === 'overdue') {
        return collapseOverdueSection(
          section,
          expandedDate === today,
          setIsExpanded,
        );
      }
      return section.kind === 'habits'
        ? { ...section, header: <HabitsHeader section={section} /> }
        : section;
    });
  }, [data, expandedDate]);
}
