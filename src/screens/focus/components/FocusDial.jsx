import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { useTimerSeconds } from '../../../components/focus/useTimerSeconds';
import { useAnnouncement } from '../../../components/forms/useAnnouncement';
import { BREAK_MINUTES } from '../../../constants/limits';
import { TYPE_SCALE } from '../../../constants/tokens';
import { useTheme } from '../../../context/ThemeContext';
import { formatCountdown } from '../../../utils/formatting';
import { Dial, DIAL_SIZE } from './Dial';

const MIN_LABEL_SCALE = 0.78;

const FOCUS_TONES = { tone: 'focus', trackTone: 'focus-surface' };
const PRIMARY_TONES = { tone: 'primary', trackTone: 'primary-surface' };
const TONES_BY_MODE = {
  idle: FOCUS_TONES,
  running: FOCUS_TONES,
  paused: { tone: 'outline', trackTone: 'border' },
  completed: PRIMARY_TONES,
  break: PRIMARY_TONES,
};

/** Text that scales with the dial, which has no room for the system's text size. */
const DialText = ({ variant, scale, ...textProps }) => {
  const [fontSize, lineHeight] = TYPE_SCALE[variant].map(size => size * scale);
  return (
    <AppText
      variant={variant}
      maxFontSizeMultiplier={1}
      style={{ fontSize, lineHeight }}
      {...textProps}
    />
  );
};

const CompletedSummary = ({ text, scale }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAnnouncement(t('focus.captions.completed'));
  return (
    <>
      <Svg width={48 * scale} height={52 * scale} viewBox="0 0 48 52">
        <Path
          d="M5 26L19 40L43 7"
          fill="none"
          stroke={colors.primary}
          strokeWidth={5.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <DialText variant="headline" scale={Math.max(scale, MIN_LABEL_SCALE)}>
        {text}
      </DialText>
    </>
  );
};

/**
 * The one dial of every `mode`, and the only part of the screen that renders
 * each second. `minutes` is the length of the current or next session.
 */
export const FocusDial = ({ size, mode, timer, minutes, completedSession }) => {
  const { t } = useTranslation();
  const scale = size / DIAL_SIZE;
  const totalSeconds = (mode === 'break' ? BREAK_MINUTES : minutes) * 60;
  const seconds = useTimerSeconds(timer, useIsFocused()) ?? totalSeconds;
  const isCompleted = mode === 'completed';
  const caption = t(`focus.dial.${mode}`, { minutes });
  const text = isCompleted
    ? t('focus.minutes', {
        count: Math.round(completedSession.activeSeconds / 60),
      })
    : formatCountdown(seconds);

  return (
    <View
      accessible
      role="timer"
      aria-label={`${text}, ${caption}`}
      className="self-center"
    >
      <Dial
        {...TONES_BY_MODE[mode]}
        size={size}
        progress={seconds / totalSeconds}
        hasKnob={timer !== null}
      >
        {isCompleted ? (
          <CompletedSummary text={text} scale={scale} />
        ) : (
          <DialText variant="timer" scale={scale}>
            {text}
          </DialText>
        )}
        <AppText
          variant={scale < MIN_LABEL_SCALE ? 'caption' : 'body'}
          tone="foreground-muted"
          maxFontSizeMultiplier={1.2}
        >
          {caption}
        </AppText>
      </Dial>
    </View>
  );
};
