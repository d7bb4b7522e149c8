import { sumBy } from './arithmetic';
import { getSessionDate } from './recordDates';

/** @returns {{focusSeconds: number, sessionCount: number}} of the sessions that ended on `date` */
export function computeDayFocus(focusSessions, date) {
  const sessions = focusSessions.filter(
    session => getSessionDate(session) === date,
  );
  return {
    focusSeconds: sumBy(sessions, session => session.activeSeconds),
    sessionCount: sessions.length,
  };
}
