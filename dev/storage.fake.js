export function createFakeStorage(initialEntries = {}) {
  const textByKey = new Map(Object.entries(initialEntries));
  let remainingSuccessCount = 0;
  let remainingFailureCount = 0;
  let maxByteCount = Infinity;

  function countBytes() {
    return Array.from(textByKey.values()).reduce(
      (sum, text) => sum + text.length,
      0,
    );
  }

  function assertFits(key, text) {
    const growth = text.length - (textByKey.get(key)?.length ?? 0);
    if (countBytes() + growth > maxByteCount) {
      throw new Error(`Simulated full disk for key "${key}"`);
    }
  }

  function assertWritable(key) {
    if (remainingSuccessCount > 0) {
      remainingSuccessCount -= 1;
    } else if (remainingFailureCount > 0) {
      remainingFailureCount -= 1;
      throw new Error(`Simulated write failure for key "${key}"`);
    }
  }

  return {
    get: key => textByKey.get(key),

    set(key, text) {
      assertWritable(key);
      assertFits(key, text);
      textByKey.set(key, text);
    },

    delete(key) {
      assertWritable(key);
      textByKey.delete(key);
    },

    getKeys: () => Array.from(textByKey.keys()),

    // A Map retains no deleted text.
    purgeDeletedData() {},

    getEntries: () => Object.fromEntries(textByKey),

    /** A write throws once the texts would grow by more than `byteCount`. */
    limitFreeSpace(byteCount) {
      maxByteCount = countBytes() + byteCount;
    },

    /** After `afterCount` successful writes, the next `count` writes throw. */
    failWrites({ afterCount = 0, count = Infinity } = {}) {
      remainingSuccessCount = afterCount;
      remainingFailureCount = count;
    },
  };
}
