import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { computeDayFocus } from '../../../domain/statistics/computeDayFocus';
import { formatDuration } from '../../../utils/formatting';

export const FocusTotalCard = memo(({ focusSessions, today }) => {
  const { t } = useTranslation();
  const { focusSeconds, sessionCount } = computeDayFocus(focusSessions, today);
  return (
    <Card
      accessible
      testID="focus-total"
      className="mt-3 flex-row flex-wrap items-center gap-3 p-4"
    >
      <IconTile icon={faStopwatch} tone="focus" size={40} />
      <View className="grow">
        <AppText variant="caption" tone="foreground-muted">
          {t('focus.focusedToday')}
        </AppText>
        <AppText variant="heading">{formatDuration(focusSeconds)}</AppText>
      </View>
      <AppText variant="caption" tone="foreground-muted">
        {t('focus.sessionCount', { count: sessionCount })}
      </AppText>
    </Card>
  );
});
