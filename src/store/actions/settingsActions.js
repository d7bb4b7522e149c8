import { isValidFocusLength } from '../../domain/focus/session';

export function createSettingsActions({ refreshAndGetState, commitChanges }) {
  function updateSettings(changes) {
    const settings = { ...refreshAndGetState().settings, ...changes };
    return isValidFocusLength(settings.defaultFocusMin)
      ? commitChanges({ settings })
      : { error: 'focusLengthInvalid' };
  }

  return { updateSettings };
}
