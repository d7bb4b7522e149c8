import { faHashtag } from '@fortawesome/free-solid-svg-icons/faHashtag';
import { useTranslation } from 'react-i18next';
import { useCreateCategory } from '../../../components/categories/useCreateCategory';
import { ListRow } from '../../../components/ListRow';
import { usePresentOverlay } from '../../../context/OverlayContext';
import { useAppState } from '../../../context/StoreContext';
import { isHabit } from '../../../domain/habits/schedule';
import { findById } from '../../../utils/collections';
import { CategoryPickerSheet, NEW_CATEGORY } from './CategoryPickerSheet';

export const CategoryField = ({ draft, onChange }) => {
  const { t } = useTranslation();
  const presentOverlay = usePresentOverlay();
  const createCategory = useCreateCategory();
  const category = useAppState(state =>
    findById(state.categories, draft.categoryId),
  );
  // Inbox lists no habits.
  const defaultName = t(isHabit(draft) ? 'common.none' : 'lists.inbox');

  const pickCategory = async () => {
    const choice = await presentOverlay(CategoryPickerSheet, {
      categoryId: category?.id ?? null,
      defaultName,
    });
    const categoryId =
      choice === NEW_CATEGORY ? (await createCategory())?.id : choice;
    if (categoryId !== undefined) {
      onChange({ categoryId });
    }
  };

  return (
    <ListRow
      icon={faHashtag}
      label={t('editor.category')}
      value={category?.name ?? defaultName}
      valueColor={category?.color}
      onPress={pickCategory}
    />
  );
};
