import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { sumBy } from '../../../domain/statistics/arithmetic';
import { ChartSurface } from './ChartSurface';
import { createArcPath } from './paths';

const SIZE = 128;
const CENTER = SIZE / 2;
const THICKNESS = 19;
const SELECTED_THICKNESS = 25;
const RADIUS = CENTER - SELECTED_THICKNESS / 2;
const HOLE_TAP_RADIUS = 24;
const GAP_TURNS = 0.008;
const DIMMED_OPACITY = 0.3;
const MAX_LARGE_VALUE_LENGTH = 5;
const MAX_CENTER_FONT_SCALE = 1.1;

function createArcs(slices) {
  const total = sumBy(slices, slice => slice.value);
  let sum = 0;
  return slices.map(({ value, color }) => {
    const start = sum / total;
    sum += value;
    const gap = slices.length > 1 ? Math.min(GAP_TURNS, value / total / 2) : 0;
    return { color, start, end: sum / total, gap };
  });
}

function findArcIndex(arcs, { x, y }) {
  if (Math.hypot(x - CENTER, y - CENTER) < HOLE_TAP_RADIUS) {
    return null;
  }
  const turn = (Math.atan2(x - CENTER, CENTER - y) / (2 * Math.PI) + 1) % 1;
  return arcs.findIndex(({ end }) => turn < end);
}

/**
 * A ring of slices, clockwise from the top, with `centerValue` in its hole.
 * @param {{value: number, color: string}[]} slices with positive values
 */
export const PieChart = ({
  slices,
  centerValue,
  centerCaption,
  ...surfaceProps
}) => {
  const { selectedIndex } = surfaceProps;
  const arcs = createArcs(slices);
  return (
    <ChartSurface
      {...surfaceProps}
      itemCount={arcs.length}
      findIndex={point => findArcIndex(arcs, point)}
      style={{ width: SIZE, height: SIZE }}
    >
      <Svg width={SIZE} height={SIZE}>
        {arcs.map(({ color, start, end, gap }, index) => (
          <Path
            key={index}
            d={createArcPath(CENTER, RADIUS, start + gap / 2, end - gap / 2)}
            fill="none"
            stroke={color}
            strokeWidth={
              index === selectedIndex ? SELECTED_THICKNESS : THICKNESS
            }
            strokeOpacity={
              (selectedIndex ?? index) === index ? 1 : DIMMED_OPACITY
            }
          />
        ))}
      </Svg>
      <View className="absolute inset-7 items-center justify-center">
        <AppText
          variant={
            centerValue.length > MAX_LARGE_VALUE_LENGTH ? 'section' : 'headline'
          }
          maxFontSizeMultiplier={MAX_CENTER_FONT_SCALE}
          className="text-center"
        >
          {centerValue}
        </AppText>
        <AppText
          variant="axis"
          tone="foreground-muted"
          className="max-w-full"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CENTER_FONT_SCALE}
        >
          {centerCaption}
        </AppText>
      </View>
    </ChartSurface>
  );
};
