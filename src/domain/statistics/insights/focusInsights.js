import { HOURS_PER_DAY } from '../../../utils/dates';
import { summarizeSessions } from '../summarizeSessions';
import { hasEnoughRecords } from './hasEnoughRecords';

const MIN_INCREASE_SECONDS = 60;

// The peak hour, joined by its larger neighbour if that has half as much time.
function findFocusHours({ hours }) {
  const { values, peakHour } = hours.focusSeconds;
  if (peakHour === null) {
    return null;
  }
  const previousHour = (peakHour + HOURS_PER_DAY - 1) % HOURS_PER_DAY;
  const before = values[previousHour];
  const after = values[(peakHour + 1) % HOURS_PER_DAY];
  const hasNeighbour = Math.max(before, after) * 2 >= values[peakHour];
  return {
    type: 'focusHours',
    values: {
      startHour: hasNeighbour && before >= after ? previousHour : peakHour,
      hourCount: hasNeighbour ? 2 : 1,
    },
  };
}

function findFocusIncrease({ focusSecondsPerDay, previous, comparison }) {
  const extraSecondsPerDay = Math.round(
    focusSecondsPerDay - previous.focusSecondsPerDay,
  );
  return comparison.focusPercentage !== null &&
    hasEnoughRecords(previous, 'focusSeconds') &&
    extraSecondsPerDay >= MIN_INCREASE_SECONDS
    ? { type: 'focusIncrease', values: { extraSecondsPerDay } }
    : null;
}

function findCompletedSessions(statistics) {
  const { sessionCount } = statistics;
  const { completedSessionCount } = summarizeSessions(statistics);
  return completedSessionCount * 2 >= sessionCount
    ? {
        type: 'completedSessions',
        values: { completedSessionCount, sessionCount },
      }
    : null;
}

/** @returns {Insight[]} in order of preference */
export function listFocusInsights(statistics) {
  if (!hasEnoughRecords(statistics, 'focusSeconds')) {
    return [];
  }
  return [
    findFocusHours(statistics),
    findFocusIncrease(statistics),
    findCompletedSessions(statistics),
  ].filter(Boolean);
}
