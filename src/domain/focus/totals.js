import { getTimestampDate } from '../../utils/dates';
import { isLiveSession } from './session';

/** @returns {?string} the date on which `session` counts; null while it is live */
export function getSessionDate(session) {
  return isLiveSession(session) ? null : getTimestampDate(session.endedAt);
}

export function sumFocusSeconds(sessions) {
  return sessions.reduce((sum, session) => sum + session.activeSeconds, 0);
}

/** @returns the sessions that count on `date`, earliest end first */
export function listDaySessions(focusSessions, date) {
  return focusSessions
    .filter(session => getSessionDate(session) === date)
    .sort((a, b) => Date.parse(a.endedAt) - Date.parse(b.endedAt));
}

/** The total of the finished sessions that are linked to `taskId`. */
export function sumTaskFocusSeconds(focusSessions, taskId) {
  return sumFocusSeconds(
    focusSessions.filter(
      session => session.taskId === taskId && !isLiveSession(session),
    ),
  );
}
