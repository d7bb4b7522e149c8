import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { MAX_FONT_SCALE } from '../AppText';

// The surrounding card shows the focus.
const styles = StyleSheet.create({
  input: { outlineWidth: 0, outlineStyle: 'solid' },
});

/** A bare text input in the theme's colours. */
export const AppTextInput = ({
  label,
  className = '',
  submitBehavior,
  ...inputProps
}) => {
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      aria-label={label}
      className={`min-w-0 px-0 text-foreground ${className}`}
      style={styles.input}
      placeholderTextColor={colors['foreground-muted']}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      submitBehavior={submitBehavior}
      // The older form of submitBehavior, and the only one that the preview reads.
      blurOnSubmit={submitBehavior && submitBehavior === 'blurAndSubmit'}
      {...inputProps}
    />
  );
};
