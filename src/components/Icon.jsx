import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/** Decorative. `tone` is a palette role, and `color` overrides it. */
export const Icon = memo(({ icon, size = 16, tone = 'foreground', color }) => {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <FontAwesomeIcon icon={icon} size={size} color={color ?? colors[tone]} />
    </View>
  );
});
