import fc from 'fast-check';
import { createListSerializer } from './listSerializer';

function createRecords(count) {
  return Array.from({ length: count }, (_, id) => ({ id }));
}

/** A record that counts how often it is serialized. */
function createSpyRecord() {
  return { toJSON: jest.fn(() => ({ id: 'spy' })) };
}

function loadList(text) {
  const list = JSON.parse(text);
  return { list, serializeList: createListSerializer({ list, text }) };
}

test('matches JSON.stringify after any sequence of splices', () => {
  const splice = fc.tuple(
    fc.nat(200),
    fc.oneof(fc.nat(1), fc.nat(200)),
    fc.oneof(fc.nat(1), fc.nat(70)),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(0, 1, 64, 65, 128, 150),
      fc.array(splice),
      (count, splices) => {
        const loaded = loadList(JSON.stringify(createRecords(count)));
        let { list } = loaded;
        splices.forEach(([start, deleteCount, insertCount]) => {
          list = [
            ...list.slice(0, start),
            ...createRecords(insertCount),
            ...list.slice(start + deleteCount),
          ];
          expect(loaded.serializeList(list)).toBe(JSON.stringify(list));
        });
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});

const stringifyWith = record => JSON.stringify([record, ...createRecords(150)]);

test.each([
  ['a title like a separator', stringifyWith({ id: 'a', title: '},{"id":' })],
  ['nested ids', stringifyWith({ id: 'a', extra: createRecords(2) })],
  ['a repeated id', stringifyWith({ id: 63 })],
  ['ids that are not first', JSON.stringify(Array(150).fill({ a: 1, id: 1 }))],
  ['indentation', JSON.stringify(createRecords(150), null, 2)],
  ['outer whitespace', ` ${JSON.stringify(createRecords(150))}\n`],
])('loses no record of a stored text with %s', (_, text) => {
  const { list, serializeList } = loadList(text);
  const nextList = list.filter((record, index) => index !== 70);

  expect(serializeList(nextList)).toBe(JSON.stringify(nextList));
});

test('does not serialize the first record again after an append', () => {
  const list = [createSpyRecord(), ...createRecords(100)];
  const serializeList = createListSerializer();
  serializeList(list);
  serializeList([...list, { id: 'new' }]);

  expect(list[0].toJSON).toHaveBeenCalledTimes(1);
});

test('does not serialize the last record again after the first is removed', () => {
  const list = [...createRecords(100), createSpyRecord()];
  const serializeList = createListSerializer();
  serializeList(list);
  serializeList(list.slice(1));

  expect(list[100].toJSON).toHaveBeenCalledTimes(1);
});

test('takes an unchanged record from the stored text on the first call', () => {
  const list = [createSpyRecord(), ...createRecords(100)];
  const text = JSON.stringify([{ id: 'spy' }, ...createRecords(100)]);
  createListSerializer({ list, text })([...list, { id: 'new' }]);

  expect(list[0].toJSON).not.toHaveBeenCalled();
});
