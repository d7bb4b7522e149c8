import { faArrowTrendUp } from '@fortawesome/free-solid-svg-icons/faArrowTrendUp';
import { faBullseye } from '@fortawesome/free-solid-svg-icons/faBullseye';
import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faFlagCheckered } from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { faMugSaucer } from '@fortawesome/free-solid-svg-icons/faMugSaucer';
import { memo } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { useFormatOptions } from '../../../context/useFormatOptions';
import {
  formatCount,
  formatDuration,
  formatWeekday,
} from '../../../utils/formatting';
import {
  formatAverage,
  formatHourBounds,
} from '../../../utils/statisticsFormatting';
import { TitledCard } from '../components/ChartCard';
import { formatDayCount } from '../headings';

const MAX_NAME_LENGTH = 48;

function formatFraction(part, total) {
  return { part: formatCount(part), total: formatCount(total) };
}

function formatDays({ dayCount }, { t }) {
  return { days: formatDayCount(dayCount, t) };
}

const PRESENTATION_BY_TYPE = {
  focusHours: {
    icon: faStopwatch,
    tone: 'focus',
    formatValues: ({ startHour, hourCount }, { formatOptions }) =>
      formatHourBounds(startHour, hourCount, formatOptions),
  },
  focusIncrease: {
    icon: faArrowTrendUp,
    tone: 'focus',
    formatValues: ({ extraSecondsPerDay }, { t, range }) => ({
      duration: formatDuration(extraSecondsPerDay),
      range: t(`stats.ranges.${range}`),
    }),
  },
  completedSessions: {
    icon: faFlagCheckered,
    tone: 'focus',
    formatValues: ({ completedSessionCount, sessionCount }) =>
      formatFraction(completedSessionCount, sessionCount),
  },
  bestWeekday: {
    icon: faCalendarDay,
    tone: 'primary',
    formatValues: ({ weekday, completionsPerDay }) => ({
      weekday: formatWeekday(weekday, 'long'),
      average: formatAverage(completionsPerDay),
    }),
  },
  onTime: {
    icon: faBullseye,
    tone: 'primary',
    formatValues: ({ onTimeCount, datedCount }) =>
      formatFraction(onTimeCount, datedCount),
  },
  beforeNoon: { icon: faMugSaucer, tone: 'primary' },
  afterNoon: { icon: faMoon, tone: 'primary' },
  missedHabit: { icon: faRepeat, tone: 'streak', formatValues: formatDays },
  overdueTask: {
    icon: faHourglassHalf,
    tone: 'streak',
    formatValues: formatDays,
  },
};

// A prop, not a value or a child: Trans would read markup in the user's `title`.
const TaskName = ({ title }) => {
  const characters = Array.from(title);
  return (
    <AppText variant="section">
      {characters.length > MAX_NAME_LENGTH
        ? `${characters.slice(0, MAX_NAME_LENGTH).join('').trimEnd()}…`
        : title}
    </AppText>
  );
};

const InsightRow = ({ type, values, range }) => {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  const { icon, tone, formatValues } = PRESENTATION_BY_TYPE[type];
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <AppText>
          <Trans
            i18nKey={`stats.insights.${type}`}
            components={{
              b: <AppText variant="section" />,
              name: <TaskName title={values.title} />,
            }}
            values={
              formatValues?.(values, { t, range, formatOptions }) ?? values
            }
          />
        </AppText>
      </View>
    </View>
  );
};

export const InsightsCard = memo(({ insights, range }) => {
  const { t } = useTranslation();
  return (
    <TitledCard testID="insights-card" title={t('stats.insights.title')}>
      <View className="gap-3">
        {insights.map(insight => (
          <InsightRow key={insight.type} {...insight} range={range} />
        ))}
      </View>
    </TitledCard>
  );
});
