import { createStore } from 'zustand/vanilla';
import { hasPremium } from '../domain/premium/limits';
import { findInvalidChange } from '../domain/records/findInvalidChange';
import { createDefaultSettings } from '../domain/settings';
import { getLocalDate } from '../utils/dates';
import { logError } from '../utils/logError';
import { createBackupActions } from './actions/backupActions';
import { createCategoryActions } from './actions/categoryActions';
import { createEraseActions } from './actions/eraseActions';
import { createFocusActions } from './actions/focusActions';
import { createHabitActions } from './actions/habitActions';
import { createOccurrenceActions } from './actions/occurrenceActions';
import { createPremiumActions } from './actions/premiumActions';
import { createRecoveryActions } from './actions/recoveryActions';
import { createSessionActions } from './actions/sessionActions';
import { createSettingsActions } from './actions/settingsActions';
import { createTaskActions } from './actions/taskActions';
import { createPersistence } from './persistence/createPersistence';
import { createNotificationEventHandler } from './sync/notificationEvents';
import { createNotificationSync } from './sync/notificationSync';

function deriveTimeState(settings, now) {
  return { today: getLocalDate(now), isPremium: hasPremium(settings, now) };
}

function createInitialState(persistence, services) {
  const { data, recoveryNotice, isUpdateRequired } = persistence.loadData();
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
    // True for a store of a newer format, which no action writes to.
    isUpdateRequired,
    // The `damage` of readStoredData, until the user has read about it.
    recoveryNotice,
    hasRecoveryCopies: persistence.hasRecoveryCopies(),
    isPurchasing: false,
    isPlanSuspended: false,
    // Imports and erasures since launch.
    replacementCount: 0,
    // True while a screen is showing; see startSync.
    isForeground: false,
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
 * The store becomes the notifier's event handler, which needs no screen.
 */
export function createAppStore(services) {
  const persistence = createPersistence(services);
  const store = createStore(() => createInitialState(persistence, services));
  const { getState, setState } = store;

  /** Sets `today` and `isPremium` to their values at `now`. */
  function refreshTimeState(now) {
    const state = getState();
    const timeState = deriveTimeState(state.settings, now);
    if (
      timeState.today !== state.today ||
      timeState.isPremium !== state.isPremium
    ) {
      setState(timeState);
    }
    return {};
  }

  /** Every action starts here, since the clock can pass a deadline before its timeout fires. */
  function refreshAndGetState() {
    const now = services.clock.getNow();
    refreshTimeState(now);
    return { ...getState(), now };
  }

  /** Shows `changes` only after `writeData(changes, state)` has stored them. */
  function storeChanges(changes, { writeData, result = {}, transientState }) {
    const state = getState();
    if (state.isUpdateRequired) {
      return { error: 'updateRequired' };
    }
    try {
      writeData(changes, state);
    } catch (cause) {
      logError('storeChanges', cause);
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

  /** Stores an edit. It refuses a value that an import would not read back. */
  function commitChanges(changes, options) {
    const cause = findInvalidChange(changes, getState());
    if (cause === null) {
      const writeData = persistence.saveChanges;
      return storeChanges(changes, { ...options, writeData });
    }
    logError('validateChanges', cause);
    setState({ failure: { kind: 'invalidValue', cause } });
    return { error: cause.code };
  }

  const syncNotifications = createNotificationSync(store, services);
  const context = {
    services,
    syncNotifications,
    persistence,
    refreshAndGetState,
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
    ...createSessionActions(context),
    ...createSettingsActions(context),
    ...createEraseActions(context),
    ...createPremiumActions(context),
    ...createBackupActions(context),
    ...createRecoveryActions(context),
    refreshTimeState,
    syncNotifications,
  };
  services.notifier.setEventHandler(
    createNotificationEventHandler(context, actions),
  );
  return { ...store, actions };
}
