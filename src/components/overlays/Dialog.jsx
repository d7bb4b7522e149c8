import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { DURATIONS_MS, SIZES } from '../../constants/tokens';
import { AppText, BarFontScale } from '../AppText';
import { IconTile } from '../IconTile';
import { OverlayFrame } from './OverlayFrame';
import { useOverlayProgress } from './useOverlayProgress';
import { EdgeFade } from '../layout/EdgeFade';
import { useKeyboardInset } from '../layout/useKeyboardInset';
import { useVisibleHeight } from '../layout/useVisibleHeight';

const MIN_HEIGHT_FOR_ICON = 600;

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: 360,
    flexShrink: 1,
    marginBottom: SIZES.gutter,
  },
});

/**
 * A centred card. `buttons` stay in view below the scrolling text and `children`,
 * except while the keyboard needs the space.
 */
export const Dialog = ({
  icon,
  tone = 'primary',
  title,
  message,
  buttons,
  onDismiss,
  children,
}) => {
  const progress = useOverlayProgress(DURATIONS_MS.fade);
  const popStyle = useAnimatedStyle(() => ({
    opacity: progress.value,
    transform: [{ scale: 0.94 + 0.06 * progress.value }],
  }));

  const hasRoomForIcon = useVisibleHeight() >= MIN_HEIGHT_FOR_ICON;
  const hasKeyboard = useKeyboardInset() > 0;
  const buttonColumn = (
    <BarFontScale>
      <View className="gap-2 px-5 pb-5 pt-1">{buttons}</View>
    </BarFontScale>
  );

  return (
    <OverlayFrame
      progress={progress}
      onDismiss={() => onDismiss()}
      className="justify-center px-6"
    >
      <Animated.View style={[styles.panel, popStyle]}>
        <View
          role="dialog"
          aria-label={title}
          className="shrink overflow-hidden rounded-sheet bg-card"
        >
          <View className="shrink">
            <ScrollView keyboardShouldPersistTaps="handled">
              <View className="items-center gap-2 px-5 pb-4 pt-6">
                {icon && hasRoomForIcon && (
                  <IconTile icon={icon} tone={tone} size={48} />
                )}
                <AppText
                  role="heading"
                  variant="heading"
                  className="mt-1 max-w-full text-center"
                >
                  {title}
                </AppText>
                <AppText
                  tone="foreground-muted"
                  className="max-w-full text-center"
                >
                  {message}
                </AppText>
              </View>
              {children && <View className="gap-2 px-5 pb-4">{children}</View>}
              {hasKeyboard && buttonColumn}
            </ScrollView>
            <EdgeFade edge="bottom" tone="card" />
          </View>
          {!hasKeyboard && buttonColumn}
        </View>
      </Animated.View>
    </OverlayFrame>
  );
};
