import * as v from 'valibot';
import { logError } from '../../utils/logError';

const KEY_PREFIX = 'recovery.';
const NOTICE_KEY = 'recoveryNotice';

const damageSchema = v.record(v.string(), v.nullable(v.number()));

/**
 * The copies of text that could not be read, and the notice about them. The
 * notice is stored, because the launch that finds the damage may show no screen.
 */
export function createRecoveryStorage({ storage, clock }) {
  let launchCopies = [];

  const listCopyKeys = () =>
    storage.getKeys().filter(key => key.startsWith(KEY_PREFIX));

  /** Includes the copies of this launch that a full disk has refused. */
  function readCopies() {
    return Object.fromEntries([
      ...listCopyKeys().map(key => [key, storage.get(key)]),
      ...launchCopies,
    ]);
  }

  function readNotice() {
    try {
      return v.parse(damageSchema, JSON.parse(storage.get(NOTICE_KEY) ?? '{}'));
    } catch (error) {
      logError('readRecoveryNotice', error);
      return {};
    }
  }

  /** @returns the entries that copy `damagedEntries` and store `notice` */
  function createEntries(damagedEntries, notice) {
    const suffix = clock.getNow().getTime();
    // A launch that was killed before its repair has already stored its copy.
    const copiedTexts = Object.values(readCopies());
    launchCopies = damagedEntries
      .filter(([, text]) => !copiedTexts.includes(text))
      .map(([key, text]) => [`${KEY_PREFIX}${key}.${suffix}`, text]);
    return [...launchCopies, [NOTICE_KEY, JSON.stringify(notice)]];
  }

  return {
    readCopies,
    readNotice,
    createEntries,
    hasCopies: () => launchCopies.length + listCopyKeys().length > 0,
    deleteNotice: () => storage.delete(NOTICE_KEY),
    deleteAll() {
      launchCopies = [];
      [...listCopyKeys(), NOTICE_KEY].forEach(key => storage.delete(key));
    },
  };
}
