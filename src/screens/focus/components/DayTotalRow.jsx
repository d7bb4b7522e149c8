import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { usePresentOverlay } from '../../../context/OverlayContext';
import { listDaySessions, sumFocusSeconds } from '../../../domain/focus/totals';
import { formatDuration } from '../../../utils/formatting';
import { DaySessionsSheet } from './DaySessionsSheet';

/** Today's total, with a bar for each session: a point a minute, while there is room. */
export const DayTotalRow = memo(({ focusSessions, today }) => {
  const { t } = useTranslation();
  const presentOverlay = usePresentOverlay();
  const sessions = listDaySessions(focusSessions, today);
  const duration = formatDuration(sumFocusSeconds(sessions));
  return (
    <Touchable
      testID="focus-total"
      aria-label={t('focus.sessions.open', { duration })}
      className="min-h-touch flex-row items-center gap-3 px-1.5"
      onPress={() => presentOverlay(DaySessionsSheet)}
    >
      <AppText tone="foreground-muted">{t('dates.today')}</AppText>
      <AppText variant="button">{duration}</AppText>
      <View className="flex-1 flex-row justify-end gap-1 overflow-hidden">
        {sessions.map(({ id, activeSeconds }) => (
          <View
            key={id}
            className="h-2 min-w-1 shrink rounded-full bg-focus"
            style={{ width: activeSeconds / 60 }}
          />
        ))}
      </View>
      <Icon icon={faChevronRight} size={12} tone="outline" />
    </Touchable>
  );
});
