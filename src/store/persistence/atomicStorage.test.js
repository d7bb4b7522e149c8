import { createFakeStorage } from '../../../dev/storage.fake';
import { createAtomicStorage } from './atomicStorage';

const ENTRIES = [
  ['a', 'new'],
  ['b', null],
  ['c', 'new'],
];

function interruptWrite() {
  const storage = createFakeStorage({ a: 'old', b: 'old' });
  storage.failWrites({ afterCount: 4, count: 1 });
  expect(() => createAtomicStorage(storage).writeWithUndo(ENTRIES)).toThrow();
  return storage;
}

test('sets and deletes several keys and leaves no other key', () => {
  const storage = createFakeStorage({ a: 'old', b: 'old' });
  createAtomicStorage(storage).writeWithUndo(ENTRIES);

  expect(storage.getEntries()).toEqual({ a: 'new', c: 'new' });
});

test('reads the previous texts after an interrupted write', () => {
  expect(
    createAtomicStorage(interruptWrite()).readEntries(['a', 'b', 'c']),
  ).toEqual([
    ['a', 'old'],
    ['b', 'old'],
    ['c', null],
  ]);
});

test('restores the previous texts before the next write', () => {
  const storage = interruptWrite();
  createAtomicStorage(storage).writeWithUndo([['a', 'next']]);

  expect(storage.getEntries()).toEqual({ a: 'next', b: 'old' });
});

test.each(['[["a","ol', '7'])('ignores the journal %s', rollback => {
  const storage = createFakeStorage({ a: 'current', rollback });

  expect(createAtomicStorage(storage).readEntries(['a'])).toEqual([
    ['a', 'current'],
  ]);
});

test('reads the new texts after an interrupted write with a redo journal', () => {
  const storage = createFakeStorage({ a: 'old', b: 'old' });
  storage.failWrites({ afterCount: 1 });
  createAtomicStorage(storage).writeWithRedo(ENTRIES);

  expect(createAtomicStorage(storage).readEntries(['a', 'b', 'c'])).toEqual(
    ENTRIES,
  );
});

test('reads a damaged text that the journal cannot patch as it is', () => {
  const patch = { removedIds: ['id'], insertions: [], updates: [] };
  const rollback = JSON.stringify([['a', patch]]);
  const storage = createFakeStorage({ a: '[{', rollback });

  expect(createAtomicStorage(storage).readEntries(['a'])).toEqual([
    ['a', '[{'],
  ]);
});
