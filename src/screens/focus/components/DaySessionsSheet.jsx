import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SessionRows } from '../../../components/focus/SessionRows';
import { Sheet } from '../../../components/overlays/Sheet';
import { useAppState } from '../../../context/StoreContext';
import { useFormatOptions } from '../../../context/useFormatOptions';
import { listDaySessions, sumFocusSeconds } from '../../../domain/focus/totals';
import { formatDuration } from '../../../utils/formatting';
import { formatHour } from '../../../utils/statisticsFormatting';
import { layoutTimeline } from '../layoutTimeline';

// Hidden from screen readers, because the rows below give the same times.
const Timeline = ({ sessions }) => {
  const formatOptions = useFormatOptions();
  const { hours, blocks } = layoutTimeline(sessions);
  return (
    <View aria-hidden className="mt-2 gap-1.5">
      <View className="h-5 overflow-hidden rounded-md bg-card-muted">
        {blocks.map(({ id, left, width }) => (
          <View
            key={id}
            className="absolute h-full min-w-1 rounded-md bg-focus"
            style={{ left: `${left * 100}%`, width: `${width * 100}%` }}
          />
        ))}
      </View>
      <View className="flex-row">
        {hours.map(hour => (
          <AppText
            key={hour}
            variant="axis"
            tone="foreground-muted"
            className="flex-1"
            maxFontSizeMultiplier={1.5}
          >
            {formatHour(hour, formatOptions)}
          </AppText>
        ))}
      </View>
    </View>
  );
};

export const DaySessionsSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const today = useAppState(state => state.today);
  const focusSessions = useAppState(state => state.focusSessions);
  const sessions = listDaySessions(focusSessions, today);
  return (
    <Sheet title={t('focus.sessions.title')} onDismiss={onClose}>
      <Card className="mb-3 p-4">
        <View accessible className="flex-row flex-wrap items-baseline gap-x-2">
          <AppText variant="headline">
            {formatDuration(sumFocusSeconds(sessions))}
          </AppText>
          <AppText variant="caption" tone="foreground-muted">
            {t('focus.sessions.count', { count: sessions.length })}
          </AppText>
        </View>
        {sessions.length > 0 && <Timeline sessions={sessions} />}
      </Card>
      <SessionRows date={today} />
    </Sheet>
  );
};
