function formatPath(path) {
  return path
    .map(key => (typeof key === 'number' ? `[${key}]` : `.${key}`))
    .join('')
    .slice(1);
}

/**
 * @typedef {'tooLarge' | 'empty' | 'notJson' | 'otherApp' | 'newerVersion'
 *   | 'missingField' | 'invalidField' | 'duplicateField'} BackupErrorCode
 */

export class BackupError extends Error {
  /**
   * @param {BackupErrorCode} code
   * @param {string} reason
   * @param {(string | number)[]} path of the field, as in ['tasks', 3, 'title']
   */
  constructor(code, reason, path = []) {
    super(path.length > 0 ? `${formatPath(path)}: ${reason}` : reason);
    this.name = 'BackupError';
    this.code = code;
    this.path = path;
  }
}
