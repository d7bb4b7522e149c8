const MIN_SESSION_COUNT = 3;

export const MIN_COMPLETION_COUNT = 10;

/**
 * Whether a period holds enough records to state a pattern.
 * @param {'completedCount' | 'focusSeconds'} measure
 */
export function hasEnoughRecords({ completedCount, sessionCount }, measure) {
  return measure === 'focusSeconds'
    ? sessionCount >= MIN_SESSION_COUNT
    : completedCount >= MIN_COMPLETION_COUNT;
}
