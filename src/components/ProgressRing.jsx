import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { DURATIONS_MS } from '../constants/tokens';
import { useTheme } from '../context/ThemeContext';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Sweeps clockwise to `progress`, from 0 to 1. `children` sit in its centre. */
export const ProgressRing = ({
  progress,
  size,
  strokeWidth,
  tone = 'primary',
  trackTone = 'border',
  label,
  role = 'img',
  children,
}) => {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    strokeWidth,
    fill: 'none',
  };
  const sweep = useSharedValue(0);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - sweep.value),
  }));

  useEffect(() => {
    sweep.value = withTiming(Math.min(progress, 1), {
      duration: DURATIONS_MS.chart,
    });
  }, [progress, sweep]);

  return (
    <View
      accessible
      role={role}
      aria-label={label}
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size}>
        <Circle {...circleProps} stroke={colors[trackTone]} />
        {progress > 0 && (
          <AnimatedCircle
            {...circleProps}
            animatedProps={arcProps}
            stroke={colors[tone]}
            strokeDasharray={[circumference, circumference]}
            strokeLinecap="round"
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        {children}
      </View>
    </View>
  );
};
