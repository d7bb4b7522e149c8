const PAGE_BYTES = 16384;

/**
 * An MMKV instance with the file behaviour of core 2.4: writes are appended,
 * compaction leaves the bytes after the live entries in place, and the file
 * grows and shrinks by powers of two.
 */
export function createNativeMmkv() {
  const valueByKey = new Map();
  let file = Buffer.alloc(PAGE_BYTES);
  let usedByteCount = 0;
  let isWritable = true;

  function encodeEntry([key, value]) {
    return Buffer.concat([Buffer.from(key), Buffer.from(value)]);
  }

  function compactFile() {
    usedByteCount = Buffer.concat([...valueByKey].map(encodeEntry)).copy(file);
  }

  function appendEntry(entry) {
    const bytes = encodeEntry(entry);
    if (usedByteCount + bytes.length > file.length) {
      compactFile();
    }
    while (usedByteCount + bytes.length > file.length) {
      file = Buffer.concat([file], file.length * 2);
    }
    usedByteCount += bytes.copy(file, usedByteCount);
  }

  const instance = {
    get byteSize() {
      return usedByteCount;
    },
    getString: key => valueByKey.get(key),
    contains: key => valueByKey.has(key),
    getAllKeys: () => [...valueByKey.keys()],

    set(key, value) {
      if (!isWritable) {
        throw new Error(`Failed to set value for key "${key}"!`);
      }
      appendEntry([key, value]);
      valueByKey.set(key, value);
    },

    remove(key) {
      if (!isWritable || !valueByKey.has(key)) {
        return false;
      }
      appendEntry([key, '']);
      return valueByKey.delete(key);
    },

    trim() {
      if (file.length > PAGE_BYTES) {
        compactFile();
      }
      while (file.length > Math.max(PAGE_BYTES, usedByteCount * 2)) {
        file = file.subarray(0, file.length / 2);
      }
    },
  };

  return {
    instance,
    readFile: () => file.toString(),
    failWrites() {
      isWritable = false;
    },
  };
}
