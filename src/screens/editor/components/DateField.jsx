import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { useTranslation } from 'react-i18next';
import { useFormatOptions } from '../../../context/useFormatOptions';
import { isHabit } from '../../../domain/habits/schedule';
import { getLocalDate, toLocalInstant } from '../../../utils/dates';
import { formatRelativeDate } from '../../../utils/formatting';
import { PickerRow } from './PickerRow';

/** The due date of a one-off task, or the `startDate` of a habit's schedule. */
export const DateField = ({ draft, startDate, onChange }) => {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  const date = isHabit(draft) ? startDate : draft.dueDate;
  const canClear = !isHabit(draft) && date !== null;

  const pickDate = instant => {
    const dueDate = getLocalDate(instant);
    if (dueDate !== date) {
      onChange({ dueDate });
    }
  };

  return (
    <PickerRow
      mode="date"
      icon={faCalendarDay}
      label={t(isHabit(draft) ? 'editor.starts' : 'editor.date')}
      value={date ? formatRelativeDate(date, formatOptions) : t('common.none')}
      instant={toLocalInstant(date ?? formatOptions.today, '12:00')}
      clearLabel={t('editor.clearDate')}
      onPick={pickDate}
      onClear={
        canClear ? () => onChange({ dueDate: null, dueTime: null }) : null
      }
    />
  );
};
