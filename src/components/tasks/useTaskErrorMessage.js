import { useTranslation } from 'react-i18next';
import { findTaskError } from '../../domain/tasks/task';
import { formatCount } from '../../utils/formatting';
import { countCharacters } from '../../utils/text';

/** Why `task` cannot be saved, in the user's words, or null. */
export function useTaskErrorMessage(task) {
  const { t } = useTranslation();
  const error = findTaskError(task);
  return (
    error &&
    t(`errors.${error}`, { length: formatCount(countCharacters(task.title)) })
  );
}
