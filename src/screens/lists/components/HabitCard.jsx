import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { HabitDay } from '../../../components/HabitDay';
import { Icon } from '../../../components/Icon';
import { StreakPill } from '../../../components/StreakPill';
import { describeHabitState } from '../../../components/tasks/describeTask';
import { hasSameRowProps } from '../../../components/tasks/hasSameRowProps';
import { Touchable } from '../../../components/Touchable';
import { useFormatOptions } from '../../../context/useFormatOptions';
import { addDays, getWeekday } from '../../../utils/dates';
import {
  formatRelativeDate,
  formatRepeat,
  formatTime,
  formatWeekday,
} from '../../../utils/formatting';
import { formatDayOfMonth } from '../../../utils/statisticsFormatting';
import {
  useTitleLineCount,
  useHasLargeText,
} from '../../../components/layout/useHasLargeText';

const MAX_DAY_SIZE = 38;
// Keeps a gap between seven days on a narrow screen.
const DAY_SIZE_PER_WINDOW_WIDTH = 0.1;

/** A tap toggles done, and a long press toggles skipped. */
const DayButton = ({ habit, date, status, onSetDay }) => {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  const size = Math.min(
    MAX_DAY_SIZE,
    useWindowDimensions().width * DAY_SIZE_PER_WINDOW_WIDTH,
  );
  const toggleStatus = toggledStatus =>
    onSetDay(habit, date, status === toggledStatus ? 'none' : toggledStatus);
  const skipLabel = t(
    `task.actions.${status === 'skipped' ? 'unskip' : 'skip'}`,
  );
  return (
    <Touchable
      role="checkbox"
      aria-checked={status === 'done'}
      aria-label={[
        habit.title,
        formatRelativeDate(date, formatOptions),
        t(`habitList.statuses.${status}`),
      ].join(', ')}
      accessibilityActions={[{ name: 'skip', label: skipLabel }]}
      className="flex-1 items-center gap-1 pb-3.5"
      onAccessibilityAction={() => toggleStatus('skipped')}
      onLongPress={() => toggleStatus('skipped')}
      onPress={() => toggleStatus('done')}
    >
      <AppText
        variant="tag"
        tone="foreground-muted"
        maxFontSizeMultiplier={1.1}
        numberOfLines={1}
      >
        {date === formatOptions.today
          ? t('dates.today')
          : formatWeekday(getWeekday(date), 'narrow')}
      </AppText>
      <HabitDay status={status} label={formatDayOfMonth(date)} size={size} />
    </Touchable>
  );
};

/** `dayStatuses` holds consecutive days from `firstDate`. */
export const HabitCard = memo(props => {
  const { habit, streak, firstDate, dayStatuses, onOpen, onSetDay } = props;
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  const hasLargeText = useHasLargeText();
  const streakPill = streak > 0 && <StreakPill streak={streak} />;
  const lineCount = useTitleLineCount();
  const caption = [
    formatRepeat(habit, formatOptions),
    habit.dueTime && formatTime(habit.dueTime, formatOptions),
    describeHabitState(habit, { formatOptions, t })?.text,
  ].filter(Boolean);
  const label = [
    habit.title,
    ...caption,
    streak > 0 && t('task.streak', { count: streak }),
  ].filter(Boolean);

  return (
    <Card className="mt-3">
      <Touchable
        aria-label={label.join(', ')}
        className="flex-row items-center gap-2.5 px-4 pb-2.5 pt-3.5"
        onPress={() => onOpen(habit)}
      >
        <View className="flex-1">
          <AppText variant="button" numberOfLines={lineCount}>
            {habit.title}
          </AppText>
          <AppText variant="caption" tone="foreground-muted">
            {caption.join(' · ')}
          </AppText>
          {hasLargeText && <View className="flex-row">{streakPill}</View>}
        </View>
        {!hasLargeText && streakPill}
        <Icon icon={faChevronRight} size={12} tone="outline" />
      </Touchable>
      <View className="flex-row px-2">
        {dayStatuses.map((status, index) => (
          <DayButton
            key={index}
            habit={habit}
            date={addDays(firstDate, index)}
            status={status}
            onSetDay={onSetDay}
          />
        ))}
      </View>
    </Card>
  );
}, hasSameRowProps);
