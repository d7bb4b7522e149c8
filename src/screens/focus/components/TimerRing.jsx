import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ProgressRing } from '../../../components/ProgressRing';
import { TYPE_SCALE } from '../../../constants/tokens';
import { formatCountdown } from '../../../utils/formatting';

const FULL_SIZE = 264;
const MIN_SIZE = 150;
// The header, the controls and the tab bar, which must fit beside the ring.
const RESERVED_HEIGHT = 430;

export function useRingSize() {
  const { height } = useWindowDimensions();
  return Math.min(FULL_SIZE, Math.max(MIN_SIZE, height - RESERVED_HEIGHT));
}

export const TimerRing = ({
  seconds,
  totalSeconds,
  caption,
  tone = 'focus',
}) => {
  const { t } = useTranslation();
  const size = useRingSize();
  const scale = size / FULL_SIZE;
  const [fontSize, lineHeight] = TYPE_SCALE.timer.map(value => value * scale);
  const time = formatCountdown(seconds);
  return (
    <View className="items-center">
      <ProgressRing
        role="timer"
        label={t('focus.remaining', { time, caption })}
        progress={seconds / totalSeconds}
        size={size}
        strokeWidth={16 * scale}
        tone={tone}
        trackTone={`${tone}-surface`}
      >
        <AppText variant="timer" style={{ fontSize, lineHeight }}>
          {time}
        </AppText>
        <AppText
          variant="caption"
          tone="foreground-muted"
          maxFontSizeMultiplier={1.3}
        >
          {caption}
        </AppText>
      </ProgressRing>
    </View>
  );
};
