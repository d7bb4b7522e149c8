import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ColorDot } from '../../../components/ColorDot';
import { Icon } from '../../../components/Icon';
import { CardSlice } from '../../../components/tasks/CardSlice';
import { useFormatOptions } from '../../../context/useFormatOptions';
import { getTimestampTime } from '../../../utils/dates';
import { formatDuration, formatTime } from '../../../utils/formatting';
import { describeCategory, joinPhrases } from '../headings';

function describeCompletion({ type, task }, time, t) {
  const isHabitCheck = type === 'habit';
  return {
    icon: isHabitCheck ? faRepeat : faCircleCheck,
    tone: 'primary',
    title: task?.title ?? t('stats.day.deletedHabit'),
    note: isHabitCheck && t('stats.day.habit'),
    value: time,
  };
}

function describeSession({ task, state, activeSeconds }, time, t) {
  return {
    icon: faStopwatch,
    tone: 'focus',
    title: task?.title ?? t('stats.day.session'),
    note: t(state === 'stopped' ? 'stats.day.stoppedAt' : 'stats.day.endedAt', {
      time,
    }),
    value: formatDuration(activeSeconds),
  };
}

/** @param {DayEntry} entry a completion or a session of listDayRecords */
export const DayRecordRow = memo(({ entry, isSession, isFirst, isLast }) => {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  const time = formatTime(getTimestampTime(entry.timestamp), formatOptions);
  const describeEntry = isSession ? describeSession : describeCompletion;
  const { icon, tone, title, note, value } = describeEntry(entry, time, t);
  const category = describeCategory(entry.category, t);
  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      <View
        accessible
        testID="day-record"
        className="min-h-row flex-row items-center gap-3 px-4 py-2.5"
      >
        <View className="w-[26px] items-center">
          <Icon icon={icon} size={18} tone={tone} />
        </View>
        <View className="flex-1">
          <AppText variant="row" numberOfLines={2}>
            {title}
          </AppText>
          <View className="flex-row items-center gap-1.5">
            <ColorDot color={category.color} />
            <AppText
              variant="caption"
              tone="foreground-muted"
              className="shrink"
            >
              {joinPhrases(category.name, note)}
            </AppText>
          </View>
        </View>
        <AppText
          variant="caption"
          tone="foreground-muted"
          className="max-w-[30%] text-right"
        >
          {value}
        </AppText>
      </View>
    </CardSlice>
  );
});
