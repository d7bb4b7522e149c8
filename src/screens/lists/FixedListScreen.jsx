import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QuickEntryBar } from '../../components/entry/QuickEntryBar';
import { PageHeader } from '../../components/layout/PageHeader';
import { Screen } from '../../components/layout/Screen';
import { TaskList } from '../../components/tasks/TaskList';
import { useScreenData } from '../../context/useScreenData';
import { HabitList } from './components/HabitList';
import { FIXED_LISTS } from './fixedLists';
import { useListEntry } from './useListEntry';

export const FixedListScreen = ({ route }) => {
  const { t } = useTranslation();
  const { listName } = route.params;
  const { icon, tone, showsDate, entryDefaults, buildSections } =
    FIXED_LISTS[listName];
  const data = useScreenData('tasks', 'categories', 'today');
  const sections = useMemo(() => buildSections(data), [buildSections, data]);
  const { listRef, entryRef } = useListEntry();
  const List = listName === 'habits' ? HabitList : TaskList;
  return (
    <Screen header={<PageHeader title={t(`lists.${listName}`)} />}>
      <List
        key={listName}
        ref={listRef}
        sections={sections}
        showsDate={showsDate}
        header={
          entryDefaults && (
            <QuickEntryBar
              ref={entryRef}
              placeholder={t(`lists.placeholders.${listName}`)}
              {...entryDefaults}
            />
          )
        }
        emptyState={
          <EmptyState
            icon={icon}
            tone={tone}
            title={t(`lists.empty.${listName}.title`)}
            message={t(`lists.empty.${listName}.message`)}
          />
        }
      />
    </Screen>
  );
};
