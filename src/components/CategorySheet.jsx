import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../context/StoreContext';
import { useShowToast } from '../context/ToastContext';
import { getLeastUsedColor } from '../domain/categories/category';
import { Button } from './Button';
import { ColorPicker } from './ColorPicker';
import { useConfirm } from './hooks/useConfirm';
import { useConfirmDiscard } from './hooks/useConfirmDiscard';
import { useTextField } from './hooks/useTextField';
import { Sheet } from './overlays/Sheet';
import { TextField } from './TextField';

/** Edits `category`, or creates one and closes with `{ category }`. */
export const CategorySheet = ({ category, onClose }) => {
  const { t } = useTranslation();
  const { actions, getState } = useAppStore();
  const showToast = useShowToast();
  const askConfirmation = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  const initialName = category?.name ?? '';
  const { text: name, setError, fieldProps } = useTextField(initialName);
  const [color, setColor] = useState(
    () => category?.color ?? getLeastUsedColor(getState().categories),
  );

  const saveCategory = () => {
    const result = category
      ? actions.updateCategory(category.id, { name, color })
      : actions.addCategory({ name, color });
    // AppNotices reports a failed write.
    if (!result.error) {
      onClose(result);
    } else if (result.error !== 'storage') {
      setError(t(`errors.${result.error}`));
    }
  };

  const deleteCategory = async () => {
    const isConfirmed = await askConfirmation({
      icon: faTrash,
      tone: 'danger',
      title: t('category.deleteTitle', { name: category.name }),
      message: t('category.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed && !actions.deleteCategory(category.id).error) {
      showToast({ message: t('category.deleted') });
      onClose();
    }
  };

  const dismissSheet = async () => {
    const isDirty =
      name !== initialName || (category && color !== category.color);
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  };

  return (
    <Sheet
      title={t(category ? 'category.edit' : 'category.new')}
      action={
        <Button label={t('common.save')} size="small" onPress={saveCategory} />
      }
      onDismiss={dismissSheet}
    >
      <TextField
        label={t('category.name')}
        {...fieldProps}
        autoFocus={!category}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={saveCategory}
      />
      <ColorPicker color={color} onChange={setColor} />
      {category && (
        <Button
          icon={faTrash}
          label={t('category.delete')}
          variant="tinted"
          tone="danger"
          className="mt-5"
          onPress={deleteCategory}
        />
      )}
    </Sheet>
  );
};
