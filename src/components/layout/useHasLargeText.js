import { useTheme } from '../../context/ThemeContext';

const LARGE_FONT_SCALE = 1.3;

/** True when the system's text size leaves no room for parts side by side. */
export function useHasLargeText() {
  return useTheme().fontScale > LARGE_FONT_SCALE;
}

/** The `numberOfLines` of a user's title in a row. */
export function useTitleLineCount() {
  return useHasLargeText() ? 4 : 2;
}
