import fc from 'fast-check';
import {
  createTicks,
  findBandIndex,
  findCountStep,
  findDurationStep,
} from './scale';

test.each([
  [0, [0, 1, 2]],
  [1, [0, 1, 2]],
  [7, [0, 4, 8]],
  [23, [0, 8, 16, 24]],
  [130, [0, 50, 100, 150]],
])('a largest count of %i gets round whole ticks', (count, expected) => {
  expect(createTicks([count], findCountStep)).toEqual(expected);
});

test.each([
  [25, [0, 15, 30]],
  [50, [0, 30, 60]],
  [128, [0, 60, 120, 180]],
])('%i minutes get ticks on round durations', (minutes, expected) => {
  const ticks = createTicks([minutes * 60], findDurationStep);

  expect(ticks.map(seconds => seconds / 60)).toEqual(expected);
});

test('a single outlier does not set the scale', () => {
  expect(createTicks([5, 6, 240, 3], findCountStep)).toEqual([0, 4, 8]);
});

test('a large value among few sets the scale', () => {
  expect(createTicks([1, 0, 0, 20], findCountStep)).toEqual([0, 10, 20]);
});

test('at most one value exceeds the last tick', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(100000)), values => {
      const maximum = createTicks(values, findCountStep).pop();
      expect(values.filter(value => value > maximum).length).toBeLessThan(2);
    }),
    { seed: 1 },
  );
});

test('an offset outside the bands selects the nearest band', () => {
  expect([-5, 39, 40, 999].map(x => findBandIndex(x, 40, 7))).toEqual([
    0, 0, 1, 6,
  ]);
});
