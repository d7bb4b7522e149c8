import { useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/AppText';
import { TYPE_SCALE } from '../../../constants/tokens';

// Larger labels would leave no room for the chart. Its heading, which shows the
// selected value, keeps growing.
const MAX_CHART_FONT_SCALE = 1.4;

const [FONT_SIZE, LINE_HEIGHT] = TYPE_SCALE.axis;
const CHARACTER_WIDTH_RATIO = 0.62;
const BOX_WIDTH = 96;
const BOX_OFFSETS = { left: 0, center: BOX_WIDTH / 2, right: BOX_WIDTH };

/** The size of axis text at the user's text size; the width is an estimate. */
export function useAxisFont() {
  const { fontScale } = useWindowDimensions();
  const scale = Math.min(fontScale, MAX_CHART_FONT_SCALE);
  return {
    characterWidth: FONT_SIZE * CHARACTER_WIDTH_RATIO * scale,
    lineHeight: LINE_HEIGHT * scale,
  };
}

/** One line whose top is at `y`, and whose `align` edge or centre is at `x`. */
export const AxisLabel = ({
  text,
  x,
  y,
  align = 'center',
  isEmphasized = false,
  tone = isEmphasized ? 'foreground' : 'foreground-muted',
}) => (
  <AppText
    variant={isEmphasized ? 'tag' : 'axis'}
    tone={tone}
    maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
    className="absolute"
    style={{
      left: x - BOX_OFFSETS[align],
      top: y,
      width: BOX_WIDTH,
      textAlign: align,
    }}
  >
    {text}
  </AppText>
);
