import {
  createDoneTask,
  createSession,
} from '../../../__tests__/support/records';
import { createHeatScale } from './heatLevels';
import {
  computeFixtureStatistics,
  formatTimestamp,
} from './testSupport/fixtures';

test('keeps all four levels beside one outlier', () => {
  const getLevel = createHeatScale([0, 1, 1, 2, 2, 3, 3, 4, 4, 4, 500]);

  expect([0, 1, 2, 3, 4, 500].map(getLevel)).toEqual([0, 1, 2, 3, 4, 4]);
});

test('counts a day with focus only as active, at the lowest level', () => {
  const { heatMap } = computeFixtureStatistics({
    tasks: [createDoneTask({ completedAt: formatTimestamp('2027-01-10') })],
    focusSessions: [createSession()],
  });

  expect(heatMap.activeDayCount).toBe(2);
  expect(heatMap.weeks[0][6]).toMatchObject({ completedCount: 1, level: 4 });
  expect(heatMap.weeks[1][0]).toMatchObject({ focusSeconds: 1500, level: 1 });
});
