import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/PageHeader';
import { Screen } from '../../components/Screen';
import { TaskList } from '../../components/tasks/TaskList';
import { useScreenData } from '../../context/useScreenData';
import { FIXED_LISTS } from './fixedLists';

export const FixedListScreen = ({ route }) => {
  const { t } = useTranslation();
  const { listName } = route.params;
  const { icon, tone, listProps, buildSections } = FIXED_LISTS[listName];
  const data = useScreenData('tasks', 'habitChecks', 'categories', 'today');
  const sections = useMemo(() => buildSections(data), [buildSections, data]);
  return (
    <Screen>
      <PageHeader title={t(`lists.${listName}`)} />
      <TaskList
        key={listName}
        sections={sections}
        emptyState={
          <EmptyState
            icon={icon}
            tone={tone}
            title={t(`lists.empty.${listName}.title`)}
            message={t(`lists.empty.${listName}.message`)}
          />
        }
        {...listProps}
      />
    </Screen>
  );
};
