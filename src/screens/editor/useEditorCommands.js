import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useConfirmDiscard } from '../../components/hooks/useConfirmDiscard';
import { useFeatureGate } from '../../components/hooks/useFeatureGate';
import { useTaskCommands } from '../../components/tasks/useTaskCommands';
import { useAppStore } from '../../context/StoreContext';
import { useShowToast } from '../../context/ToastContext';
import { isNewHabit } from '../../domain/habits/schedule';

/** The ways out of the editor. Any other asks before it drops unsaved changes. */
export function useEditorCommands({ task, changes, draft, isDirty }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { actions, getState } = useAppStore();
  const { deleteTask } = useTaskCommands();
  const requestFeature = useFeatureGate();
  const confirmDiscard = useConfirmDiscard();
  const showToast = useShowToast();
  const isExitConfirmed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isExitConfirmed.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  function finishEditing(navigateAway) {
    if (navigation.isFocused()) {
      Keyboard.dismiss();
      // The dispatch is synchronous, and an editor underneath may still refuse it.
      isExitConfirmed.current = true;
      navigateAway();
      isExitConfirmed.current = false;
    }
  }

  async function saveChanges() {
    if (!isDirty) {
      return true;
    }
    if (isNewHabit(draft, task) && !(await requestFeature('habits'))) {
      return false;
    }
    return !actions.updateTask(task.id, changes).error;
  }

  async function saveAndClose() {
    if (await saveChanges()) {
      finishEditing(() => navigation.goBack());
    }
  }

  async function saveAndStartFocus() {
    if (!(await saveChanges())) {
      return;
    }
    const plannedMinutes = getState().settings.defaultFocusMin;
    const { error } = actions.startFocus({ plannedMinutes, taskId: task.id });
    if (error === 'sessionLive') {
      showToast({ message: t('errors.sessionLive'), isError: true });
    }
    finishEditing(() => navigation.popTo('Tabs', { screen: 'Focus' }));
  }

  async function deleteAndClose() {
    if (await deleteTask(task, { isAlwaysConfirmed: true })) {
      finishEditing(() => navigation.goBack());
    }
  }

  return { saveAndClose, saveAndStartFocus, deleteAndClose };
}
