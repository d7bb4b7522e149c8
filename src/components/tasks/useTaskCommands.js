import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FREE_HABIT_LIMIT } from '../../constants/limits';
import { usePresentOverlay } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { useAppStore } from '../../context/StoreContext';
import { useShowToast } from '../../context/ToastContext';
import { useFormatOptions } from '../../context/useFormatOptions';
import { getCheckedDates } from '../../domain/habits/checkIndex';
import { isHabit } from '../../domain/habits/schedule';
import { needsPremiumToResume } from '../../domain/premium/limits';
import { formatInlineDate } from '../../utils/formatting';
import { useConfirm } from '../overlays/useConfirm';
import { useFeatureGate } from '../premium/useFeatureGate';
import { DeleteTaskDialog } from './DeleteTaskDialog';

// AppNotices reports a failed or invalid write.
const USER_ERRORS = [
  'taskMissing',
  'notScheduled',
  'dayNotEditable',
  'dateOutOfRange',
];

/**
 * The store's task actions with their haptics, questions and toasts. Each command
 * returns whether it changed anything; one that may ask returns a promise of that.
 */
export function useTaskCommands() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { actions, getState } = useAppStore();
  const showToast = useShowToast();
  const presentOverlay = usePresentOverlay();
  const askConfirmation = useConfirm();
  const requestFeature = useFeatureGate();
  const formatOptions = useFormatOptions();

  return useMemo(() => {
    const formatDay = date => formatInlineDate(date, formatOptions);

    function runUndo(undo) {
      const result = undo();
      if (result.isPaused) {
        showToast({
          message: t('task.restoredPaused', { limit: FREE_HABIT_LIMIT }),
        });
      }
      return result;
    }

    /** Shows no toast when `getMessage(result)` is falsy. */
    function reportResult(result, getMessage) {
      if (result.error) {
        if (USER_ERRORS.includes(result.error)) {
          showToast({ message: t(`errors.${result.error}`), isError: true });
        }
        return false;
      }
      haptics.triggerTick();
      const message = getMessage(result);
      if (message) {
        showToast({
          message,
          undo: result.undo && (() => runUndo(result.undo)),
        });
      }
      return true;
    }

    function describeToggle({ task, nextTask }) {
      if (nextTask) {
        return t('task.completedNext', { date: formatDay(nextTask.dueDate) });
      }
      return t(task.status === 'done' ? 'task.completed' : 'task.reopened');
    }

    async function deleteTask(task, { isAlwaysConfirmed = false } = {}) {
      const checkCount = getCheckedDates(getState().habitChecks, task.id).size;
      const choice =
        isAlwaysConfirmed || checkCount > 0 || task.recurrence
          ? await presentOverlay(DeleteTaskDialog, { task, checkCount })
          : 'delete';
      if (choice === 'skip') {
        return reportResult(actions.skipOccurrence(task.id), result =>
          t('task.skippedNext', { date: formatDay(result.task.dueDate) }),
        );
      }
      const key = isHabit(task) ? 'task.habitDeleted' : 'task.deleted';
      return (
        choice === 'delete' &&
        reportResult(actions.deleteTask(task.id), () =>
          t(task.recurrence ? 'task.seriesEnded' : key),
        )
      );
    }

    async function pauseHabit(habit) {
      const isConfirmed =
        !needsPremiumToResume(habit, getState()) ||
        (await askConfirmation({
          icon: faPause,
          tone: 'streak',
          title: t('task.pauseTitle'),
          message: t('task.pauseMessage', { limit: FREE_HABIT_LIMIT }),
          confirmLabel: t('task.pause'),
        }));
      return (
        isConfirmed === true &&
        reportResult(actions.pauseHabit(habit.id), () => t('task.habitPaused'))
      );
    }

    return {
      deleteTask,
      pauseHabit,
      resumeHabit: async habit =>
        (await requestFeature('habits')) &&
        reportResult(actions.resumeHabit(habit.id), () =>
          t('task.habitResumed'),
        ),
      toggleTask: task =>
        reportResult(
          actions.toggleTask(task.id),
          result => !isHabit(task) && describeToggle(result),
        ),
      postponeTask: task =>
        reportResult(actions.postponeTask(task.id), result =>
          t('task.postponed', { date: formatDay(result.task.dueDate) }),
        ),
      setHabitDay: (habit, date, status) =>
        reportResult(
          actions.setHabitDay(habit.id, date, status),
          () =>
            status === 'skipped' &&
            t('task.skippedDay', { date: formatDay(date) }),
        ),
      moveOverdueToToday: () =>
        reportResult(actions.moveOverdueToToday(), ({ count }) =>
          t('task.movedToToday', { count }),
        ),
    };
  }, [
    actions,
    askConfirmation,
    formatOptions,
    getState,
    haptics,
    presentOverlay,
    requestFeature,
    showToast,
    t,
  ]);
}
