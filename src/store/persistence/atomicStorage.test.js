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
  expect(() => createAtomicStorage(storage).writeTexts(ENTRIES)).toThrow();
  return storage;
}

test('sets and deletes several keys and leaves no other key', () => {
  const storage = createFakeStorage({ a: 'old', b: 'old' });
  createAtomicStorage(storage).writeTexts(ENTRIES);

  expect(storage.getEntries()).toEqual({ a: 'new', c: 'new' });
});

test('reads the previous texts after an interrupted write', () => {
  expect(
    createAtomicStorage(interruptWrite()).readTexts(['a', 'b', 'c']),
  ).toEqual([
    ['a', 'old'],
    ['b', 'old'],
    ['c', null],
  ]);
});

test('restores the previous texts before the next write', () => {
  const storage = interruptWrite();
  createAtomicStorage(storage).writeTexts([['a', 'next']]);

  expect(storage.getEntries()).toEqual({ a: 'next', b: 'old' });
});

test.each(['[["a","ol', '7'])('ignores the rollback record %s', rollback => {
  const storage = createFakeStorage({ a: 'current', rollback });

  expect(createAtomicStorage(storage).readTexts(['a'])).toEqual([
    ['a', 'current'],
  ]);
});
