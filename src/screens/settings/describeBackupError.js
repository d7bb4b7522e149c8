import { MAX_BACKUP_MEGABYTES } from '../../constants/limits';
import { formatCount } from '../../utils/formatting';

function describeField(fieldName, t) {
  return t([`backup.fields.${fieldName}`, 'backup.fields.other']);
}

/** ['tasks', 3, 'dueDate'] becomes "due date of task 4". */
function describePath(path, t) {
  const [collectionName, index, fieldName] = path;
  if (typeof index !== 'number') {
    return describeField(path[path.length - 1], t);
  }
  const record = t(`backup.records.${collectionName}`, {
    position: formatCount(index + 1),
  });
  return fieldName === undefined
    ? t('backup.recordSubject', { record })
    : t('backup.fieldSubject', {
        field: describeField(fieldName, t),
        record,
      });
}

/** The user's message for the `{ error, path }` result of a backup action. */
export function describeBackupError({ error, path = [] }, t) {
  return t(`backup.errors.${error}`, {
    subject: path.length > 0 ? describePath(path, t) : '',
    megabytes: MAX_BACKUP_MEGABYTES,
  });
}
