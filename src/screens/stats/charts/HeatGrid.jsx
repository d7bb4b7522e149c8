import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';
import { AxisLabel, useAxisFont } from './AxisLabel';
import { ChartSurface } from './ChartSurface';
import { getHeatFill, getHeatTextTone, HEAT_LEVELS } from './heatColors';
import { layoutLabels } from './layoutLabels';
import { createCellPath } from './paths';
import { findBandIndex } from './scale';
import { useChartWidth } from './useChartWidth';

const LABEL_GAP = 4;
const ROW_LABEL_LENGTH = 4.5;
const GAP_SHARE = 0.16;
const MAX_GAP = 4;
const RADIUS_SHARE = 0.25;

function getCellBox({ row, column }, { left, top, bandWidth, bandHeight }) {
  const gap = Math.min(MAX_GAP, bandWidth * GAP_SHARE);
  return {
    x: left + column * bandWidth + gap / 2,
    y: top + row * bandHeight + gap / 2,
    width: bandWidth - gap,
    height: bandHeight - gap,
  };
}

function getCellRadius({ width, height }) {
  return Math.min(width, height) * RADIUS_SHARE;
}

// Memoised, so that a drag moves the outline without rebuilding every cell.
const Cells = memo(({ cells, tone, width, height, ...grid }) => {
  const { colors, scheme } = useTheme();
  const { lineHeight } = useAxisFont();
  const boxes = cells.map(cell => ({ ...cell, ...getCellBox(cell, grid) }));
  return (
    <>
      <Svg width={width} height={height}>
        {HEAT_LEVELS.map(level => (
          <Path
            key={level}
            d={boxes
              .filter(box => box.level === level)
              .map(box => createCellPath(box, getCellRadius(box)))
              .join('')}
            {...getHeatFill(level, tone, colors)}
          />
        ))}
      </Svg>
      {boxes
        .filter(box => box.text)
        .map((box, index) => (
          <AxisLabel
            key={index}
            isEmphasized
            text={box.text}
            tone={getHeatTextTone(box.level, scheme)}
            x={box.x + box.width / 2}
            y={box.y + (box.height - lineHeight) / 2}
          />
        ))}
    </>
  );
});

const CellOutline = ({ box }) => (
  <View
    className="absolute border-2 border-foreground"
    style={{
      left: box.x - 2,
      top: box.y - 2,
      width: box.width + 4,
      height: box.height + 4,
      borderRadius: getCellRadius(box) + 2,
    }}
  />
);

/**
 * @param {{row: number, column: number, level: number, text?: string}[]} cells
 * in reading order, which `selectedIndex` refers to
 * @param {(?string)[][]} labelSets of the columns; layoutLabels.js
 * @param {number} [rowHeight] cells are square without it
 */
export const HeatGrid = ({
  cells,
  tone,
  labelSets,
  rowLabels = [],
  rowHeight,
  hasLabelsBelow = false,
  ...surfaceProps
}) => {
  const { width, onLayout } = useChartWidth();
  const { characterWidth, lineHeight } = useAxisFont();
  const columnCount = labelSets[0].length;
  const rowCount = Math.max(...cells.map(cell => cell.row)) + 1;
  const left = rowLabels.length > 0 ? ROW_LABEL_LENGTH * characterWidth : 0;
  const labelHeight = lineHeight + LABEL_GAP;
  const top = hasLabelsBelow ? 0 : labelHeight;
  const bandWidth = (width - left) / columnCount;
  const bandHeight = rowHeight ? Math.max(rowHeight, lineHeight) : bandWidth;
  const height = labelHeight + rowCount * bandHeight;
  const grid = { left, top, bandWidth, bandHeight };
  const selectedCell = cells[surfaceProps.selectedIndex];
  const labels = layoutLabels(labelSets, {
    bandWidth,
    characterWidth,
    width: width - left,
  });

  function findCellIndex({ x, y }) {
    const column = findBandIndex(x - left, bandWidth, columnCount);
    const row = findBandIndex(y - top, bandHeight, rowCount);
    const index = cells.findIndex(
      cell => cell.row === row && cell.column === column,
    );
    return index < 0 ? null : index;
  }

  return (
    <ChartSurface
      {...surfaceProps}
      itemCount={cells.length}
      findIndex={findCellIndex}
      style={{ height }}
      onLayout={onLayout}
    >
      <Cells
        cells={cells}
        tone={tone}
        width={width}
        height={height}
        {...grid}
      />
      {selectedCell && <CellOutline box={getCellBox(selectedCell, grid)} />}
      {labels.map(({ index, text, center }) => (
        <AxisLabel
          key={index}
          text={text}
          x={left + center}
          y={hasLabelsBelow ? height - lineHeight : 0}
        />
      ))}
      {rowLabels.map((text, row) => (
        <AxisLabel
          key={text}
          text={text}
          align="left"
          x={0}
          y={top + (row + 0.5) * bandHeight - lineHeight / 2}
          isEmphasized={row === selectedCell?.row}
        />
      ))}
    </ChartSurface>
  );
};
