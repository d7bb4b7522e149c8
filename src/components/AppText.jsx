import { createContext, useContext } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useTheme } from '../context/ThemeContext';

const VARIANT_CLASSES = {
  timer: 'text-timer font-bold',
  title: 'text-title font-bold',
  headline: 'text-headline font-bold',
  heading: 'text-heading font-bold',
  button: 'text-row font-bold',
  row: 'text-row font-medium',
  section: 'text-section font-bold',
  body: 'text-section',
  control: 'text-control font-semibold',
  label: 'text-caption font-semibold',
  caption: 'text-caption',
  tag: 'text-axis font-semibold',
  axis: 'text-axis',
};

// Text that is already large grows less, as the systems' own titles do.
export const MAX_FONT_SCALES = { timer: 1, title: 1.4, headline: 1.6 };
export const MAX_FONT_SCALE = 2;
const MAX_BAR_FONT_SCALE = 1.3;

const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits the font scale of a bar that does not scroll, so that content keeps its space. */
export const BarFontScale = ({ children }) => (
  <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
    {children}
  </MaxFontScaleContext>
);

const styles = StyleSheet.create({ text: { fontVariant: ['tabular-nums'] } });

/** `tone` is a palette role. */
export const AppText = ({
  variant = 'body',
  tone = 'foreground',
  className = '',
  style,
  ...textProps
}) => {
  const { colors } = useTheme();
  const maxFontScale = Math.min(
    useContext(MaxFontScaleContext),
    MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE,
  );
  return (
    <Text
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={[styles.text, { color: colors[tone] }, style]}
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
    />
  );
};
