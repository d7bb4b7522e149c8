import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A short tinted label. `tone` is a palette role that has a surface. */
export const Pill = ({
  label,
  icon,
  tone = 'primary',
  className = '',
  children,
}) => {
  const { colors } = useTheme();
  return (
    <View
      className={`flex-row items-center gap-1.5 rounded-card px-2.5 py-1 ${className}`}
      style={{ backgroundColor: colors[`${tone}-surface`] }}
    >
      {icon && <Icon icon={icon} size={12} tone={tone} />}
      <AppText variant="label" tone={tone} className="shrink">
        {label}
      </AppText>
      {children}
    </View>
  );
};
