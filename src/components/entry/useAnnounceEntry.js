import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useOverlayCommands } from '../../context/OverlayContext';
import { useAppStore } from '../../context/StoreContext';
import { useShowToast } from '../../context/ToastContext';
import { useFormatOptions } from '../../context/useFormatOptions';
import { isHabit } from '../../domain/habits/schedule';
import { isListedToday } from '../../domain/tasks/filters';
import { findById } from '../../utils/collections';
import { formatInlineDate } from '../../utils/formatting';

/**
 * Returns `announceEntry(task)`. When the current list (Today, or that of
 * `listCategoryId`) does not show the task, a toast says where it went.
 */
export function useAnnounceEntry(listCategoryId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const { dismissOverlays } = useOverlayCommands();
  const showToast = useShowToast();
  const formatOptions = useFormatOptions();

  function getDestination(task) {
    if (listCategoryId === null && isHabit(task)) {
      return [t('entry.addedToHabits'), 'FixedList', { listName: 'habits' }];
    }
    if (listCategoryId === null && task.dueDate !== null) {
      const date = formatInlineDate(task.dueDate, formatOptions);
      return [
        t('entry.addedForDate', { date }),
        'FixedList',
        { listName: 'upcoming' },
      ];
    }
    const category = findById(store.getState().categories, task.categoryId);
    return category
      ? [
          t('entry.addedToCategory', { name: category.name }),
          'CategoryList',
          { categoryId: category.id },
        ]
      : [t('entry.addedToInbox'), 'FixedList', { listName: 'inbox' }];
  }

  return function announceEntry(task) {
    const { habitChecks, today } = store.getState();
    const isListed = listCategoryId
      ? task.categoryId === listCategoryId
      : isListedToday(task, habitChecks, today);
    if (isListed) {
      AccessibilityInfo.announceForAccessibility(t('entry.added'));
      return;
    }
    const [message, screen, params] = getDestination(task);
    const openList = () => {
      dismissOverlays();
      const listParams = { screen, params, initial: false, pop: true };
      navigation.navigate(
        'Tabs',
        { screen: 'Lists', params: listParams },
        { pop: true },
      );
    };
    showToast({
      message,
      action: { label: t('common.view'), onPress: openList },
    });
  };
}
