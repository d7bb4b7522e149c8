import { useTheme } from '../context/ThemeContext';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A round button on a card surface, or a bare icon when `isPlain`. */
export const IconButton = ({
  icon,
  label,
  tone = 'foreground',
  isPlain = false,
  ...touchableProps
}) => {
  const { colors, shadows } = useTheme();
  return (
    <Touchable
      aria-label={label}
      className="h-touch w-touch items-center justify-center rounded-full"
      style={!isPlain && [shadows.card, { backgroundColor: colors.card }]}
      {...touchableProps}
    >
      <Icon icon={icon} size={isPlain ? 14 : 17} tone={tone} />
    </Touchable>
  );
};
