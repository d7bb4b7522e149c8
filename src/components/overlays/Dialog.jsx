import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { DURATIONS_MS, SIZES } from '../../constants/tokens';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';
import { OverlayFrame } from './OverlayFrame';
import { useOverlayProgress } from './useOverlayProgress';

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: 360,
    flexShrink: 1,
    marginBottom: SIZES.gutter,
  },
});

/** A centred card. `children` holds its fields and buttons. */
export const Dialog = ({
  icon,
  tone = 'primary',
  title,
  message,
  onDismiss,
  children,
}) => {
  const progress = useOverlayProgress(DURATIONS_MS.fade);
  const popStyle = useAnimatedStyle(() => ({
    opacity: progress.value,
    transform: [{ scale: 0.94 + 0.06 * progress.value }],
  }));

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
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="p-5"
          >
            <View className="items-center gap-2 pb-5 pt-1">
              {icon && <IconTile icon={icon} tone={tone} size={48} />}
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
            <View className="gap-2">{children}</View>
          </ScrollView>
        </View>
      </Animated.View>
    </OverlayFrame>
  );
};
