import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';

// A smaller icon stands beside text, and grows with the font scale up to this size.
const MAX_INLINE_SIZE = 16;

/** Decorative. `tone` is a palette role, and `color` overrides it. */
export const Icon = memo(({ icon, size = 16, tone = 'foreground', color }) => {
  const { colors, fontScale } = useTheme();
  const scaledSize = Math.max(
    size,
    Math.min(size * fontScale, MAX_INLINE_SIZE),
  );
  return (
    <View aria-hidden>
      <FontAwesomeIcon
        icon={icon}
        size={scaledSize}
        color={color ?? colors[tone]}
      />
    </View>
  );
});
