import { createFakeBackupFiles } from '../../dev/backupFiles.fake';
import { CACHE_DIRECTORY, createNativeFileSystem } from './native/fileSystem';
import { loadPlatform } from './native/platform';

const FILE = { fileName: 'sorrel-2027-01-11.json', text: '["Café 🌱"]' };
const BYTE_COUNT = 14;
const CONTENT_URI = 'content://downloads/document/raw%3Abackup.json';
const PICKED_FILE_BY_OS = {
  ios: { uri: 'file:///cloud/My%20backup.json', path: '/cloud/My backup.json' },
  android: { uri: CONTENT_URI, path: CONTENT_URI },
};

function setUpAdapter(os) {
  const fileSystem = createNativeFileSystem();
  const sharedFiles = [];
  const picker = {
    pick: jest.fn().mockRejectedValue({ code: 'OPERATION_CANCELED' }),
    releaseSecureAccess: jest.fn(async () => null),
  };
  const share = {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(async ({ url, urls = [url] }) => {
      const path = urls[0].replace('file://', '');
      const text = fileSystem.bytesByPath.get(path).toString();
      sharedFiles.push({ fileName: path.split('/').pop(), text });
      return { success: true, message: '' };
    }),
  };
  loadPlatform(os, () => ({
    RNFSManager: fileSystem.module,
    RNDocumentPicker: picker,
    RNShare: share,
  }));
  const { createBackupFiles } = require('../../src/adapters/backupFiles');

  return {
    backupFiles: createBackupFiles(),
    fileSystem,
    picker,
    share,
    getSharedFiles: () => sharedFiles,
    getCachedFileNames: () =>
      fileSystem.listFiles(CACHE_DIRECTORY).map(path => path.split('/').pop()),

    setNextPickedFile({ text, size = Buffer.byteLength(text) }) {
      const { uri, path } = PICKED_FILE_BY_OS[os];
      fileSystem.bytesByPath.set(path, Buffer.from(text));
      picker.pick.mockResolvedValue([{ uri, size, type: 'application/json' }]);
    },

    setFailure(error) {
      picker.pick.mockRejectedValue(error);
      share.open.mockRejectedValue(error);
    },
  };
}

function setUpFake() {
  const backupFiles = createFakeBackupFiles();
  return { backupFiles, ...backupFiles };
}

describe.each([
  ['iOS adapter', () => setUpAdapter('ios')],
  ['Android adapter', () => setUpAdapter('android')],
  ['fake', setUpFake],
])('backupFiles %s', (_name, setUp) => {
  test('shares the text under its file name', async () => {
    const { backupFiles, getSharedFiles } = setUp();

    expect(await backupFiles.shareFile(FILE)).toBe(true);
    expect(getSharedFiles()).toEqual([FILE]);
  });

  test('keeps a shared file until the cache is deleted', async () => {
    const { backupFiles, getCachedFileNames } = setUp();
    await backupFiles.shareFile(FILE);
    expect(getCachedFileNames()).toEqual([FILE.fileName]);

    await backupFiles.deleteCachedFiles();
    await backupFiles.deleteCachedFiles();
    expect(getCachedFileNames()).toEqual([]);
  });

  test('returns null when the picker is cancelled', async () => {
    expect(await setUp().backupFiles.pickFile()).toBeNull();
  });

  test('reads a picked file and leaves no copy', async () => {
    const { backupFiles, setNextPickedFile, getCachedFileNames } = setUp();
    setNextPickedFile({ text: FILE.text });
    const file = await backupFiles.pickFile();

    expect(file.byteCount).toBe(BYTE_COUNT);
    expect(await file.readText()).toBe(FILE.text);
    expect(getCachedFileNames()).toEqual([]);
  });

  test('rejects when the system fails', async () => {
    const { backupFiles, setFailure } = setUp();
    setFailure(new Error('No activity'));

    await expect(backupFiles.shareFile(FILE)).rejects.toThrow('No activity');
    await expect(backupFiles.pickFile()).rejects.toThrow('No activity');
  });
});

describe.each(['ios', 'android'])('backupFiles adapter on %s', os => {
  test('returns false when the share sheet is dismissed', async () => {
    const { backupFiles, share } = setUpAdapter(os);
    share.open.mockResolvedValue({ success: false, message: 'CANCELED' });

    expect(await backupFiles.shareFile(FILE)).toBe(false);
  });

  // Two offsets put every chunk boundary inside a surrogate pair once.
  test.each(['', 'x'])(
    'writes and reads several chunks after %j',
    async prefix => {
      const context = setUpAdapter(os);
      const text = prefix + '🌱'.repeat(600000);
      await context.backupFiles.shareFile({ ...FILE, text });
      context.setNextPickedFile(context.getSharedFiles()[0]);
      const file = await context.backupFiles.pickFile();

      expect((await file.readText()) === text).toBe(true);
    },
  );

  test('rejects a file that is not UTF-8', async () => {
    const { backupFiles, setNextPickedFile } = setUpAdapter(os);
    setNextPickedFile({ text: Buffer.from('["Café"]', 'latin1') });

    await expect((await backupFiles.pickFile()).readText()).rejects.toThrow(
      URIError,
    );
  });

  test("leaves the file's name out of a read error", async () => {
    const { backupFiles, fileSystem, setNextPickedFile } = setUpAdapter(os);
    setNextPickedFile(FILE);
    const file = await backupFiles.pickFile();
    fileSystem.bytesByPath.clear();

    const error = await file.readText().catch(cause => cause);

    expect(error.message).not.toContain('backup.json');
  });

  test('measures a file of unknown size without loading it', async () => {
    const context = setUpAdapter(os);
    context.setNextPickedFile({ text: FILE.text, size: null });

    expect((await context.backupFiles.pickFile()).byteCount).toBe(BYTE_COUNT);
    expect(context.fileSystem.readPaths).toEqual([]);
    expect(context.getCachedFileNames()).toEqual([]);
  });

  test('opens the file in place and releases it after reading', async () => {
    const { backupFiles, picker, setNextPickedFile } = setUpAdapter(os);
    setNextPickedFile({ text: FILE.text });
    await (await backupFiles.pickFile()).readText();

    expect(picker.pick.mock.calls).toMatchObject([[{ mode: 'open' }]]);
    expect(picker.releaseSecureAccess).toHaveBeenCalledWith([
      PICKED_FILE_BY_OS[os].uri,
    ]);
  });
});
