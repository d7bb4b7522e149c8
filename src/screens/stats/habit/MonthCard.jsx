import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { HabitDay } from '../../../components/HabitDay';
import { Touchable } from '../../../components/Touchable';
import { useFormatOptions } from '../../../context/useFormatOptions';
import {
  buildHabitMonth,
  findInitialCalendarDate,
} from '../../../domain/habits/calendar';
import { addMonths, listWeekdays } from '../../../utils/dates';
import { formatDate, formatWeekday } from '../../../utils/formatting';
import {
  formatDayOfMonth,
  formatMonth,
} from '../../../utils/statisticsFormatting';
import { useChartWidth } from '../charts/useChartWidth';
import { Pager } from '../components/Pager';
import { DayControl } from './DayControl';

const MAX_DAY_SIZE = 36;
// Leaves room for the selection ring between two days.
const DAY_GAP = 6;

function getMonthNumber(date) {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
}

const DayCell = ({ day: { date, status }, size, isSelected, onSelect }) => {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  const dateText = formatDate(date, 'long', formatOptions);
  const label = formatDayOfMonth(date);
  const className = 'min-h-touch flex-1 items-center justify-center';
  if (date > formatOptions.today) {
    return (
      <View accessible role="img" aria-label={dateText} className={className}>
        <HabitDay label={label} size={size} />
      </View>
    );
  }
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${dateText}, ${t(`habitHistory.statuses.${status}`)}`}
      className={className}
      onPress={() => onSelect(date)}
    >
      <HabitDay
        status={status}
        label={label}
        size={size}
        isSelected={isSelected}
      />
    </Touchable>
  );
};

/** Shows the month of the selected day, so paging moves the selection. */
export const MonthCard = ({ habit, checkedDates }) => {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  const { today, weekStart } = formatOptions;
  const { width, onLayout } = useChartWidth();
  const [chosenDate, setChosenDate] = useState(() =>
    findInitialCalendarDate(habit, checkedDates, today),
  );
  const selectedDate = chosenDate < today ? chosenDate : today;
  const pageIndex = getMonthNumber(today) - getMonthNumber(selectedDate);
  const month = buildHabitMonth(
    habit,
    checkedDates,
    selectedDate,
    formatOptions,
  );
  const title = formatMonth(selectedDate, 'long');
  const daySize = Math.min(MAX_DAY_SIZE, Math.floor(width / 7) - DAY_GAP);

  return (
    <Card testID="month-card" className="p-4">
      <Pager
        title={title}
        previousLabel={t('habitHistory.previousMonth')}
        nextLabel={t('habitHistory.nextMonth')}
        pageIndex={pageIndex}
        hasEarlierPage={month.hasEarlierMonth}
        className="-mt-2"
        onChange={index =>
          setChosenDate(addMonths(selectedDate, pageIndex - index))
        }
      />
      <View aria-hidden className="flex-row pb-1">
        {listWeekdays(weekStart).map(weekday => (
          <AppText
            key={weekday}
            variant="tag"
            tone="foreground-muted"
            className="flex-1 text-center"
            maxFontSizeMultiplier={1.4}
          >
            {formatWeekday(weekday, 'narrow')}
          </AppText>
        ))}
      </View>
      <View
        role="radiogroup"
        aria-label={title}
        className="pb-2"
        onLayout={onLayout}
      >
        {month.weeks.map((week, weekIndex) => (
          <View key={weekIndex} className="flex-row">
            {week.map((day, dayIndex) =>
              day ? (
                <DayCell
                  key={dayIndex}
                  day={day}
                  size={daySize}
                  isSelected={day.date === selectedDate}
                  onSelect={setChosenDate}
                />
              ) : (
                <View key={dayIndex} className="flex-1" />
              ),
            )}
          </View>
        ))}
      </View>
      <Divider />
      <DayControl
        habit={habit}
        checkedDates={checkedDates}
        date={selectedDate}
      />
    </Card>
  );
};
