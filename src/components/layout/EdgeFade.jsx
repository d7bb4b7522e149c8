import { useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { SIZES } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';

const styles = StyleSheet.create({ fade: { pointerEvents: 'none' } });

/**
 * Fades scrolled content into the `tone` surface at the 'top' or 'bottom' `edge` of
 * its parent. `opaqueShare` is the part of `height`, from 0 to 1, that hides it fully.
 */
export const EdgeFade = ({
  edge,
  height = SIZES.fade,
  opaqueShare = 0,
  tone = 'background',
}) => {
  const color = useTheme().colors[tone];
  const gradientId = useId();
  // react-native-svg caches a shape's path, so a percentage is stale after a rotation.
  const { width } = useWindowDimensions();
  const [y1, y2] = edge === 'top' ? [0, 1] : [1, 0];
  return (
    <View
      aria-hidden
      className={`absolute left-0 right-0 ${edge === 'top' ? 'top-0' : 'bottom-0'}`}
      style={[styles.fade, { height }]}
    >
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={y1} x2={0} y2={y2}>
            <Stop offset={opaqueShare} stopColor={color} stopOpacity={1} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};
