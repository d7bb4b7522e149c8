import {
  createDoneTask,
  createSession,
} from '../../../__tests__/support/records';
import {
  computeFixtureStatistics,
  createTimestampAt,
} from './testSupport/fixtures';

test('counts a day with focus only as active, at the lowest level', () => {
  const { heatMap } = computeFixtureStatistics({
    tasks: [createDoneTask({ completedAt: createTimestampAt('2027-01-10') })],
    focusSessions: [createSession()],
  });

  expect(heatMap.activeDayCount).toBe(2);
  expect(heatMap.weeks[0][6]).toMatchObject({ completedCount: 1, level: 4 });
  expect(heatMap.weeks[1][0]).toMatchObject({ focusSeconds: 1500, level: 1 });
});
