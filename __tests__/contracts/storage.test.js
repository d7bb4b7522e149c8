import { createFakeStorage } from '../../dev/storage.fake';
import { createNativeFileSystem } from './native/fileSystem';
import { createNativeMmkv } from './native/mmkv';
import { loadPlatform } from './native/platform';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

function setUpAdapter() {
  const fileSystem = createNativeFileSystem();
  const mmkv = createNativeMmkv();
  loadPlatform('ios', () => ({ RNFSManager: fileSystem.module }));
  const { createMMKV } = require('react-native-mmkv');
  createMMKV.mockReturnValue(mmkv.instance);
  const storage = require('../../src/adapters/storage').createStorage();
  return { storage, ...mmkv, createMMKV, fileSystem };
}

function setUpFake() {
  const storage = createFakeStorage();
  return { storage, failWrites: storage.failWrites };
}

describe.each([
  ['adapter', setUpAdapter],
  ['fake', setUpFake],
])('storage %s', (_name, setUp) => {
  test('returns undefined for a missing key', () => {
    expect(setUp().storage.get('tasks')).toBeUndefined();
  });

  test('returns the latest text of a key', () => {
    const { storage } = setUp();
    storage.set('tasks', '[]');
    storage.set('tasks', '["Café 🌱"]');

    expect(storage.get('tasks')).toBe('["Café 🌱"]');
  });

  test('deletes one key and ignores a missing one', () => {
    const { storage } = setUp();
    storage.set('tasks', '[]');
    storage.set('settings', '{}');
    storage.delete('tasks');
    storage.delete('categories');

    expect(storage.getKeys()).toEqual(['settings']);
  });

  test('throws for a failed write and keeps the stored text', () => {
    const { storage, failWrites } = setUp();
    storage.set('tasks', '[]');
    failWrites();

    expect(() => storage.set('tasks', '[1]')).toThrow('tasks');
    expect(() => storage.delete('tasks')).toThrow('tasks');
    expect(storage.get('tasks')).toBe('[]');
  });
});

describe('storage adapter', () => {
  test.each([
    [10, 10],
    [100000, 10],
    [100000, 150000],
  ])(
    'purges %i deleted titles and keeps a live entry of %i bytes',
    (titleCount, liveByteCount) => {
      const { storage, readFile } = setUpAdapter();
      const settings = 'x'.repeat(liveByteCount);
      storage.set('tasks', 'Dentist '.repeat(titleCount));
      storage.set('recovery', 'Dentist '.repeat(titleCount));
      storage.set('settings', settings);
      storage.set('tasks', '[]');
      storage.delete('recovery');

      storage.purgeDeletedData();

      expect(readFile().includes('Dentist')).toBe(false);
      expect(storage.getKeys().sort()).toEqual(['settings', 'tasks']);
      expect(storage.get('settings')).toBe(settings);
    },
  );

  test('opens MMKV with recovery on', () => {
    expect(setUpAdapter().createMMKV).toHaveBeenCalledWith({
      id: 'sorrel',
      recoveryStrategy: 'recover-on-error',
    });
  });

  test('excludes the MMKV directory from iCloud backup', () => {
    const { optionsByDirectory } = setUpAdapter().fileSystem;

    expect(optionsByDirectory.get('/app/documents/mmkv')).toEqual({
      NSURLIsExcludedFromBackupKey: true,
    });
  });
});
