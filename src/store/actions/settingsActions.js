import { isValidFocusLength } from '../../domain/focus/session';
import { createDefaultSettings, getPreferences } from '../../domain/settings';

/** Replaces every record and preference, or none. The premium fields stay. */
export function replaceAllData({ getCurrentState, commitChanges }, data) {
  const { tasks, habitChecks, categories, focusSessions } = data;
  const state = getCurrentState();
  const settings = { ...state.settings, ...getPreferences(data.settings) };
  return commitChanges(
    {
      tasks,
      habitChecks,
      categories,
      focusSessions,
      focusBreak: null,
      settings,
    },
    {
      transientState: {
        completedSessionId: null,
        replacementCount: state.replacementCount + 1,
      },
    },
  );
}

export function createSettingsActions(context) {
  const { services, persistence, getCurrentState, setState, commitChanges } =
    context;

  function updateSettings(changes) {
    const settings = { ...getCurrentState().settings, ...changes };
    return isValidFocusLength(settings.defaultFocusMin)
      ? commitChanges({ settings })
      : { error: 'focusLengthInvalid' };
  }

  /** 'eraseIncomplete' means that the records are gone, but a copy may remain. */
  async function eraseAllData() {
    const result = replaceAllData(context, {
      tasks: [],
      habitChecks: [],
      categories: [],
      focusSessions: [],
      settings: createDefaultSettings(getCurrentState().locale.weekStart),
    });
    if (result.error) {
      return result;
    }
    try {
      persistence.purgeOldData();
      await services.backupFiles.deleteCachedFiles();
      await services.notifier.clearDelivered();
      return {};
    } catch {
      return { error: 'eraseIncomplete' };
    }
  }

  /** Moves the unreadable text to its recovery key, so the notice shows once. */
  function acknowledgeRecovery() {
    commitChanges({});
    setState({ unreadableKeys: [] });
  }

  return { updateSettings, eraseAllData, acknowledgeRecovery };
}
