import fc from 'fast-check';
import { createListSerializer } from './listSerializer';

function createRecords(count) {
  return Array.from({ length: count }, (_, id) => ({ id }));
}

test('matches JSON.stringify after any sequence of splices', () => {
  const splice = fc.tuple(
    fc.nat(200),
    fc.oneof(fc.nat(1), fc.nat(200)),
    fc.oneof(fc.nat(1), fc.nat(70)),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(0, 64, 128, 150),
      fc.array(splice),
      (count, splices) => {
        const serializeList = createListSerializer();
        let list = createRecords(count);
        [[0, 0, 0], ...splices].forEach(([start, deleteCount, insertCount]) => {
          list = [
            ...list.slice(0, start),
            ...createRecords(insertCount),
            ...list.slice(start + deleteCount),
          ];
          expect(serializeList(list)).toBe(JSON.stringify(list));
        });
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});

test('does not serialize the first record again after an append', () => {
  const toJSON = jest.fn(() => 'first');
  const list = [{ toJSON }, ...createRecords(100)];
  const serializeList = createListSerializer();
  serializeList(list);
  serializeList([...list, { id: 'new' }]);

  expect(toJSON).toHaveBeenCalledTimes(1);
});
