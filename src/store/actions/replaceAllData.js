import { getPreferences } from '../../domain/settings';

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
