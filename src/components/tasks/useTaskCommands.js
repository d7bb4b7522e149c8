import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useAppStore } from '../../context/StoreContext';
import { useShowToast } from '../../context/ToastContext';
import { useFormatOptions } from '../../context/useFormatOptions';
import { getCheckedDates } from '../../domain/habits/checkIndex';
import { isHabit } from '../../domain/habits/schedule';
import { formatInlineDate } from '../../utils/formatting';
import { useConfirm } from '../hooks/useConfirm';

/**
 * The store's task actions with their haptics, questions and Undo toasts. Each
 * command reports whether it changed the task.
 */
export function useTaskCommands() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const store = useAppStore();
  const showToast = useShowToast();
  const askConfirmation = useConfirm();
  const formatOptions = useFormatOptions();

  return useMemo(() => {
    function reportResult(result, getMessage) {
      if (result.error === 'notScheduled') {
        showToast({ message: t('errors.notScheduled'), isError: true });
      }
      if (result.error) {
        return false;
      }
      haptics.triggerTick();
      if (result.undo) {
        const action = { label: t('common.undo'), onPress: result.undo };
        showToast({ message: getMessage(result.task), action });
      }
      return true;
    }

    function confirmDeletion(task, checkCount) {
      const messageKey =
        checkCount > 0 ? 'task.deleteHabitMessage' : 'task.deleteMessage';
      return askConfirmation({
        icon: faTrash,
        tone: 'danger',
        title: t(isHabit(task) ? 'task.deleteHabitTitle' : 'task.deleteTitle'),
        message: t(messageKey, { count: checkCount, title: task.title }),
        confirmLabel: t('common.delete'),
      });
    }

    return {
      toggleTask: task =>
        reportResult(store.actions.toggleTask(task.id), ({ status }) =>
          t(status === 'done' ? 'task.completed' : 'task.reopened'),
        ),

      postponeTask: task =>
        reportResult(store.actions.postponeTask(task.id), ({ dueDate }) =>
          t('task.postponed', {
            date: formatInlineDate(dueDate, formatOptions),
          }),
        ),

      async deleteTask(task, { isAlwaysConfirmed = false } = {}) {
        const checkCount = getCheckedDates(
          store.getState().habitChecks,
          task.id,
        ).size;
        const needsConfirmation = isAlwaysConfirmed || checkCount > 0;
        if (needsConfirmation && !(await confirmDeletion(task, checkCount))) {
          return false;
        }
        return reportResult(store.actions.deleteTask(task.id), () =>
          t(isHabit(task) ? 'task.habitDeleted' : 'task.deleted'),
        );
      },
    };
  }, [askConfirmation, formatOptions, haptics, showToast, store, t]);
}
