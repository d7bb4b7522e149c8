import { splitAtGaps } from './paths';

test('a line is split at each gap, and a zero is not a gap', () => {
  expect(splitAtGaps([null, 50, 0, null, null, 100])).toEqual([[50, 0], [100]]);
});
