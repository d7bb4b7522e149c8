import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faForward } from '@fortawesome/free-solid-svg-icons/faForward';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SegmentedControl } from '../../../components/forms/SegmentedControl';
import { useTaskCommands } from '../../../components/tasks/useTaskCommands';
import { useFormatOptions } from '../../../context/useFormatOptions';
import { getUnmarkedStatus } from '../../../domain/habits/calendar';
import { canSetHabitDay, getHabitStatusOn } from '../../../domain/habits/days';
import { isPausedHabit } from '../../../domain/habits/schedule';
import { formatRelativeDate } from '../../../utils/formatting';

const ICON_BY_STATUS = { done: faCheck, skipped: faForward, missed: faXmark };

/** Sets `date` to done, skipped or neither, or says why it cannot be set. */
export const DayControl = ({ habit, checkedDates, date }) => {
  const { t } = useTranslation();
  const { setHabitDay } = useTaskCommands();
  const formatOptions = useFormatOptions();
  const { today } = formatOptions;
  const label = formatRelativeDate(date, formatOptions);
  const status = getHabitStatusOn(habit, checkedDates, date, today);
  // The third choice is named after the status that it gives this day.
  const unmarkedStatus = getUnmarkedStatus(habit, date, today);
  const options = ['done', 'skipped', unmarkedStatus].map(value => ({
    value,
    label: t(`habitHistory.statuses.${value}`),
    icon: ICON_BY_STATUS[value],
  }));

  const changeStatus = value => {
    if (value !== status) {
      setHabitDay(habit, date, value === unmarkedStatus ? 'none' : value);
    }
  };

  return (
    <View className="gap-2 pt-3">
      <AppText variant="label" tone="foreground-muted">
        {label}
      </AppText>
      {canSetHabitDay(habit, date, today) ? (
        <SegmentedControl
          variant="neutral"
          label={label}
          options={options}
          value={status}
          onChange={changeStatus}
        />
      ) : (
        <View className="min-h-touch justify-center">
          <AppText tone="foreground-muted">
            {t(
              isPausedHabit(habit)
                ? 'habitHistory.dayPaused'
                : 'habitHistory.dayAfterEnd',
            )}
          </AppText>
        </View>
      )}
    </View>
  );
};
