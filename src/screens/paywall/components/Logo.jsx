import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { PALETTES } from '../../../constants/tokens';

// The mark of assets/logo.svg, which is the same in both themes.
const { primary, 'primary-surface': leafColor } = PALETTES.light;

export const Logo = ({ size }) => (
  <View aria-hidden>
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={24} fill={primary} />
      <Path
        d="M22 74V50c0-16 12-28 28-28h24v24c0 16-12 28-28 28z"
        fill={leafColor}
      />
      <Path
        d="M37 49l8 8 15-17"
        fill="none"
        stroke={primary}
        strokeWidth={6.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  </View>
);
