import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useAppStore } from '../../context/StoreContext';
import { useShowToast } from '../../context/ToastContext';
import {
  parseReminderId,
  REFILL_ID,
} from '../../domain/reminders/notificationIds';
import { findById } from '../../utils/collections';
import { useDismissOverlays } from '../overlays/useDismissOverlays';

/** Opens the task, the timer or Today for a tapped notification, once `isReady`. */
export function useNotificationPresses(navigationRef, isReady) {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const store = useAppStore();
  const dismissOverlays = useDismissOverlays();
  const showToast = useShowToast();

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    return notifier.subscribeToPress(async notificationId => {
      if (!(await dismissOverlays())) {
        return;
      }
      const taskId = parseReminderId(notificationId)?.taskId;
      if (taskId === undefined) {
        const screen = notificationId === REFILL_ID ? 'Today' : 'Focus';
        navigationRef.navigate('Tabs', { screen }, { pop: true });
      } else if (findById(store.getState().tasks, taskId)) {
        navigationRef.navigate('TaskEditor', { taskId });
      } else {
        showToast({ message: t('errors.taskMissing'), isError: true });
      }
    });
  }, [dismissOverlays, isReady, navigationRef, notifier, showToast, store, t]);
}
