import { getSessionDate } from './recordDates';
import { sumFocusSeconds } from './summarizeDays';

/** @returns {{focusSeconds: number, sessionCount: number}} of the sessions that ended on `date` */
export function computeDayFocus(focusSessions, date) {
  const sessions = focusSessions.filter(
    session => getSessionDate(session) === date,
  );
  return {
    focusSeconds: sumFocusSeconds(sessions),
    sessionCount: sessions.length,
  };
}
