import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';
import {
  createAreaPath,
  createDotPath,
  createLinePath,
  splitAtGaps,
} from './paths';
import { Plot } from './Plot';

const POINT_RADIUS = 2.5;
const MARKER_RADIUS = 5;
const AREA_OPACITY = 0.1;

const Line = ({ points, markerPoint, color, ...strokeProps }) => {
  const { colors } = useTheme();
  const runs = splitAtGaps(points);
  const isolatedPoints = runs.filter(run => run.length === 1).flat();
  return (
    <>
      <Path
        d={runs.map(createLinePath).join('')}
        fill="none"
        stroke={color}
        strokeLinecap="round"
        strokeLinejoin="round"
        {...strokeProps}
      />
      <Path
        d={isolatedPoints
          .map(point => createDotPath(point, POINT_RADIUS))
          .join('')}
        fill={color}
      />
      {markerPoint && (
        <Path
          d={createDotPath(markerPoint, MARKER_RADIUS)}
          fill={color}
          stroke={colors.card}
          strokeWidth={2}
        />
      )}
    </>
  );
};

const Lines = ({ values, previousValues, selectedIndex, geometry }) => {
  const { colors } = useTheme();
  const { width, baseline, getX, getY } = geometry;
  const toPoint = (value, index) =>
    value === null ? null : { x: getX(index), y: getY(value) };
  const points = values.map(toPoint);
  const previousPoints = previousValues.map(toPoint);
  return (
    <View className="absolute">
      <Svg width={width} height={baseline + 2 * MARKER_RADIUS}>
        <Path
          d={splitAtGaps(points)
            .map(run => createAreaPath(run, baseline))
            .join('')}
          fill={colors.primary}
          fillOpacity={AREA_OPACITY}
        />
        <Line
          points={previousPoints}
          markerPoint={previousPoints[selectedIndex]}
          color={colors.outline}
          strokeWidth={1.5}
          strokeDasharray={[3, 4]}
        />
        <Line
          points={points}
          markerPoint={points[selectedIndex ?? points.length - 1]}
          color={colors.primary}
          strokeWidth={2.5}
        />
      </Svg>
    </View>
  );
};

/** Draws `values` over a dashed line of `previousValues`. A null is a gap. */
export const LineChart = ({ values, previousValues, ...plotProps }) => (
  <Plot
    {...plotProps}
    renderMarks={geometry => (
      <Lines
        values={values}
        previousValues={previousValues}
        selectedIndex={plotProps.selectedIndex}
        geometry={geometry}
      />
    )}
  />
);
