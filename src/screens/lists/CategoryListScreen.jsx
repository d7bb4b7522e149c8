import { faHashtag } from '@fortawesome/free-solid-svg-icons/faHashtag';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CategorySheet } from '../../components/categories/CategorySheet';
import { EmptyState } from '../../components/EmptyState';
import { QuickEntryBar } from '../../components/entry/QuickEntryBar';
import { useGoBackWhen } from '../../components/navigation/useGoBackWhen';
import { IconButton } from '../../components/IconButton';
import { PageHeader } from '../../components/layout/PageHeader';
import { Screen } from '../../components/layout/Screen';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { TaskList } from '../../components/tasks/TaskList';
import { usePresentOverlay } from '../../context/OverlayContext';
import { useScreenData } from '../../context/useScreenData';
import { isOpenInCategory } from '../../domain/tasks/filters';
import { buildSortedSections } from '../../domain/tasks/sections';
import { findById } from '../../utils/collections';
import { useListEntry } from './useListEntry';

const SORT_ORDERS = ['dueDate', 'priority'];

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
  const { listRef, entryRef } = useListEntry();
  useGoBackWhen(!category);

  if (!category) {
    return <Screen />;
  }
  const header = (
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
  );
  return (
    <Screen header={header}>
      <TaskList
        key={categoryId}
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
              <SegmentedControl
                label={t('lists.sortBy')}
                variant="neutral"
                trackTone="border"
                options={SORT_ORDERS.map(value => ({
                  value,
                  label: t(`lists.sortOrders.${value}`),
                }))}
                value={sortOrder}
                onChange={setSortOrder}
              />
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
