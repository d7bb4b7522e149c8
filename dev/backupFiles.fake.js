function countUtf8Bytes(text) {
  return encodeURIComponent(text).replace(/%[0-9A-F]{2}/g, '%').length;
}

export function createFakeBackupFiles() {
  const sharedFiles = [];
  const cachedFileNames = new Set();
  let nextPickedFile = null;
  let failure = null;

  function throwIfFailing() {
    if (failure) {
      throw failure;
    }
  }

  return {
    async shareFile({ fileName, text }) {
      throwIfFailing();
      cachedFileNames.add(fileName);
      sharedFiles.push({ fileName, text });
      return true;
    },

    async pickFile() {
      throwIfFailing();
      if (nextPickedFile === null) {
        return null;
      }
      const { text, byteCount = countUtf8Bytes(text) } = nextPickedFile;
      return {
        byteCount,
        async readText() {
          throwIfFailing();
          return text;
        },
      };
    },

    async deleteCachedFiles() {
      throwIfFailing();
      cachedFileNames.clear();
    },

    getSharedFiles: () => [...sharedFiles],
    getCachedFileNames: () => Array.from(cachedFileNames),

    /** Applies until it is set again. With null, the picker is cancelled. */
    setNextPickedFile(file) {
      nextPickedFile = file;
    },

    /** Every call rejects with `error` until it is reset to null. */
    setFailure(error) {
      failure = error;
    },
  };
}
