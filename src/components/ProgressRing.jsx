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

const Arc = ({ progress, ...circleProps }) => {
  const { cx, cy, r } = circleProps;
  const circumference = 2 * Math.PI * r;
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
    <AnimatedCircle
      {...circleProps}
      animatedProps={arcProps}
      strokeDasharray={[circumference, circumference]}
      strokeLinecap="round"
      transform={`rotate(-90 ${cx} ${cy})`}
    />
  );
};

/**
 * Sweeps clockwise to `progress`, from 0 to 1, and on by `extraProgress` in a
 * lighter colour. `children` sit in its centre.
 */
export const ProgressRing = ({
  progress,
  extraProgress = 0,
  size,
  strokeWidth,
  trackTone = 'border',
  label,
  children,
}) => {
  const { colors } = useTheme();
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size}>
        <Circle {...circleProps} stroke={colors[trackTone]} />
        {extraProgress > 0 && (
          <Arc
            {...circleProps}
            progress={progress + extraProgress}
            stroke={colors['primary-soft']}
          />
        )}
        {progress > 0 && (
          <Arc {...circleProps} progress={progress} stroke={colors.primary} />
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        {children}
      </View>
    </View>
  );
};
