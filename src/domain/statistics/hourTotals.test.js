import {
  createCheck,
  createHabit,
  TODAY,
} from '../../../__tests__/support/records';
import { listDays } from './periods';
import {
  computeFixtureStatistics,
  createList,
  createSessionsEndedAt,
  createTasksDoneAt,
  createTimestampAt,
} from './testSupport/fixtures';

test('gives a tie to the earliest hour, midnight included', () => {
  const tasks = [
    ...createTasksDoneAt(1, TODAY, '15:00'),
    ...createTasksDoneAt(1, TODAY, '00:59'),
  ];

  expect(computeFixtureStatistics({ tasks }).busiestHour).toBe(0);
});

test('names the weekday with the most completions in the busiest hour', () => {
  const tasks = [
    ...createTasksDoneAt(2, '2027-01-05', '10:30'),
    ...createTasksDoneAt(1, TODAY, '10:00'),
    ...createTasksDoneAt(2, TODAY, '12:00'),
  ];

  expect(
    computeFixtureStatistics({ tasks }).hours.completedCount,
  ).toMatchObject({ peakHour: 10, peakWeekday: 2 });
});

test('names no weekday when six weekdays tie', () => {
  const tasks = createList(6, index =>
    createTasksDoneAt(1, `2027-01-0${index + 1}`, '10:00'),
  ).flat();

  const { hours } = computeFixtureStatistics({ tasks }, { range: '30d' });

  expect(hours.completedCount.peakWeekday).toBeNull();
});

test('names no weekday that leads only by occurring more often', () => {
  // The 30 days hold five Mondays, and four of each other workday.
  const tasks = listDays('2026-12-14', TODAY)
    .filter(({ weekday }) => weekday >= 1 && weekday <= 5)
    .flatMap(({ date }) => createTasksDoneAt(1, date));

  const { hours } = computeFixtureStatistics({ tasks }, { range: '30d' });

  expect(hours.completedCount.peakWeekday).toBeNull();
});

test('counts a check entered on a later day on its own date and in no hour', () => {
  const habit = createHabit();
  const checkedAt = createTimestampAt(TODAY);

  const statistics = computeFixtureStatistics({
    tasks: [habit],
    habitChecks: [createCheck(habit, '2027-01-10', { checkedAt })],
  });

  expect(statistics.buckets[5].completedCount).toBe(1);
  expect(statistics.busiestHour).toBeNull();
});

test("spreads a session's time over the hours before its end", () => {
  const focusSessions = createSessionsEndedAt(1, TODAY, '10:10', {
    activeSeconds: 90 * 60,
  });

  const { hourFocusSeconds } = computeFixtureStatistics({ focusSessions });

  expect(hourFocusSeconds.slice(7, 12)).toEqual([0, 1200, 3600, 600, 0]);
});

test('puts the time before midnight in the evening of the previous weekday', () => {
  const focusSessions = createSessionsEndedAt(1, '2027-01-10', '00:10', {
    activeSeconds: 3600,
  });

  const { hours } = computeFixtureStatistics({ focusSessions });

  expect(hours.focusSeconds).toMatchObject({ peakHour: 23, peakWeekday: 6 });
});
