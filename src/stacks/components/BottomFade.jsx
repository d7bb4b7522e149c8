import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

const styles = StyleSheet.create({ fade: { pointerEvents: 'none' } });

/** Fades scrolling content into the page behind the floating tab bar. */
export const BottomFade = ({ height }) => {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      className="absolute bottom-0 left-0 right-0"
      style={[styles.fade, { height }]}
    >
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="bottomFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.55" stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#bottomFade)" />
      </Svg>
    </View>
  );
};
