import { memo, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { DURATIONS_MS } from '../../../constants/tokens';
import { useTheme } from '../../../context/ThemeContext';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** The side of the view box, in which the lengths below are measured. */
export const DIAL_SIZE = 304;

const CENTER = DIAL_SIZE / 2;
const RADIUS = 139;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: 11 };
const KNOB = { r: 11, strokeWidth: 3 };
const TICK_COUNT = 60;
const TICK_RADIUS = 119;

/** @param {number} turn from 0 to 1, clockwise from the top */
function getPoint(turn, radius) {
  'worklet';
  const angle = 2 * Math.PI * turn;
  return {
    x: CENTER + radius * Math.sin(angle),
    y: CENTER - radius * Math.cos(angle),
  };
}

const TICK_PATHS = Array.from({ length: TICK_COUNT }, (_, index) => {
  const length = index % 5 === 0 ? 11 : 5;
  const outer = getPoint(index / TICK_COUNT, TICK_RADIUS);
  const inner = getPoint(index / TICK_COUNT, TICK_RADIUS - length);
  return `M${outer.x} ${outer.y}L${inner.x} ${inner.y}`;
});

const Ticks = memo(({ startIndex, endIndex, ...pathProps }) => (
  <Path
    d={TICK_PATHS.slice(startIndex, endIndex).join('')}
    strokeWidth={1.5}
    strokeLinecap="round"
    {...pathProps}
  />
));

/** A ring with tick marks, filled clockwise to `progress`, around `children`. */
export const Dial = ({
  size,
  progress,
  tone,
  trackTone,
  hasKnob,
  children,
}) => {
  const { colors } = useTheme();
  const filledTickCount = Math.ceil(progress * TICK_COUNT);
  const sweep = useSharedValue(progress);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - sweep.value),
  }));
  const knobProps = useAnimatedProps(() => {
    const { x, y } = getPoint(sweep.value, RADIUS);
    return { cx: x, cy: y };
  });

  useEffect(() => {
    sweep.value = withTiming(progress, { duration: DURATIONS_MS.chart });
  }, [progress, sweep]);

  return (
    <View style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={`0 0 ${DIAL_SIZE} ${DIAL_SIZE}`}>
        <Ticks
          endIndex={filledTickCount}
          stroke={colors[tone]}
          strokeOpacity={0.55}
        />
        <Ticks startIndex={filledTickCount} stroke={colors.border} />
        <Circle {...RING} fill="none" stroke={colors[trackTone]} />
        <AnimatedCircle
          {...RING}
          animatedProps={arcProps}
          fill="none"
          stroke={colors[tone]}
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          strokeLinecap="round"
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
        <AnimatedCircle
          {...KNOB}
          animatedProps={knobProps}
          opacity={hasKnob ? 1 : 0}
          fill={colors[tone]}
          stroke={colors.background}
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        {children}
      </View>
    </View>
  );
};
