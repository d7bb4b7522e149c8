import { FORMAT_VERSION } from '../../constants/app';
import { omitFields } from '../../utils/collections';

export const FIRST_FORMAT_VERSION = 1;

/**
 * Each step turns the data of the previous format version into that of its own.
 * A step runs before validation, so it must accept a missing or malformed value.
 * It keeps the identity of a value that it does not change, which is then not
 * written again. A released step is never edited.
 */
const MIGRATIONS = {
  // Every field that version 2 adds is optional, and pastSchedules and endsAt
  // keep their meaning. exactAlarmsExplained describes one phone, so it must
  // not follow the data through a device transfer.
  2: data => {
    if (data.settings?.exactAlarmsExplained === undefined) {
      return data;
    }
    const settings = omitFields(data.settings, ['exactAlarmsExplained']);
    return { ...data, settings };
  },
};

/**
 * @param {object} data the parsed values of a store or a backup, by key
 * @param {number} version the format of `data`, at most FORMAT_VERSION
 * @returns {object} `data` in the current format
 */
export function migrateData(data, version) {
  return version === FORMAT_VERSION
    ? data
    : migrateData(MIGRATIONS[version + 1](data), version + 1);
}
