import { faCalendarCheck } from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import { faChartSimple } from '@fortawesome/free-solid-svg-icons/faChartSimple';
import { faLayerGroup } from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { AppText } from '../../components/AppText';
import { useTabCountdown } from '../../components/focus/useTabCountdown';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';

const ICON_BY_ROUTE = {
  Today: faCalendarCheck,
  Lists: faLayerGroup,
  Focus: faStopwatch,
  Stats: faChartSimple,
};

export const TabButton = ({ routeName, isSelected, className, onPress }) => {
  const { t } = useTranslation();
  const countdown = useTabCountdown(routeName === 'Focus' && !isSelected);
  const tabTone = isSelected ? 'primary' : 'foreground-muted';
  const tone = countdown ? 'focus' : tabTone;
  return (
    <Touchable
      // iOS has no tab trait, so VoiceOver would not announce a control.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={countdown?.spokenLabel}
      aria-selected={isSelected}
      testID={`tab-${routeName}`}
      className={`flex-1 items-center justify-center gap-1 ${className}`}
      onPress={onPress}
    >
      <Icon
        icon={countdown?.icon ?? ICON_BY_ROUTE[routeName]}
        size={20}
        tone={tone}
      />
      <AppText variant="tag" tone={tone} maxFontSizeMultiplier={1.3}>
        {countdown?.time ?? t(`tabs.${routeName}`)}
      </AppText>
    </Touchable>
  );
};
