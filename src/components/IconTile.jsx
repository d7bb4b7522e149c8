import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { Icon } from './Icon';

const TINT_ALPHA = '26';

/** An icon on a tinted square, in a palette `tone` or a category's `color`. */
export const IconTile = ({ icon, tone = 'primary', color, size = 36 }) => {
  const { colors } = useTheme();
  const backgroundColor = color
    ? color + TINT_ALPHA
    : colors[`${tone}-surface`];
  return (
    <View
      className="items-center justify-center rounded-tile"
      style={{ width: size, height: size, backgroundColor }}
    >
      <Icon
        icon={icon}
        size={Math.round(size * 0.44)}
        tone={tone}
        color={color}
      />
    </View>
  );
};
