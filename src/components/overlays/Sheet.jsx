import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { DURATIONS_MS, SIZES } from '../../constants/tokens';
import { useReportUnsavedChanges } from '../../context/OverlayContext';
import { AppText } from '../AppText';
import { EdgeFade } from '../EdgeFade';
import { useConfirmDiscard } from '../hooks/useConfirmDiscard';
import { useKeyboardInset } from '../hooks/useKeyboardInset';
import { IconButton } from '../IconButton';
import { OverlayFrame } from './OverlayFrame';
import { ToastDock } from './ToastDock';
import { useOverlayProgress } from './useOverlayProgress';

const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 900;

const styles = StyleSheet.create({
  panel: { width: '100%', maxWidth: SIZES.content, flexShrink: 1 },
  fullHeight: { flexGrow: 1 },
});

function useDragToDismiss(onDismiss) {
  const dragOffset = useSharedValue(0);
  const gesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(8)
    .onUpdate(event => {
      dragOffset.value = Math.max(0, event.translationY);
    })
    .onEnd(event => {
      if (
        event.translationY > DISMISS_DISTANCE ||
        event.velocityY > DISMISS_VELOCITY
      ) {
        scheduleOnRN(onDismiss);
      }
      dragOffset.value = withTiming(0, { duration: DURATIONS_MS.sheet });
    });
  return { gesture, dragOffset };
}

/** Props for the scroll view of a sheet, whose content scrolls to the sheet's edge. */
export function useSheetScrollProps() {
  const insets = useSafeAreaInsets();
  const hasKeyboard = useKeyboardInset() > 0;
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      paddingHorizontal: SIZES.gutter,
      paddingTop: SIZES.fade,
      paddingBottom: SIZES.gutter + (hasKeyboard ? 0 : insets.bottom),
    },
  };
}

/**
 * A bottom sheet. `action` sits opposite the close button, and `header` stays
 * above the scrolling content. With `hasOwnScroll`, `children` is a list that
 * takes useSheetScrollProps. With `isDirty`, the sheet asks before it is dismissed.
 */
export const Sheet = ({
  title,
  action,
  header,
  onDismiss,
  isDirty = false,
  isFullHeight = false,
  hasOwnScroll = false,
  handlesBack,
  children,
}) => {
  const { t } = useTranslation();
  const scrollProps = useSheetScrollProps();
  const confirmDiscard = useConfirmDiscard();
  useReportUnsavedChanges(isDirty);
  const windowHeight = useWindowDimensions().height;
  const progress = useOverlayProgress(DURATIONS_MS.sheet);
  const dismissSheet = async () => {
    if (!isDirty || (await confirmDiscard())) {
      onDismiss();
    }
  };
  const { gesture, dragOffset } = useDragToDismiss(dismissSheet);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: (1 - progress.value) * windowHeight + dragOffset.value },
    ],
  }));

  return (
    <OverlayFrame
      progress={progress}
      onDismiss={dismissSheet}
      handlesBack={handlesBack}
      className="justify-end"
    >
      <Animated.View
        style={[styles.panel, isFullHeight && styles.fullHeight, slideStyle]}
      >
        <View
          role="dialog"
          aria-label={title}
          className="shrink grow rounded-t-sheet bg-background"
        >
          <GestureDetector gesture={gesture}>
            <View collapsable={false} className="px-gutter">
              <View className="my-2 h-1 w-10 self-center rounded-full bg-border" />
              <View className="flex-row items-center gap-2">
                <View className="min-w-16">
                  <IconButton
                    icon={faXmark}
                    label={t('common.close')}
                    onPress={dismissSheet}
                  />
                </View>
                <AppText
                  role="heading"
                  variant="heading"
                  className="flex-1 text-center"
                >
                  {title}
                </AppText>
                <View className="min-w-16 items-end">{action}</View>
              </View>
            </View>
          </GestureDetector>
          {header && <View className="px-gutter pt-3">{header}</View>}
          <View className="shrink grow">
            {hasOwnScroll ? (
              children
            ) : (
              <ScrollView {...scrollProps}>{children}</ScrollView>
            )}
            <EdgeFade edge="top" />
          </View>
          <ToastDock />
        </View>
      </Animated.View>
    </OverlayFrame>
  );
};
