import { createHeatScale } from './heatLevels';

test('keeps all four levels beside one outlier', () => {
  const getLevel = createHeatScale([0, 1, 1, 2, 2, 3, 3, 4, 4, 4, 500]);

  expect([0, 1, 2, 3, 4, 500].map(getLevel)).toEqual([0, 1, 2, 3, 4, 4]);
});
