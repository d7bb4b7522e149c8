import { NOW, TODAY } from '../../__tests__/support/records';
import { findBacklogInsight } from '../../src/domain/statistics/insights/findBacklogInsight';
import { computeStatistics } from '../../src/domain/statistics/computeStatistics';
import { SCENARIOS } from './scenarios';

const WEEK_OPTIONS = { range: '7d', pageIndex: 0, now: NOW, weekStart: 1 };
const SCENARIO_NAMES = Object.keys(SCENARIOS).filter(
  name => name !== 'tenfold',
);

describe.each(SCENARIO_NAMES)('%s', name => {
  const now = new Date(`${TODAY}T00:20:00`);
  const records = Object.values(SCENARIOS[name](now)).flat();

  test('has unique ids', () => {
    expect(new Set(records.map(record => record.id)).size).toBe(records.length);
  });

  test('has only valid timestamps, none after now', () => {
    const invalidTimestamps = records
      .flatMap(record => Object.entries(record))
      .filter(([field, value]) => field.endsWith('At') && value !== null)
      .filter(([, timestamp]) => !(Date.parse(timestamp) <= now.getTime()));

    expect(invalidTimestamps).toEqual([]);
  });
});

test('the sample is the same on every call', () => {
  expect(SCENARIOS.sample(NOW)).toEqual(SCENARIOS.sample(NOW));
});

test('the sample has a day in progress and three running streaks', () => {
  const data = SCENARIOS.sample(NOW);

  const { buckets, habitStreaks } = computeStatistics(data, WEEK_OPTIONS);

  expect(buckets[6]).toMatchObject({
    completedCount: 2,
    plannedCount: 5,
  });
  expect(habitStreaks.map(row => row.currentStreak)).toEqual([24, 5, 3]);
});

describe.each(['7d', '30d'])('the sample over %s', range => {
  test.each([11, 12, 13, 14, 15, 16, 17])('improves on January %i', day => {
    const now = new Date(2027, 0, day, 10, 15);

    const { comparison } = computeStatistics(SCENARIOS.sample(now), {
      ...WEEK_OPTIONS,
      range,
      now,
    });

    expect(Math.min(...Object.values(comparison))).toBeGreaterThan(0);
  });
});

test('the sample has missed days in the last week', () => {
  const { buckets } = computeStatistics(SCENARIOS.sample(NOW), WEEK_OPTIONS);

  expect(
    buckets.filter(bucket => bucket.completionRate < 100).length,
  ).toBeGreaterThan(2);
});

test('the sample has a habit with two misses in the last week', () => {
  const data = SCENARIOS.sample(NOW);
  const statistics = computeStatistics(data, WEEK_OPTIONS);

  expect(findBacklogInsight(statistics, data.tasks, TODAY)).toEqual({
    type: 'missedHabit',
    values: { title: 'Read 10 pages', dayCount: 2 },
  });
});

test('the idle week has activity only before it', () => {
  expect(
    computeStatistics(SCENARIOS.idleWeek(NOW), WEEK_OPTIONS),
  ).toMatchObject({
    hasActivity: true,
    completedCount: 0,
    focusSeconds: 0,
  });
});

test('the baseline has exact counts and one check per habit and date', () => {
  const { tasks, habitChecks, focusSessions } = SCENARIOS.baseline(NOW);
  const checkKeys = new Set(
    habitChecks.map(check => check.taskId + check.date),
  );

  expect(tasks).toHaveLength(4000);
  expect(habitChecks).toHaveLength(5000);
  expect(checkKeys.size).toBe(5000);
  expect(focusSessions).toHaveLength(2000);
});
