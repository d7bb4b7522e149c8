import { getPreferences } from '../../domain/settings';

/**
 * Replaces every record and preference, or none. The premium fields stay.
 * @param data already validated, so it is not checked again
 * @param writeData the function of the persistence that stores it
 */
export function replaceAllData(
  { refreshAndGetState, storeChanges },
  data,
  writeData,
) {
  const { tasks, habitChecks, categories, focusSessions } = data;
  const state = refreshAndGetState();
  const settings = { ...state.settings, ...getPreferences(data.settings) };
  return storeChanges(
    {
      tasks,
      habitChecks,
      categories,
      focusSessions,
      focusBreak: null,
      settings,
    },
    {
      writeData,
      transientState: {
        replacementCount: state.replacementCount + 1,
      },
    },
  );
}
