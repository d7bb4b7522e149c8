import { colorScheme, vars } from 'nativewind';
import { createContext, useContext, useEffect, useMemo } from 'react';
import {
  StatusBar,
  useColorScheme,
  useWindowDimensions,
  View,
} from 'react-native';
import { PALETTES, SHADOWS } from '../constants/tokens';
import { useAppState } from './StoreContext';

function toRgbChannels(hexColor) {
  return hexColor
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16))
    .join(' ');
}

function createTheme(scheme) {
  const colors = PALETTES[scheme];
  const variables = Object.entries(colors).map(([role, color]) => [
    `--color-${role}`,
    toRgbChannels(color),
  ]);
  return {
    scheme,
    colors,
    shadows: SHADOWS[scheme],
    variables: vars(Object.fromEntries(variables)),
  };
}

const THEME_BY_SCHEME = {
  light: createTheme('light'),
  dark: createTheme('dark'),
};

const ThemeContext = createContext(null);

export const ThemeProvider = ({ children }) => {
  const setting = useAppState(state => state.settings.theme);
  const systemScheme = useColorScheme();
  const isDark = (setting === 'system' ? systemScheme : setting) === 'dark';
  const { fontScale } = useWindowDimensions();
  const theme = useMemo(
    () => ({ ...THEME_BY_SCHEME[isDark ? 'dark' : 'light'], fontScale }),
    [isDark, fontScale],
  );

  // Makes the system's pickers, keyboard and share sheet follow the setting.
  useEffect(() => {
    colorScheme.set(setting);
  }, [setting]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <View className="flex-1 bg-background" style={theme.variables}>
        {children}
      </View>
    </ThemeContext>
  );
};

/** @returns {{scheme: 'light' | 'dark', colors: object, shadows: object, fontScale: number}} */
export function useTheme() {
  return useContext(ThemeContext);
}
