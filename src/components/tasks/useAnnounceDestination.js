import {
  findFocusedRoute,
  NavigationContainerRefContext,
} from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useAppStore } from '../../context/StoreContext';
import { useShowToast } from '../../context/ToastContext';
import { useFormatOptions } from '../../context/useFormatOptions';
import { findDestinationList, isInList } from '../../domain/tasks/lists';
import { findById } from '../../utils/collections';
import { formatInlineDate } from '../../utils/formatting';
import { useOpenList } from '../navigation/useOpenList';

// The rows that fit between an entry bar and the keyboard.
const VISIBLE_ROW_COUNT = 2;

/** @returns {List | undefined} the list in the selected tab, under any editor */
function findCurrentList(container) {
  const [tabsRoute] = container.getRootState().routes;
  const { name, params } = findFocusedRoute(tabsRoute.state);
  return {
    Today: { listName: 'today' },
    FixedList: params,
    CategoryList: { listName: 'category', ...params },
  }[name];
}

/**
 * Returns `announceAdded(task)` and `announceMoved(previousTask, task)`, for a
 * task that was just stored. When the current list does not show `task`, a
 * toast says where it went and offers View. A list that is long enough to hide
 * the new row confirms it with a toast too.
 */
export function useAnnounceDestination() {
  const { t } = useTranslation();
  const container = useContext(NavigationContainerRefContext);
  const { getState } = useAppStore();
  const showToast = useShowToast();
  const openList = useOpenList();
  const formatOptions = useFormatOptions();

  function formatDestination(task, { listName }, changeType) {
    if (listName === 'upcoming') {
      const date = formatInlineDate(task.dueDate, formatOptions);
      return t(`destination.${changeType}Date`, { date });
    }
    const name =
      listName === 'category'
        ? findById(getState().categories, task.categoryId).name
        : t(`lists.${listName}`);
    return t(`destination.${changeType}List`, { name });
  }

  function showDestination(task, sourceList, changeType) {
    const list = findDestinationList(task, sourceList, getState());
    showToast({
      message: formatDestination(task, list, changeType),
      action: { label: t('common.view'), onPress: () => openList(list) },
    });
  }

  function announceAdded(task) {
    const list = findCurrentList(container);
    const state = getState();
    const isListed = other => list && isInList(other, list, state);
    if (list && !isListed(task)) {
      showDestination(task, list, 'added');
    } else if (state.tasks.filter(isListed).length > VISIBLE_ROW_COUNT) {
      showToast({ message: t('destination.addedBelow'), isLowPriority: true });
    } else {
      AccessibilityInfo.announceForAccessibility(t('destination.added'));
    }
  }

  function announceMoved(previousTask, task) {
    const list = findCurrentList(container);
    if (
      list &&
      isInList(previousTask, list, getState()) &&
      !isInList(task, list, getState())
    ) {
      showDestination(task, list, 'moved');
    }
  }

  return { announceAdded, announceMoved };
}
