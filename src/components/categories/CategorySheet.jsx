import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../context/StoreContext';
import { useShowToast } from '../../context/ToastContext';
import { getLeastUsedColor } from '../../domain/categories/category';
import { isHabit } from '../../domain/habits/schedule';
import { isOpenOneOff } from '../../domain/tasks/filters';
import { formatCount } from '../../utils/formatting';
import { Button } from '../Button';
import { ColorPicker } from './ColorPicker';
import { useConfirm } from '../overlays/useConfirm';
import { useTextField } from '../forms/useTextField';
import { Sheet } from '../overlays/Sheet';
import { TextField } from '../forms/TextField';

/** Only open one-off tasks reach Inbox, so each kind of item has its own sentence. */
function describeDeletion(category, tasks, t) {
  const items = tasks.filter(task => task.categoryId === category.id);
  const counts = {
    tasks: items.filter(isOpenOneOff).length,
    habits: items.filter(isHabit).length,
    completed: items.filter(task => task.status === 'done').length,
  };
  const sentences = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([kind, count]) =>
      t(`category.deletion.${kind}`, { count, total: formatCount(count) }),
    );
  return sentences.join(' ') || t('category.deletion.empty');
}

/** Edits `category`, or creates one and closes with `{ category }`. */
export const CategorySheet = ({ category, onClose }) => {
  const { t } = useTranslation();
  const { actions, getState } = useAppStore();
  const showToast = useShowToast();
  const askConfirmation = useConfirm();
  const initialName = category?.name ?? '';
  const { text: name, setError, fieldProps } = useTextField(initialName);
  const [initialColor] = useState(
    () => category?.color ?? getLeastUsedColor(getState().categories),
  );
  const [color, setColor] = useState(initialColor);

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
      message: describeDeletion(category, getState().tasks, t),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed && !actions.deleteCategory(category.id).error) {
      showToast({ message: t('category.deleted') });
      onClose();
    }
  };

  return (
    <Sheet
      title={t(category ? 'category.edit' : 'category.new')}
      action={
        <Button label={t('common.save')} size="small" onPress={saveCategory} />
      }
      isDirty={name !== initialName || color !== initialColor}
      onDismiss={onClose}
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
