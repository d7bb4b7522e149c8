import { faBullseye } from '@fortawesome/free-solid-svg-icons/faBullseye';
import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faFlagCheckered } from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { faSeedling } from '@fortawesome/free-solid-svg-icons/faSeedling';
import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { faSun } from '@fortawesome/free-solid-svg-icons/faSun';
import { memo } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import {
  formatCount,
  formatDuration,
  formatWeekday,
} from '../../../utils/formatting';
import { formatAverage } from '../../../utils/statisticsFormatting';
import { TitledCard } from '../components/TitledCard';

const MARKUP = { b: <AppText variant="section" /> };

function formatShare(part, total) {
  return { part: formatCount(part), total: formatCount(total) };
}

const PRESENTATION_BY_TYPE = {
  bestWeekday: {
    icon: faCalendarDay,
    tone: 'primary',
    formatValues: ({ weekday, completionsPerDay }) => ({
      weekday: formatWeekday(weekday, 'long'),
      average: formatAverage(completionsPerDay),
    }),
  },
  beforeNoon: { icon: faSun, tone: 'streak' },
  afterNoon: { icon: faMoon, tone: 'streak' },
  focusIncrease: {
    icon: faStopwatch,
    tone: 'focus',
    formatValues: ({ extraSecondsPerDay }) => ({
      duration: formatDuration(extraSecondsPerDay),
    }),
  },
  onTime: {
    icon: faBullseye,
    tone: 'primary',
    formatValues: ({ onTimeCount, datedCount }) =>
      formatShare(onTimeCount, datedCount),
  },
  completedSessions: {
    icon: faFlagCheckered,
    tone: 'focus',
    formatValues: ({ completedSessionCount, sessionCount }) =>
      formatShare(completedSessionCount, sessionCount),
  },
};

const InsightRow = ({ icon, tone, textTone, children }) => (
  <View className="flex-row items-center gap-3">
    <IconTile icon={icon} tone={tone} />
    <AppText tone={textTone} className="flex-1">
      {children}
    </AppText>
  </View>
);

export const InsightsCard = memo(({ statistics: { insights }, range }) => {
  const { t } = useTranslation();
  return (
    <TitledCard testID="insights-card" title={t('stats.insights.title')}>
      <View className="gap-3">
        {insights.map(({ type, values }) => {
          const { icon, tone, formatValues } = PRESENTATION_BY_TYPE[type];
          return (
            <InsightRow key={type} icon={icon} tone={tone}>
              <Trans
                i18nKey={`stats.insights.${type}`}
                components={MARKUP}
                values={{
                  ...(formatValues?.(values) ?? values),
                  range: t(`stats.ranges.${range}`),
                }}
              />
            </InsightRow>
          );
        })}
        {insights.length === 0 && (
          <InsightRow icon={faSeedling} textTone="foreground-muted">
            {t('stats.insights.none')}
          </InsightRow>
        )}
      </View>
    </TitledCard>
  );
});
