import fc from 'fast-check';
import { applyListPatch, createListPatch } from './listPatch';

const version = fc.option(
  fc.record(
    { a: fc.nat(1), b: fc.constantFrom(null, 'x') },
    { requiredKeys: [] },
  ),
);

/** Two versions of one list: each id is in one, the other, both or neither. */
const listPair = fc
  .array(fc.tuple(version, version))
  .map(pairs =>
    [0, 1].map(side =>
      pairs.flatMap((pair, id) => (pair[side] ? [{ id, ...pair[side] }] : [])),
    ),
  );

test.each([
  ['previous', 0],
  ['next', 1],
])('turns the %s list into the next one', (_, side) => {
  fc.assert(
    fc.property(listPair, lists => {
      const storedPatch = JSON.parse(JSON.stringify(createListPatch(...lists)));
      const text = applyListPatch(JSON.stringify(lists[side]), storedPatch);

      expect(JSON.parse(text)).toStrictEqual(lists[1]);
    }),
    { seed: 1 },
  );
});
