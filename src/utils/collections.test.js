import {
  findById,
  groupBy,
  memoizeByIdentity,
  removeById,
  replaceRecord,
} from './collections';

const RECORDS = [{ id: 'a' }, { id: 'b' }];

test('groups items in their original order', () => {
  expect(Array.from(groupBy([3, 2, 1], value => value % 2))).toEqual([
    [1, [3, 1]],
    [0, [2]],
  ]);
});

test('finds no record for a null id', () => {
  expect(findById(RECORDS, null)).toBeUndefined();
});

test('replaces one record and keeps the identity of the others', () => {
  const [first, second] = replaceRecord(RECORDS, { id: 'b', value: 1 });

  expect(first).toBe(RECORDS[0]);
  expect(second).toEqual({ id: 'b', value: 1 });
  expect(RECORDS[1]).toEqual({ id: 'b' });
});

test('adds nothing when the record to replace is missing', () => {
  expect(replaceRecord(RECORDS, { id: 'c' })).toEqual([
    { id: 'a' },
    { id: 'b' },
  ]);
});

test('removes only the record with the id', () => {
  expect(removeById(RECORDS, 'a')).toEqual([{ id: 'b' }]);
});

test('computes once per argument identity, also for a null result', () => {
  const compute = jest.fn(() => null);
  const computeOnce = memoizeByIdentity(compute);

  [RECORDS, RECORDS, [...RECORDS]].forEach(records => computeOnce(records));

  expect(compute).toHaveBeenCalledTimes(2);
});
