import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { useTranslation } from 'react-i18next';
import { PickerRow } from '../../../components/PickerRow';
import { useFormatOptions } from '../../../context/useFormatOptions';
import { isHabit } from '../../../domain/habits/schedule';
import {
  getLaterDate,
  getLocalDate,
  toLocalInstant,
} from '../../../utils/dates';
import { formatRelativeDate } from '../../../utils/formatting';

/** The due date of a one-off task, or the `startDate` of a habit's schedule. */
export const DateField = ({ draft, startDate, onChange }) => {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  const { today } = formatOptions;
  const isStart = isHabit(draft);
  const date = isStart ? startDate : draft.dueDate;
  // A habit's past is fixed, so its picker offers only today and later.
  const pickerDate = isStart ? getLaterDate(startDate, today) : (date ?? today);

  // An inline picker also reports the date that it opens on.
  const pickDate = instant => {
    const dueDate = getLocalDate(instant);
    if (date === null || dueDate !== pickerDate) {
      onChange({ dueDate });
    }
  };

  return (
    <PickerRow
      mode="date"
      icon={faCalendarDay}
      label={t(isStart ? 'editor.starts' : 'editor.date')}
      caption={isStart && draft.pastSchedules && t('editor.historyKept')}
      value={date ? formatRelativeDate(date, formatOptions) : t('common.none')}
      instant={toLocalInstant(pickerDate, '12:00')}
      minimumInstant={isStart ? toLocalInstant(today, '00:00') : undefined}
      clearLabel={t('editor.clearDate')}
      onPick={pickDate}
      onClear={
        date && !isStart
          ? () => onChange({ dueDate: null, dueTime: null })
          : null
      }
    />
  );
};
