import { createDoneTask, TODAY } from '../../../__tests__/support/records';
import {
  computeFixtureStatistics,
  createTimestampAt,
} from './testSupport/fixtures';

function computeForCompletions(...dateTimes) {
  const tasks = dateTimes.map(([date, time]) =>
    createDoneTask({ completedAt: createTimestampAt(date, time) }),
  );
  return computeFixtureStatistics({ tasks });
}

test('gives a tie to the earliest hour, midnight included', () => {
  expect(
    computeForCompletions([TODAY, '15:00'], [TODAY, '00:59']).busiestHour,
  ).toBe(0);
});

describe('with completions on a Monday and a Tuesday', () => {
  const statistics = computeForCompletions(
    ['2027-01-05', '10:00'],
    ['2027-01-05', '10:30'],
    [TODAY, '10:00'],
    [TODAY, '12:00'],
    [TODAY, '13:00'],
  );

  test('names the weekday with the most completions in the busiest hour', () => {
    expect(statistics).toMatchObject({
      busiestHour: 10,
      busiestHourWeekday: 2,
    });
  });

  test('shades the hours of every weekday on one scale', () => {
    expect(statistics.weekdayHours[0].levels.slice(10, 13)).toEqual([2, 0, 2]);
    expect(statistics.weekdayHours[1].levels[10]).toBe(4);
  });
});
