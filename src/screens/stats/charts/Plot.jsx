import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';
import { AxisLabel, useAxisFont } from './AxisLabel';
import { ChartSurface } from './ChartSurface';
import { layoutLabels } from './layoutLabels';
import { findBandIndex } from './scale';
import { useChartWidth } from './useChartWidth';

export const PLOT_HEIGHTS = { tall: 108, short: 72, empty: 56 };

const LABEL_GAP = 5;
const MIN_TICK_LENGTH = 3;
const MARK_OVERHANG = 6;
const RULE_WIDTH = 1.5;

// In a dense chart a band would look like one more bar, so a rule replaces it.
const SelectionMark = ({ isBand, x, bandWidth, top, baseline, bottom }) => {
  const width = isBand ? bandWidth : RULE_WIDTH;
  return (
    <View
      className={`absolute rounded-tile ${isBand ? 'bg-card-muted' : 'bg-outline'}`}
      style={{
        left: x - width / 2,
        width,
        top: top - MARK_OVERHANG,
        height: (isBand ? bottom : baseline) - top + MARK_OVERHANG,
      }}
    />
  );
};

/**
 * The axes, selection mark and touch surface of a bar or line chart.
 * @param {Axis} axis axes.js
 * @param {(?string)[][]} labelSets layoutLabels.js
 * @param {(geometry: Object) => React.ReactNode} renderMarks
 */
export const Plot = ({
  height,
  axis,
  labelSets,
  renderMarks,
  ...surfaceProps
}) => {
  const { colors } = useTheme();
  const { width, onLayout } = useChartWidth();
  const { characterWidth, lineHeight } = useAxisFont();
  const { selectedIndex } = surfaceProps;
  const bandCount = labelSets[0].length;
  const { ticks } = axis;
  const tickTexts = ticks.map(axis.formatValue);
  const tickLength = Math.max(
    MIN_TICK_LENGTH,
    ...tickTexts.map(text => text.length),
  );
  const plotWidth = width - tickLength * characterWidth - 2 * LABEL_GAP;
  const bandWidth = plotWidth / bandCount;
  const top = lineHeight + LABEL_GAP;
  const baseline = top + height;
  const bottom = baseline + lineHeight + 2 * LABEL_GAP;
  const getX = index => (index + 0.5) * bandWidth;
  const getY = value => baseline - (height * value) / axis.maximum;
  const labels = layoutLabels(labelSets, { bandWidth, width, characterWidth });

  return (
    <ChartSurface
      {...surfaceProps}
      itemCount={bandCount}
      findIndex={({ x }) => findBandIndex(x, bandWidth, bandCount)}
      style={{ height: bottom }}
      onLayout={onLayout}
    >
      {selectedIndex !== null && (
        <SelectionMark
          isBand={labels.length === bandCount}
          x={getX(selectedIndex)}
          bandWidth={bandWidth}
          top={top}
          baseline={baseline}
          bottom={bottom}
        />
      )}
      <View className="absolute">
        <Svg width={plotWidth} height={baseline + 1}>
          <Path
            d={ticks
              .slice(1)
              .map(tick => `M0 ${getY(tick)}H${plotWidth}`)
              .join('')}
            stroke={colors.border}
            strokeDasharray={[2, 4]}
          />
          <Path
            d={`M0 ${baseline + 0.5}H${plotWidth}`}
            stroke={colors.border}
          />
        </Svg>
      </View>
      {renderMarks({ width, bandWidth, top, baseline, getX, getY })}
      {ticks.map((tick, index) => (
        <AxisLabel
          key={index}
          text={tickTexts[index]}
          align="right"
          x={width}
          y={getY(tick) - lineHeight / 2}
        />
      ))}
      {labels.map(({ index, text, center }) => (
        <AxisLabel
          key={index}
          text={text}
          x={center}
          y={baseline + LABEL_GAP}
          isEmphasized={index === selectedIndex}
        />
      ))}
    </ChartSurface>
  );
};
