export function createFakeStorage(initialEntries = {}) {
  const textByKey = new Map(Object.entries(initialEntries));
  let remainingSuccessCount = 0;
  let remainingFailureCount = 0;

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

    /** After `afterCount` successful writes, the next `count` writes throw. */
    failWrites({ afterCount = 0, count = Infinity } = {}) {
      remainingSuccessCount = afterCount;
      remainingFailureCount = count;
    },
  };
}
