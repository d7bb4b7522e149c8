import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';
import { createCellPath } from './paths';
import { useChartWidth } from './useChartWidth';

const HEIGHT = 16;
const RADIUS = 5;
const MAX_GAP = 5;
const GAP_SHARE = 0.22;
const STROKE_INSET = 0.75;
const MIN_DASHED_WIDTH = 14;

/**
 * One cell per bucket. A done cell is filled to its completion rate, which is
 * below 100 for a month with missed days.
 * @param {{status: HabitDayStatus, completionRate: ?number}[]} cells
 */
export const HabitStrip = ({ cells, summary }) => {
  const { colors } = useTheme();
  const { width, onLayout } = useChartWidth();
  const gap = Math.min(MAX_GAP, (width / cells.length) * GAP_SHARE);
  const pitch = (width + gap) / cells.length;
  const cellWidth = pitch - gap;

  function drawCells(statuses, { inset = 0, isProportional = false } = {}) {
    return cells
      .map(({ status, completionRate }, index) => {
        if (!statuses.includes(status)) {
          return '';
        }
        const share = isProportional ? completionRate / 100 : 1;
        const box = {
          x: index * pitch + inset,
          y: HEIGHT * (1 - share) + inset,
          width: cellWidth - 2 * inset,
          height: HEIGHT * share - 2 * inset,
        };
        return createCellPath(box, Math.min(RADIUS, cellWidth / 3));
      })
      .join('');
  }

  const slashWidth = Math.min(cellWidth, HEIGHT) - 2 * STROKE_INSET;
  const slashPath = cells
    .map(({ status }, index) =>
      status === 'skipped'
        ? `M${index * pitch + (cellWidth - slashWidth) / 2} ${HEIGHT - STROKE_INSET}l${slashWidth} ${2 * STROKE_INSET - HEIGHT}`
        : '',
    )
    .join('');

  return (
    <View
      role="img"
      aria-label={summary}
      className="flex-1 overflow-hidden"
      style={{ height: HEIGHT }}
      onLayout={onLayout}
    >
      <View className="absolute">
        <Svg width={width} height={HEIGHT}>
          <Path d={drawCells(['missed', 'done'])} fill={colors.border} />
          <Path
            d={drawCells(['done'], { isProportional: true })}
            fill={colors.primary}
          />
          <Path
            d={drawCells(['pending'], { inset: STROKE_INSET })}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2 * STROKE_INSET}
          />
          <Path
            d={drawCells(['skipped'], { inset: STROKE_INSET }) + slashPath}
            fill="none"
            stroke={colors.outline}
          />
          <Path
            d={drawCells(['unscheduled'], { inset: STROKE_INSET })}
            fill="none"
            stroke={colors.outline}
            strokeOpacity={0.35}
            strokeDasharray={cellWidth < MIN_DASHED_WIDTH ? [1, 2] : [3, 3]}
          />
        </Svg>
      </View>
    </View>
  );
};
