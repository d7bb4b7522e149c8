import { createStore } from 'zustand/vanilla';
import { hasPremium } from '../domain/premium/limits';
import { findInvalidChange } from '../domain/records/findInvalidChange';
import { createDefaultSettings } from '../domain/settings';
import { getLocalDate } from '../utils/dates';
import { logError } from '../utils/logError';
import { createBackupActions } from './actions/backupActions';
import { createCategoryActions } from './actions/categoryActions';
import { createFocusActions } from './actions/focusActions';
import { createHabitActions } from './actions/habitActions';
import { createOccurrenceActions } from './actions/occurrenceActions';
import { createPremiumActions } from './actions/premiumActions';
import { createSettingsActions } from './actions/settingsActions';
import { createTaskActions } from './actions/taskActions';
import { createPersistence } from './persistence/createPersistence';

function deriveTimeState(settings, now) {
  return { today: getLocalDate(now), isPremium: hasPremium(settings, now) };
}

function createInitialState({ data, unreadableKeys }, services) {
  const locale = services.deviceLocale.getPreferences();
  const settings = {
    ...createDefaultSettings(locale.weekStart),
    ...data.settings,
  };
  return {
    tasks: [],
    habitChecks: [],
    categories: [],
    focusSessions: [],
    focusBreak: null,
    ...data,
    settings,

    // The rest is not stored.
    ...deriveTimeState(settings, services.clock.getNow()),
    locale,
    unreadableKeys,
    // Imports and erasures since launch.
    replacementCount: 0,
    notificationPermission: 'undetermined',
    needsExactAlarms: false,
    canScheduleExactly: true,
    // A new {kind, cause} object for each failure that AppNotices reports.
    failure: null,
  };
}

/**
 * Loads the stored data and returns a zustand store with named `actions`.
 * An action returns an object, with an `error` code when it changed nothing.
 */
export function createAppStore(services) {
  const persistence = createPersistence(services);
  const store = createStore(() =>
    createInitialState(persistence.loadData(), services),
  );
  const { getState, setState } = store;

  /** The state with `today` and `isPremium` as of this instant. */
  function getCurrentState() {
    const state = getState();
    const now = services.clock.getNow();
    const timeState = deriveTimeState(state.settings, now);
    if (
      timeState.today !== state.today ||
      timeState.isPremium !== state.isPremium
    ) {
      setState(timeState);
    }
    return { ...getState(), now };
  }

  /** Stores the keys of `changes` that differ, and only then shows them. */
  function storeChanges(changes, { result = {}, transientState } = {}) {
    const state = getState();
    const changedEntries = Object.entries(changes).filter(
      ([key, value]) => value !== state[key],
    );
    try {
      persistence.saveData(Object.fromEntries(changedEntries));
    } catch (cause) {
      logError('saveData', cause);
      setState({ failure: { kind: 'storage', cause } });
      return { error: 'storage' };
    }
    const { settings = state.settings } = changes;
    setState({
      ...changes,
      ...transientState,
      ...deriveTimeState(settings, services.clock.getNow()),
    });
    return result;
  }

  /** Like storeChanges, but refuses a value that an import would not read back. */
  function commitChanges(changes, options) {
    const cause = findInvalidChange(changes, getState());
    if (cause === null) {
      return storeChanges(changes, options);
    }
    logError('validateChanges', cause);
    setState({ failure: { kind: 'invalidValue', cause } });
    return { error: cause.code };
  }

  const context = {
    services,
    persistence,
    getCurrentState,
    setState,
    commitChanges,
    storeChanges,
  };
  const actions = {
    ...createTaskActions(context),
    ...createOccurrenceActions(context),
    ...createHabitActions(context),
    ...createCategoryActions(context),
    ...createFocusActions(context),
    ...createSettingsActions(context),
    ...createPremiumActions(context),
    ...createBackupActions(context),
  };
  return { ...store, actions };
}
