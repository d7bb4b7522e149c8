import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clampValue } from './scale';

const DRAG_DISTANCE = 8;
const SCROLL_DISTANCE = 12;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * Selects one of a chart's `itemCount` items by tap, sideways drag or screen
 * reader. A tap on the selected item clears the selection, and a vertical drag
 * is left to the scroll view.
 * @param {string} summary spoken as the chart's name
 * @param {string} valueText spoken after each change of the selection
 * @param {(point: {x: number, y: number}) => ?number} findIndex
 */
export const ChartSurface = ({
  testID,
  summary,
  valueText,
  itemCount,
  selectedIndex,
  onSelect,
  findIndex,
  children,
  ...viewProps
}) => {
  const selectPoint = point => onSelect(findIndex(point));

  function togglePoint(point) {
    const index = findIndex(point);
    onSelect(index === selectedIndex ? null : index);
  }

  function adjustSelection({ nativeEvent }) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    const startIndex = selectedIndex ?? (step > 0 ? -1 : itemCount);
    onSelect(clampValue(startIndex + step, 0, itemCount - 1));
  }

  const drag = Gesture.Pan()
    .withTestId(`${testID}-drag`)
    .runOnJS(true)
    .activeOffsetX([-DRAG_DISTANCE, DRAG_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onStart(selectPoint)
    .onUpdate(selectPoint);
  const tap = Gesture.Tap()
    .withTestId(`${testID}-tap`)
    .runOnJS(true)
    .maxDistance(SCROLL_DISTANCE)
    .onStart(togglePoint);

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        testID={testID}
        accessibilityRole="adjustable"
        accessibilityActions={ADJUST_ACTIONS}
        aria-label={summary}
        aria-valuemin={0}
        aria-valuemax={itemCount}
        aria-valuenow={(selectedIndex ?? -1) + 1}
        aria-valuetext={valueText}
        onAccessibilityAction={adjustSelection}
        {...viewProps}
      >
        <View aria-hidden className="pointer-events-none flex-1">
          {children}
        </View>
      </View>
    </GestureDetector>
  );
};
