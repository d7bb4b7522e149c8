import { logError } from '../../utils/logError';
import { createReconciler } from './reconcileNotifications';

/**
 * Returns `syncNotifications({ canPrompt })`, which resolves once the notifier
 * matches the current state, or to `{ error }` if one of its calls failed. Runs
 * never overlap, and the requests that arrive during one share the next.
 * `canPrompt` allows the system's permission prompt.
 */
export function createNotificationSync(store, services) {
  const reconcileNotifications = createReconciler(store, services);
  let lastRun = Promise.resolve();
  let queuedRequest = null;

  /** Outside the queue, because the user may leave the prompt open. */
  async function requestPermission() {
    try {
      await services.notifier.requestPermission();
      await syncNotifications();
    } catch (cause) {
      logError('notifier.requestPermission', cause);
    }
  }

  async function runQueuedRequest() {
    const { canPrompt } = queuedRequest;
    queuedRequest = null;
    const { errors, shouldPrompt } = await reconcileNotifications();
    if (canPrompt && shouldPrompt) {
      requestPermission();
    }
    if (errors.length === 0) {
      return {};
    }
    // A background failure needs no message: the next foreground retries it.
    if (store.getState().isForeground) {
      store.setState({ failure: { kind: 'notifications', cause: errors[0] } });
    }
    return { error: 'notifications' };
  }

  async function syncNotifications({ canPrompt = false } = {}) {
    // The records of a newer format are not loaded, but its reminders are valid.
    if (store.getState().isUpdateRequired) {
      return {};
    }
    if (queuedRequest === null) {
      queuedRequest = {};
      lastRun = lastRun.then(runQueuedRequest, runQueuedRequest);
    }
    queuedRequest.canPrompt ||= canPrompt;
    return lastRun;
  }

  return syncNotifications;
}
