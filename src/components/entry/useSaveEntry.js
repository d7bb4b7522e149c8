import { faHashtag } from '@fortawesome/free-solid-svg-icons/faHashtag';
import { useTranslation } from 'react-i18next';
import { useActions } from '../../context/StoreContext';
import { isHabit } from '../../domain/habits/schedule';
import { findTaskError } from '../../domain/tasks/task';
import { useConfirm } from '../overlays/useConfirm';
import { useFeatureGate } from '../premium/useFeatureGate';
import { dismissToken } from './draft';

/**
 * Returns `saveEntry(draft)`, which shows any paywall or category prompt and
 * then stores the entry. It resolves to the new task, or to undefined when the
 * draft must be kept.
 */
export function useSaveEntry(parseEntry) {
  const { t } = useTranslation();
  const { addTask } = useActions();
  const requestFeature = useFeatureGate();
  const askConfirmation = useConfirm();

  const askToCreateCategory = name =>
    askConfirmation({
      icon: faHashtag,
      tone: 'focus',
      title: t('entry.createCategoryTitle', { name }),
      message: t('entry.createCategoryMessage'),
      confirmLabel: t('entry.createCategory'),
      cancelLabel: t('entry.keepTag'),
    });

  return async function saveEntry(draft) {
    const entry = parseEntry(draft);
    if (
      findTaskError(entry) ||
      (isHabit(entry) && !(await requestFeature('habits')))
    ) {
      return undefined;
    }
    if (entry.newCategoryName) {
      const isAccepted = await askToCreateCategory(entry.newCategoryName);
      if (isAccepted === undefined) {
        return undefined;
      }
      if (!isAccepted) {
        const tag = entry.tokens.find(token => token.type === 'category');
        return saveEntry(dismissToken(draft, tag));
      }
      if (!(await requestFeature('categories'))) {
        return undefined;
      }
    }
    return addTask({ ...entry, rawInput: draft.text }).task;
  };
}
