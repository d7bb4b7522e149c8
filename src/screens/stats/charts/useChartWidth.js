import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { SIZES } from '../../../constants/tokens';

const CARD_PADDING = 16;

/**
 * The width of the view that takes `onLayout`. Until it is measured, this is
 * the inner width of a card, so that the first frame already shows the chart.
 */
export function useChartWidth() {
  const pageWidth = Math.min(useWindowDimensions().width, SIZES.content);
  const [measuredWidth, setMeasuredWidth] = useState(0);
  return {
    width: measuredWidth || pageWidth - 2 * (SIZES.gutter + CARD_PADDING),
    onLayout: ({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width),
  };
}
