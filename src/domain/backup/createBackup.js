import { FORMAT_VERSION } from '../../constants/app';
import { createTimestamp, getLocalDate } from '../../utils/dates';
import { listFinishedSessions } from '../focus/session';
import { getPreferences } from '../settings';
import { BACKUP_APP_ID } from './backupSchema';

/**
 * Leaves out the live session and the premium settings.
 * @param {Date} now
 * @returns {{fileName: string, text: string}} `text` is for parseBackup
 */
export function createBackup(data, now) {
  const { tasks, habitChecks, categories, focusSessions, settings } = data;
  return {
    fileName: `${BACKUP_APP_ID}-backup-${getLocalDate(now)}.json`,
    text: JSON.stringify({
      app: BACKUP_APP_ID,
      version: FORMAT_VERSION,
      exportedAt: createTimestamp(now),
      tasks,
      habitChecks,
      categories,
      focusSessions: listFinishedSessions(focusSessions),
      settings: getPreferences(settings),
    }),
  };
}

/**
 * A file for repair by hand, which import refuses.
 * @param {object} copies the raw text of each recovery key
 */
export function createRecoveryFile(copies, now) {
  return {
    fileName: `${BACKUP_APP_ID}-damaged-data-${getLocalDate(now)}.json`,
    text: JSON.stringify(copies, null, 2),
  };
}
