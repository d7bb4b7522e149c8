import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../context/ServicesContext';
import { useFormatOptions } from '../../../context/useFormatOptions';
import { isHabit } from '../../../domain/habits/schedule';
import {
  addDays,
  getLocalTime,
  padTwoDigits,
  toLocalInstant,
} from '../../../utils/dates';
import { formatTime } from '../../../utils/formatting';
import { PickerRow } from './PickerRow';

export const TimeField = ({ draft, onChange }) => {
  const { t } = useTranslation();
  const { clock } = useServices();
  const formatOptions = useFormatOptions();
  const { today } = formatOptions;
  const nextHour = `${padTwoDigits((clock.getNow().getHours() + 1) % 24)}:00`;

  const pickTime = instant => {
    const fields = { dueTime: getLocalTime(instant) };
    if (draft.dueTime === null) {
      fields.reminderOn = true;
    }
    if (draft.dueDate === null && !isHabit(draft)) {
      const hasPassed = fields.dueTime < getLocalTime(clock.getNow());
      fields.dueDate = hasPassed ? addDays(today, 1) : today;
    }
    onChange(fields);
  };

  return (
    <PickerRow
      mode="time"
      icon={faClock}
      label={t('editor.time')}
      value={
        draft.dueTime
          ? formatTime(draft.dueTime, formatOptions)
          : t('common.none')
      }
      instant={toLocalInstant(today, draft.dueTime ?? nextHour)}
      clearLabel={t('editor.clearTime')}
      onPick={pickTime}
      onClear={draft.dueTime ? () => onChange({ dueTime: null }) : null}
    />
  );
};
