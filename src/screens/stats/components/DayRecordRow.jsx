import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ColorDot } from '../../../components/ColorDot';
import { Icon } from '../../../components/Icon';
import { CardSlice } from '../../../components/tasks/CardSlice';
import { useFormatOptions } from '../../../context/useFormatOptions';
import { findById } from '../../../utils/collections';
import { getTimestampDate, getTimestampTime } from '../../../utils/dates';
import { formatDate, formatTime } from '../../../utils/formatting';
import { describeCategory, joinPhrases } from '../headings';
import {
  useTitleLineCount,
  useHasLargeText,
} from '../../../components/layout/useHasLargeText';

// No circles: these rows cannot be ticked. Each key is a list of listDayRecords.
const PRESENTATION_BY_LIST = {
  done: {
    icon: faCheck,
    tone: 'primary',
    formatTimestamp: (timestamp, formatOptions) =>
      formatTime(getTimestampTime(timestamp), formatOptions),
  },
  notDone: { icon: faMinus, tone: 'outline' },
  doneOnOtherDay: {
    icon: faCheck,
    tone: 'outline',
    formatTimestamp: (timestamp, formatOptions) =>
      formatDate(getTimestampDate(timestamp), 'short', formatOptions),
  },
};

/** @param {DayListItem} entry of the list `listName` of listDayRecords */
export const DayRecordRow = memo(
  ({ entry, listName, categories, isFirst, isLast }) => {
    const { t } = useTranslation();
    const formatOptions = useFormatOptions();
    const hasLargeText = useHasLargeText();
    const lineCount = useTitleLineCount();
    const { task, type, timestamp } = entry;
    const { icon, tone, formatTimestamp } = PRESENTATION_BY_LIST[listName];
    const category = describeCategory(
      findById(categories, task?.categoryId),
      t,
    );
    const timestampText = formatTimestamp && (
      <AppText variant="caption" tone="foreground-muted">
        {timestamp
          ? formatTimestamp(timestamp, formatOptions)
          : t('stats.day.addedLater')}
      </AppText>
    );
    return (
      <CardSlice isFirst={isFirst} isLast={isLast}>
        <View
          accessible
          testID={`day-record-${listName}`}
          className="min-h-row flex-row items-center gap-3 px-4 py-2.5"
        >
          <View className="w-icon items-center">
            <Icon icon={icon} size={16} tone={tone} />
          </View>
          <View className="flex-1">
            <AppText variant="row" numberOfLines={lineCount}>
              {task?.title ?? t('stats.day.deletedHabit')}
            </AppText>
            <View className="flex-row items-center gap-1.5">
              <ColorDot color={category.color} />
              <AppText
                variant="caption"
                tone="foreground-muted"
                className="shrink"
              >
                {joinPhrases(
                  category.name,
                  type === 'habit' && t('stats.day.habit'),
                )}
              </AppText>
            </View>
            {hasLargeText && timestampText}
          </View>
          {!hasLargeText && timestampText}
        </View>
      </CardSlice>
    );
  },
);
