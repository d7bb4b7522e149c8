import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DIAL_SIZE } from './components/Dial';

const MIN_DIAL_SIZE = 164;
const MIN_REGULAR_DIAL_SIZE = 200;
// The header, the controls, the day's total and the tab bar.
const RESERVED_HEIGHTS = { regular: 420, compact: 384 };
// What they add for each unit of font scale above 1.
const HEIGHT_PER_FONT_SCALE = 100;

/** The dial takes the free height. A short window has compact controls, and a tall one a margin. */
export function useFocusLayout() {
  const { top, bottom } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const availableHeight =
    height - top - bottom - (fontScale - 1) * HEIGHT_PER_FONT_SCALE;
  const isCompact =
    availableHeight - RESERVED_HEIGHTS.regular < MIN_REGULAR_DIAL_SIZE;
  const freeHeight =
    availableHeight - RESERVED_HEIGHTS[isCompact ? 'compact' : 'regular'];
  return {
    isCompact,
    dialSize: Math.min(DIAL_SIZE, Math.max(MIN_DIAL_SIZE, freeHeight)),
    topMargin: Math.max(0, freeHeight - DIAL_SIZE) / 3,
  };
}
