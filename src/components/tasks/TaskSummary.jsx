import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PRIORITY_TONES } from '../../constants/tokens';
import { useFormatOptions } from '../../context/useFormatOptions';
import { isHabit } from '../../domain/habits/schedule';
import { splitByMatches } from '../../domain/tasks/searchTasks';
import { AppText } from '../AppText';
import { ColorDot } from '../ColorDot';
import { HabitDay } from '../HabitDay';
import { Icon } from '../Icon';
import { StreakPill } from '../StreakPill';
import { Touchable } from '../Touchable';
import { describeTask } from './describeTask';
import { useTitleLineCount, useHasLargeText } from '../layout/useHasLargeText';

const DOT_SIZE = 10;

function highlightMatches(text, query, matchVariant) {
  if (!query) {
    return text;
  }
  return splitByMatches(text, query).map((segment, index) =>
    segment.isMatch ? (
      <AppText key={index} variant={matchVariant} tone="primary">
        {segment.text}
      </AppText>
    ) : (
      segment.text
    ),
  );
}

const WeekDots = ({ dayStatuses }) => (
  <View className="flex-row items-center gap-1 py-1">
    {dayStatuses.map((status, index) => (
      <HabitDay key={index} status={status} size={DOT_SIZE} />
    ))}
  </View>
);

const Detail = ({ icon, color, text, query, tone = 'foreground-muted' }) => (
  <View className="max-w-full flex-row items-center gap-1">
    {icon ? (
      <Icon icon={icon} size={11} tone={tone} />
    ) : (
      <ColorDot color={color} />
    )}
    <AppText variant="caption" tone={tone} className="shrink" numberOfLines={1}>
      {highlightMatches(text, query, 'label')}
    </AppText>
  </View>
);

/** The tappable part of a row: title, details, priority and streak. */
export const TaskSummary = ({ row, ...touchableProps }) => {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  const hasLargeText = useHasLargeText();
  const lineCount = useTitleLineCount();
  const { task, status, streak, dayStatuses, isReminded, query } = row;
  const details = describeTask(task, { ...row, formatOptions, t });
  const { title, priority } = task;
  const streakPill = streak > 0 && <StreakPill streak={streak} />;
  const isMuted = status === 'done' || status === 'skipped';
  const label = [
    title,
    ...details.map(detail => detail.text),
    streak > 0 && t('task.streak', { count: streak }),
    dayStatuses &&
      t('task.week', {
        count: dayStatuses.filter(day => day === 'done').length,
      }),
    priority > 0 && t('priority.label', { level: t(`priority.${priority}`) }),
    isReminded && t('task.reminderOn'),
  ].filter(Boolean);

  return (
    <Touchable
      aria-label={label.join(', ')}
      className="min-h-row flex-1 flex-row items-center gap-2.5 py-2.5 pr-4"
      {...touchableProps}
    >
      <View className="flex-1">
        <AppText
          variant="row"
          tone={isMuted ? 'foreground-muted' : 'foreground'}
          className={isMuted && !isHabit(task) ? 'line-through' : ''}
          numberOfLines={lineCount}
        >
          {highlightMatches(title, query, 'button')}
        </AppText>
        <View className="flex-row flex-wrap items-center gap-x-2.5">
          {hasLargeText && streakPill}
          {dayStatuses && <WeekDots dayStatuses={dayStatuses} />}
          {details.map((detail, index) => (
            <Detail key={index} {...detail} />
          ))}
        </View>
      </View>
      {priority > 0 && (
        <Icon icon={faFlag} size={13} tone={PRIORITY_TONES[priority]} />
      )}
      {!hasLargeText && streakPill}
    </Touchable>
  );
};
