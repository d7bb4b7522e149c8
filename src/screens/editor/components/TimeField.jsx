import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useTranslation } from 'react-i18next';
import { PickerRow } from '../../../components/forms/PickerRow';
import { useServices } from '../../../context/ServicesContext';
import { useFormatOptions } from '../../../context/useFormatOptions';
import {
  getLocalTime,
  HOURS_PER_DAY,
  padTwoDigits,
  toLocalInstant,
} from '../../../utils/dates';
import { formatTime } from '../../../utils/formatting';

export const TimeField = ({ draft, onChange }) => {
  const { t } = useTranslation();
  const { clock } = useServices();
  const formatOptions = useFormatOptions();
  const { today } = formatOptions;
  const hour = Number(getLocalTime(clock.getNow()).slice(0, 2));
  const nextHour = `${padTwoDigits((hour + 1) % HOURS_PER_DAY)}:00`;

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
      onPick={instant => onChange({ dueTime: getLocalTime(instant) })}
      onClear={draft.dueTime ? () => onChange({ dueTime: null }) : null}
    />
  );
};
