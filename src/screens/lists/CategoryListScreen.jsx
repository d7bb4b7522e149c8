import { faHashtag } from '@fortawesome/free-solid-svg-icons/faHashtag';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CategorySheet } from '../../components/CategorySheet';
import { EmptyState } from '../../components/EmptyState';
import { QuickEntryBar } from '../../components/entry/QuickEntryBar';
import { useEntryFocus } from '../../components/entry/useEntryFocus';
import { useGoBackWhen } from '../../components/hooks/useGoBackWhen';
import { IconButton } from '../../components/IconButton';
import { PageHeader } from '../../components/PageHeader';
import { Screen } from '../../components/Screen';
import { TaskList } from '../../components/tasks/TaskList';
import { usePresentOverlay } from '../../context/OverlayContext';
import { useScreenData } from '../../context/useScreenData';
import { isOpenInCategory } from '../../domain/tasks/filters';
import { buildSortedSections } from '../../domain/tasks/sections';
import { findById } from '../../utils/collections';
import { SortControl } from './components/SortControl';

/** Takes over the tab bar's add button while the screen is visible. */
function useAddButton(navigation, onPress) {
  useFocusEffect(
    useCallback(
      () =>
        navigation.getParent().addListener('addPress', event => {
          event.preventDefault();
          onPress();
        }),
      [navigation, onPress],
    ),
  );
}

export const CategoryListScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { categoryId } = route.params;
  const presentOverlay = usePresentOverlay();
  const { tasks, categories, today } = useScreenData(
    'tasks',
    'categories',
    'today',
  );
  const category = findById(categories, categoryId);
  const [sortOrder, setSortOrder] = useState('dueDate');
  const sections = useMemo(
    () =>
      buildSortedSections(
        tasks.filter(task => isOpenInCategory(task, categoryId, today)),
        sortOrder,
        today,
      ),
    [categoryId, sortOrder, tasks, today],
  );
  const { listRef, entryRef, focusEntry } = useEntryFocus();
  useAddButton(navigation, focusEntry);
  useGoBackWhen(!category);

  if (!category) {
    return <Screen />;
  }
  return (
    <Screen>
      <PageHeader
        title={category.name}
        accessory={
          <IconButton
            icon={faPen}
            label={t('category.edit')}
            onPress={() => presentOverlay(CategorySheet, { category })}
          />
        }
      />
      <TaskList
        ref={listRef}
        sections={sections}
        showsDate
        showsCategory={false}
        header={
          <View className="gap-3">
            <QuickEntryBar
              ref={entryRef}
              categoryId={categoryId}
              placeholder={t('entry.placeholderForList', {
                name: category.name,
              })}
            />
            {sections.length > 0 && (
              <SortControl sortOrder={sortOrder} onChange={setSortOrder} />
            )}
          </View>
        }
        emptyState={
          <EmptyState
            icon={faHashtag}
            title={t('lists.empty.category.title')}
            message={t('lists.empty.category.message')}
          />
        }
      />
    </Screen>
  );
};
