import {
  memoizeByIdentity,
  omitFields,
  replaceRecord,
} from '../../utils/collections';

const COMPLETION_LIFETIME_MS = 12 * 60 * 60 * 1000;

/** The session whose completion view the user has not left, or null. */
export const findCompletedSession = memoizeByIdentity(
  focusSessions =>
    focusSessions.find(session => session.showsCompletion) ?? null,
);

/** @returns {number | undefined} when the completion view closes by itself */
export function getCompletionExpiryMs(focusSessions) {
  const session = findCompletedSession(focusSessions);
  return session
    ? Date.parse(session.endedAt) + COMPLETION_LIFETIME_MS
    : undefined;
}

export function omitCompletion(session) {
  return omitFields(session, ['showsCompletion']);
}

/** Closes the completion view. Without one, `focusSessions` keeps its identity. */
export function clearCompletion(focusSessions) {
  const session = findCompletedSession(focusSessions);
  return session
    ? replaceRecord(focusSessions, omitCompletion(session))
    : focusSessions;
}
