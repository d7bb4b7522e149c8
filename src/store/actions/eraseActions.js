import { logError } from '../../utils/logError';

import { replaceAllData } from './replaceAllData';

import { createDefaultSettings } from '../../domain/settings';

export function createEraseActions(context) {
  const {
    services,
    persistence,
    refreshAndGetState,
    setState,
    syncNotifications,
  } = context;

  /** Asynchronous, so that a failure rejects like that of the other erase steps. */
  async function purgeStorage() {
    persistence.purgeOldData();
    setState({ recoveryNotice: {}, hasRecoveryCopies: false });
  }

  async function clearNotifications() {
    const { error } = await syncNotifications();
    if (error) {
      throw new Error('syncNotifications failed, so notifications may remain');
    }
  }

  /** 'eraseIncomplete' means that the records are gone, but a copy may remain. */
  async function eraseAllData() {
    const emptyData = {
      tasks: [],
      habitChecks: [],
      categories: [],
      focusSessions: [],
      settings: createDefaultSettings(refreshAndGetState().locale.weekStart),
    };
    const result = replaceAllData(context, emptyData, persistence.eraseData);
    if (result.error) {
      return result;
    }
    // Each step runs even if another one fails.
    const outcomes = await Promise.allSettled([
      purgeStorage(),
      services.backupFiles.deleteCachedFiles(),
      clearNotifications(),
    ]);
    const failures = outcomes.filter(({ status }) => status === 'rejected');
    failures.forEach(({ reason }) => logError('eraseAllData', reason));
    return failures.length > 0 ? { error: 'eraseIncomplete' } : {};
  }

  return { eraseAllData };
}
