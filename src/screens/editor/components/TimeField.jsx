import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerRow } from '../../../components/PickerRow';
import { useServices } from '../../../context/ServicesContext';
import { useFormatOptions } from '../../../context/useFormatOptions';
import { isHabit } from '../../../domain/habits/schedule';
import { inferDueDate } from '../../../domain/tasks/task';
import {
  getLocalTime,
  padTwoDigits,
  toLocalInstant,
} from '../../../utils/dates';
import { formatTime } from '../../../utils/formatting';

export const TimeField = ({ draft, onChange }) => {
  const { t } = useTranslation();
  const { clock } = useServices();
  const formatOptions = useFormatOptions();
  const { today } = formatOptions;
  const impliedDate = useRef(null);
  const hour = Number(getLocalTime(clock.getNow()).slice(0, 2));
  const nextHour = `${padTwoDigits((hour + 1) % 24)}:00`;

  const pickTime = instant => {
    const fields = { dueTime: getLocalTime(instant) };
    if (draft.dueTime === null) {
      fields.reminderOn = true;
    }
    // A date that an earlier pick implied follows the time; a chosen one stays.
    if (
      [null, impliedDate.current].includes(draft.dueDate) &&
      !isHabit(draft)
    ) {
      fields.dueDate = inferDueDate(fields.dueTime, clock.getNow());
      impliedDate.current = fields.dueDate;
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
