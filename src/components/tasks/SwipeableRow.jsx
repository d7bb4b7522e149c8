import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DURATIONS_MS } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const ACTIVATION_DISTANCE = 14;
const COMMIT_DISTANCE = 88;
// The share of a swipe that a row follows in a direction without an action.
const RESISTANCE = 0.1;
// Leaves both screen edges to the system's back gesture.
const EDGE_SLOP = { left: -16, right: -16 };
const RETURN_TIMING = { duration: DURATIONS_MS.fade };

/** Fills the row, and is visible while `offset` has the sign of `direction`. */
const ActionBackground = ({
  action: { icon, label, tone },
  offset,
  direction,
}) => {
  const { colors } = useTheme();
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: Math.sign(offset.value) === direction ? 1 : 0,
  }));
  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, visibilityStyle]}
    >
      <View
        className={`flex-1 flex-row items-center gap-2 px-4 ${direction > 0 ? 'justify-start' : 'justify-end'}`}
        style={{ backgroundColor: colors[`${tone}-surface`] }}
      >
        <Icon icon={icon} size={14} tone={tone} />
        <AppText variant="label" tone={tone}>
          {label}
        </AppText>
      </View>
    </Animated.View>
  );
};

/**
 * An action is `{ icon, label, tone, onCommit }`. `renderContent(isSwiping)`
 * renders the row, which ignores presses during a swipe.
 *
 * Gesture Handler's ReanimatedSwipeable does not fit: it treats a cancelled
 * gesture as a release and adds the velocity to the distance, so an interrupted
 * swipe or a short flick would delete a task.
 */
export const SwipeableRow = ({
  testID,
  rightSwipeAction,
  leftSwipeAction,
  renderContent,
}) => {
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.value }],
  }));
  const commitRightSwipe = rightSwipeAction?.onCommit;
  const commitLeftSwipe = leftSwipeAction.onCommit;

  const gesture = Gesture.Pan()
    .withTestId(testID)
    .hitSlop(EDGE_SLOP)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) => {
      const isResisted = translationX > 0 && !commitRightSwipe;
      offset.value = translationX * (isResisted ? RESISTANCE : 1);
    })
    .onEnd(({ translationX }, isCompleted) => {
      const commitSwipe = translationX > 0 ? commitRightSwipe : commitLeftSwipe;
      if (
        isCompleted &&
        commitSwipe &&
        Math.abs(translationX) >= COMMIT_DISTANCE
      ) {
        scheduleOnRN(commitSwipe);
      }
      // The next swipe can cancel this animation, and then owns `isSwiping`.
      offset.value = withTiming(0, RETURN_TIMING, isFinished => {
        if (isFinished) {
          scheduleOnRN(setIsSwiping, false);
        }
      });
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        {isSwiping && rightSwipeAction && (
          <ActionBackground
            action={rightSwipeAction}
            offset={offset}
            direction={1}
          />
        )}
        {isSwiping && (
          <ActionBackground
            action={leftSwipeAction}
            offset={offset}
            direction={-1}
          />
        )}
        <Animated.View style={slideStyle}>
          {renderContent(isSwiping)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
};
