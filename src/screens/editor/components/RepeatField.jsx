import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { usePresentOverlay } from '../../../context/OverlayContext';
import { useFormatOptions } from '../../../context/useFormatOptions';
import { isHabit } from '../../../domain/habits/schedule';
import { getWeekday } from '../../../utils/dates';
import {
  formatDate,
  formatOrdinal,
  formatRepeat,
  formatWeekday,
} from '../../../utils/formatting';
import { RepeatSheet } from './RepeatSheet';

/** A series also names its day, so that moving it by its Date shows here. */
function describeRepeat(task, formatOptions, t) {
  const repeat = formatRepeat(task, formatOptions);
  const { unit, anchorDate, dayOfMonth } = task.recurrence ?? {};
  switch (unit) {
    case 'week':
      return t('editor.repeatOn', {
        repeat,
        day: formatWeekday(getWeekday(anchorDate), 'short'),
      });
    case 'month':
      return t('editor.repeatOnDayOfMonth', {
        repeat,
        day: formatOrdinal(dayOfMonth),
      });
    case 'year':
      return t('editor.repeatOn', {
        repeat,
        day: formatDate(anchorDate, 'short', {
          ...formatOptions,
          today: anchorDate,
        }),
      });
    default:
      return repeat;
  }
}

export const RepeatField = ({ editor }) => {
  const { t } = useTranslation();
  const { task, draft, previewRepeat, editRepeat } = editor;
  const presentOverlay = usePresentOverlay();
  const formatOptions = useFormatOptions();

  const pickRepeat = async () => {
    const fields = await presentOverlay(RepeatSheet, {
      draft,
      isSavedHabit: isHabit(task),
      previewRepeat,
    });
    if (fields) {
      editRepeat(fields);
    }
  };

  return (
    <ListRow
      icon={faRepeat}
      label={t('editor.repeat')}
      value={describeRepeat(draft, formatOptions, t)}
      caption={isHabit(task) && !isHabit(draft) && t('editor.pauseInstead')}
      onPress={pickRepeat}
    />
  );
};
