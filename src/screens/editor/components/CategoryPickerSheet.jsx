import { faHashtag } from '@fortawesome/free-solid-svg-icons/faHashtag';
import { faInbox } from '@fortawesome/free-solid-svg-icons/faInbox';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { OptionSheet } from '../../../components/overlays/OptionSheet';
import { INBOX_COLOR } from '../../../constants/tokens';
import { useAppState } from '../../../context/StoreContext';
import { sortCategories } from '../../../domain/categories/category';

export const NEW_CATEGORY = Symbol('newCategory');

/** Closes with a category id, null for `defaultName`, or NEW_CATEGORY. */
export const CategoryPickerSheet = ({ categoryId, defaultName, onClose }) => {
  const { t } = useTranslation();
  const categories = useAppState(state => state.categories);
  const inbox = { id: null, name: defaultName, color: INBOX_COLOR };
  const options = [inbox, ...sortCategories(categories)].map(
    ({ id, name, color }) => ({
      value: id,
      label: name,
      leading: (
        <IconTile icon={id ? faHashtag : faInbox} color={color} size={32} />
      ),
    }),
  );

  return (
    <OptionSheet
      title={t('editor.category')}
      options={options}
      value={categoryId}
      footer={
        <Button
          icon={faPlus}
          label={t('category.new')}
          variant="tinted"
          className="mt-3"
          onPress={() => onClose(NEW_CATEGORY)}
        />
      }
      onClose={onClose}
    />
  );
};
