import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DURATIONS_MS, SIZES } from '../../constants/tokens';
import { useReportUnsavedChanges } from '../../context/OverlayContext';
import { AppText, BarFontScale } from '../AppText';
import { useConfirmDiscard } from './useConfirm';
import { IconButton } from '../IconButton';
import { OverlayFrame } from './OverlayFrame';
import { SheetBody } from './SheetBody';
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
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      if (
        isCompleted &&
        (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY)
      ) {
        scheduleOnRN(onDismiss);
      }
      dragOffset.value = withTiming(0, { duration: DURATIONS_MS.sheet });
    });
  return { gesture, dragOffset };
}

/**
 * A bottom sheet. `action` sits opposite the close button, and `header` stays
 * above the scrolling content. `footer` stays below it, or scrolls with it when
 * space is short. With `hasOwnScroll`, `children` is a list that
 * takes useSheetScrollProps. With `isDirty`, the sheet asks before it is dismissed.
 */
export const Sheet = ({
  title,
  action,
  header,
  footer,
  onDismiss,
  isDirty = false,
  isFullHeight = false,
  hasOwnScroll = false,
  handlesBack,
  children,
}) => {
  const { t } = useTranslation();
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
              <BarFontScale>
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
              </BarFontScale>
            </View>
          </GestureDetector>
          {header && <View className="px-gutter pt-3">{header}</View>}
          <SheetBody footer={footer} hasOwnScroll={hasOwnScroll}>
            {children}
          </SheetBody>
        </View>
      </Animated.View>
    </OverlayFrame>
  );
};
