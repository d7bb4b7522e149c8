import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** One of a row of choices on a card. `tone` colours its icon, and all of it when selected. */
export const ChoiceChip = ({
  label,
  icon,
  tone = 'primary',
  isSelected,
  ...touchableProps
}) => {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      hitSlop={{ top: 5, bottom: 5 }}
      className="min-h-chip grow flex-row items-center justify-center gap-1 rounded-full border px-2"
      style={{
        borderColor: colors[isSelected ? tone : 'card-muted'],
        backgroundColor: colors[isSelected ? `${tone}-surface` : 'card-muted'],
      }}
      {...touchableProps}
    >
      {icon && <Icon icon={icon} size={11} tone={tone} />}
      <AppText variant="label" tone={isSelected ? tone : 'foreground'}>
        {label}
      </AppText>
    </Touchable>
  );
};
