import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faFlagCheckered } from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceChip } from '../../../components/forms/ChoiceChip';
import { FieldError } from '../../../components/forms/FieldError';
import { PickerRow } from '../../../components/forms/PickerRow';
import { useFormatOptions } from '../../../context/useFormatOptions';
import { getHabitStartDate } from '../../../domain/habits/schedule';
import { getLaterWeekStart } from '../../../domain/quickEntry/dateArithmetic';
import { findTaskError } from '../../../domain/tasks/task';
import {
  addDays,
  getLaterDate,
  getLocalDate,
  toLocalInstant,
} from '../../../utils/dates';
import { formatDate, formatRelativeDate } from '../../../utils/formatting';
import { ChipRow } from './ChipRow';

/** The picker opens on `date`, and an inline picker reports that date at once. */
const DateRow = ({ date, minimumDate, onPick, ...rowProps }) => (
  <PickerRow
    mode="date"
    icon={faCalendarDay}
    instant={toLocalInstant(date, '12:00')}
    minimumInstant={minimumDate && toLocalInstant(minimumDate, '00:00')}
    onPick={instant => onPick(getLocalDate(instant))}
    {...rowProps}
  />
);

export const DueDateField = ({ draft, onChange }) => {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  const { today, weekStart } = formatOptions;
  const { dueDate, recurrence } = draft;
  const quickDates = [
    [t('dates.today'), today],
    [t('dates.tomorrow'), addDays(today, 1)],
    [t('editor.nextWeek'), getLaterWeekStart(today, weekStart, 1)],
  ];
  // On the last day of the week, two quick dates are equal.
  const selectedIndex = quickDates.findIndex(([, date]) => date === dueDate);

  return (
    <DateRow
      label={t('editor.date')}
      date={dueDate ?? today}
      value={
        dueDate
          ? formatDate(dueDate, 'medium', formatOptions)
          : t('common.none')
      }
      clearLabel={t('editor.clearDate')}
      onPick={date => onChange({ dueDate: date })}
      onClear={
        dueDate && !recurrence
          ? () => onChange({ dueDate: null, dueTime: null })
          : null
      }
      renderShortcuts={closePicker => (
        <ChipRow label={t('editor.date')}>
          {quickDates.map(([label, date], index) => (
            <ChoiceChip
              key={label}
              label={label}
              isSelected={index === selectedIndex}
              onPress={() => {
                closePicker();
                onChange({ dueDate: date });
              }}
            />
          ))}
        </ChipRow>
      )}
    />
  );
};

export const StartField = ({ draft, onChange }) => {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  const startDate = getHabitStartDate(draft);
  return (
    <DateRow
      label={t('editor.starts')}
      date={startDate}
      value={formatRelativeDate(startDate, formatOptions)}
      onPick={date => date !== startDate && onChange({ dueDate: date })}
    />
  );
};

export const EndField = ({ draft, onChange }) => {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  const { endDate } = draft;
  const startDate = getHabitStartDate(draft);
  return (
    <View>
      <DateRow
        icon={faFlagCheckered}
        label={t('editor.ends')}
        date={endDate ?? getLaterDate(startDate, formatOptions.today)}
        minimumDate={startDate}
        value={
          endDate
            ? formatRelativeDate(endDate, formatOptions)
            : t('repeat.none')
        }
        clearLabel={t('editor.clearEnd')}
        onPick={date => onChange({ endDate: date })}
        onClear={endDate ? () => onChange({ endDate: null }) : null}
      />
      <FieldError
        className="px-4 pb-3"
        message={
          findTaskError(draft) === 'endBeforeStart' &&
          t('errors.endBeforeStart')
        }
      />
    </View>
  );
};
