import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { DURATIONS_MS } from '../../../constants/tokens';
import { useTheme } from '../../../context/ThemeContext';
import { sumBy } from '../../../domain/statistics/arithmetic';
import { AxisLabel } from './AxisLabel';
import { createBarPath } from './paths';
import { Plot } from './Plot';

const BAR_SHARE = 0.62;
const MAX_BAR_WIDTH = 36;
const BAR_RADIUS = 7;
const MIN_BAR_HEIGHT = 4;
const ZERO_BAR_HEIGHT = 2;
const BREAK_OFFSET = 16;

const styles = StyleSheet.create({
  bars: { position: 'absolute', transformOrigin: 'bottom' },
});

function useGrowthStyle() {
  const growth = useSharedValue(0);
  useEffect(() => {
    growth.value = withTiming(1, { duration: DURATIONS_MS.chart });
  }, [growth]);
  return useAnimatedStyle(() => ({ transform: [{ scaleY: growth.value }] }));
}

const Bars = ({ series, axis, geometry }) => {
  const { colors } = useTheme();
  const growthStyle = useGrowthStyle();
  const { width, bandWidth, top, baseline, getX, getY } = geometry;
  const barWidth = Math.min(MAX_BAR_WIDTH, bandWidth * BAR_SHARE);
  const sumLayers = (items, index) =>
    sumBy(items, ({ values }) => values[index]);
  const totals = series[0].values.map((value, index) =>
    value === null ? null : sumLayers(series, index),
  );
  const outlierIndex = totals.findIndex(total => total > axis.maximum);

  function drawBar(index, height, radius) {
    const x = getX(index) - barWidth / 2;
    const box = { x, y: baseline - height, width: barWidth, height };
    return createBarPath(box, radius);
  }

  // A layer reaches down to the baseline, behind the layers below it. One that
  // ends near the top is rounded just enough to stay inside the bar's corners.
  function drawLayer(layerIndex, index) {
    if (!series[layerIndex].values[index]) {
      return '';
    }
    const total = totals[index];
    const barHeight = Math.max(
      MIN_BAR_HEIGHT,
      baseline - getY(Math.min(total, axis.maximum)),
    );
    const share = sumLayers(series.slice(0, layerIndex + 1), index) / total;
    const barRadius = Math.min(BAR_RADIUS, barWidth / 2);
    const radius = Math.max(0, barRadius - barHeight * (1 - share));
    return drawBar(index, barHeight * share, radius);
  }

  const layers = series.map(({ tone }, layerIndex) => ({
    tone,
    path: totals.map((_, index) => drawLayer(layerIndex, index)).join(''),
  }));
  const zeroPath = totals
    .map((total, index) =>
      total === 0 ? drawBar(index, ZERO_BAR_HEIGHT, BAR_RADIUS) : '',
    )
    .join('');

  return (
    <>
      <Animated.View style={[styles.bars, growthStyle]}>
        <Svg width={width} height={baseline}>
          <Path d={zeroPath} fill={colors.border} />
          {layers.reverse().map(({ tone, path }) => (
            <Path key={tone} d={path} fill={colors[tone]} />
          ))}
          {outlierIndex >= 0 && (
            <Path
              d={`M${getX(outlierIndex) - barWidth / 2 - 1} ${top + BREAK_OFFSET}l${barWidth + 2} ${-barWidth / 4}`}
              stroke={colors.card}
              strokeWidth={3}
            />
          )}
        </Svg>
      </Animated.View>
      {outlierIndex >= 0 && (
        <AxisLabel
          isEmphasized
          text={axis.formatValue(totals[outlierIndex])}
          x={getX(outlierIndex)}
          y={0}
        />
      )}
    </>
  );
};

/**
 * A bar above the axis maximum is drawn broken, with its value on top. A total
 * of 0 is drawn as a stub, and a null value as no bar.
 * @param {{tone: string, values: (?number)[]}[]} series stacked from the bottom
 */
export const BarChart = ({ series, ...plotProps }) => (
  <Plot
    {...plotProps}
    renderMarks={geometry => (
      <Bars series={series} axis={plotProps.axis} geometry={geometry} />
    )}
  />
);
