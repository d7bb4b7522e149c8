import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useConfirmDiscard } from '../../components/overlays/useConfirm';
import { useFeatureGate } from '../../components/premium/useFeatureGate';
import { useAnnounceDestination } from '../../components/tasks/useAnnounceDestination';
import { useTaskCommands } from '../../components/tasks/useTaskCommands';
import { useAppStore } from '../../context/StoreContext';
import { useShowToast } from '../../context/ToastContext';
import { isOpenOneOff } from '../../domain/tasks/filters';
import { findById } from '../../utils/collections';

/**
 * Asks before a navigation drops unsaved changes. Returns `leaveEditor(navigate)`,
 * which does not ask, for use once the changes are saved or their task is gone.
 */
function useDiscardPrompt(isDirty) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isExitConfirmed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isExitConfirmed.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return (navigate = navigation.goBack) => {
    Keyboard.dismiss();
    // The dispatch is synchronous, and an editor underneath may still refuse it.
    isExitConfirmed.current = true;
    navigate();
    isExitConfirmed.current = false;
  };
}

/** Every command but Delete saves `changes` first, and stops if that fails. */
export function useEditorCommands({ task, changes, isDirty, resetFields }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { actions, getState } = useAppStore();
  const taskCommands = useTaskCommands();
  const { announceMoved } = useAnnounceDestination();
  const requestFeature = useFeatureGate();
  const showToast = useShowToast();
  const leaveEditor = useDiscardPrompt(isDirty);
  const showError = error =>
    showToast({ message: t(`errors.${error}`), isError: true });

  async function saveChanges() {
    let { error } = actions.updateTask(task.id, changes);
    if (error === 'habitLimit' && (await requestFeature('habits'))) {
      ({ error } = actions.updateTask(task.id, changes));
    }
    if (error === 'taskMissing') {
      showError(error);
    }
    if (!error) {
      resetFields();
    }
    return !error;
  }

  // An edit that leaves the draft equal is saved too: choosing the same rule again
  // cuts back the past schedule that a wrong clock left.
  const createCommand = runCommand => async () => {
    if (Object.keys(changes).length === 0 || (await saveChanges())) {
      await runCommand(findById(getState().tasks, task.id) ?? task);
    }
  };

  return {
    saveAndClose: createCommand(savedTask => {
      announceMoved(task, savedTask);
      leaveEditor();
    }),

    saveAndToggle: createCommand(savedTask => {
      if (taskCommands.toggleTask(savedTask) && isOpenOneOff(savedTask)) {
        leaveEditor();
      }
    }),

    saveAndPause: createCommand(async savedTask => {
      if (await taskCommands.pauseHabit(savedTask)) {
        leaveEditor();
      }
    }),

    saveAndResume: createCommand(taskCommands.resumeHabit),

    saveAndOpenHistory: createCommand(({ id }) =>
      leaveEditor(() => navigation.popTo('HabitHistory', { taskId: id })),
    ),

    saveAndStartFocus: createCommand(({ id }) => {
      const plannedMinutes = getState().settings.defaultFocusMin;
      const { error } = actions.startFocus({ plannedMinutes, taskId: id });
      if (error === 'sessionLive') {
        showError(error);
      }
      leaveEditor(() => navigation.popTo('Tabs', { screen: 'Focus' }));
    }),

    async deleteAndClose() {
      if (!(await taskCommands.deleteTask(task, { isAlwaysConfirmed: true }))) {
        return;
      }
      // A series outlives a skipped occurrence, so its unsaved changes still matter.
      if (findById(getState().tasks, task.id)) {
        navigation.goBack();
      } else {
        leaveEditor();
      }
    },
  };
}
