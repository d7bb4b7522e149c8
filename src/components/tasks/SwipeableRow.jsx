import { useState } from 'react';
import { View } from 'react-native';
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

const ActionBackground = ({ action: { icon, label, tone }, className }) => {
  const { colors } = useTheme();
  return (
    <View
      className={`flex-1 flex-row items-center gap-2 px-4 ${className}`}
      style={{ backgroundColor: colors[`${tone}-surface`] }}
    >
      <Icon icon={icon} size={14} tone={tone} />
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
    </View>
  );
};

/**
 * An action is `{ icon, label, tone, onCommit }`. `renderContent(isSwiping)`
 * renders the row, which ignores presses during a swipe.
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
      offset.value = withTiming(0, { duration: DURATIONS_MS.fade }, () =>
        scheduleOnRN(setIsSwiping, false),
      );
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        {isSwiping && (
          <View aria-hidden className="absolute inset-0 flex-row">
            {rightSwipeAction ? (
              <ActionBackground
                action={rightSwipeAction}
                className="justify-start"
              />
            ) : (
              <View className="flex-1" />
            )}
            <ActionBackground
              action={leftSwipeAction}
              className="justify-end"
            />
          </View>
        )}
        <Animated.View style={slideStyle}>
          {renderContent(isSwiping)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
};
