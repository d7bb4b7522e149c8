import { isValidFocusLength } from '../../domain/focus/session';
import { createDefaultSettings } from '../../domain/settings';
import { replaceAllData } from './replaceAllData';

export function createSettingsActions(context) {
  const { services, persistence, getCurrentState, setState, commitChanges } =
    context;

  function updateSettings(changes) {
    const settings = { ...getCurrentState().settings, ...changes };
    return isValidFocusLength(settings.defaultFocusMin)
      ? commitChanges({ settings })
      : { error: 'focusLengthInvalid' };
  }

  /** Asynchronous, so that a failure rejects like that of the other erase steps. */
  async function purgeStorage() {
    persistence.purgeOldData();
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
    // Each step runs even if another one fails.
    const outcomes = await Promise.allSettled([
      purgeStorage(),
      services.backupFiles.deleteCachedFiles(),
      services.notifier.clearDelivered(),
    ]);
    return outcomes.some(({ status }) => status === 'rejected')
      ? { error: 'eraseIncomplete' }
      : {};
  }

  /** Moves the unreadable text to its recovery key, so the notice shows once. */
  function acknowledgeRecovery() {
    commitChanges({});
    setState({ unreadableKeys: [] });
  }

  return { updateSettings, eraseAllData, acknowledgeRecovery };
}
