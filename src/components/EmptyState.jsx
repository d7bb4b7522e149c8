import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** `children` is the next step, such as a button. */
export const EmptyState = ({
  icon,
  tone = 'primary',
  title,
  message,
  children,
}) => {
  const { colors } = useTheme();
  return (
    <View className="grow items-center justify-center px-2 py-7">
      <View
        className="h-24 w-24 items-center justify-center rounded-full"
        style={{ backgroundColor: colors[`${tone}-surface`] }}
      >
        <Icon icon={icon} size={40} tone={tone} />
      </View>
      <AppText
        role="heading"
        variant="heading"
        className="mt-4 max-w-72 text-center"
      >
        {title}
      </AppText>
      <AppText tone="foreground-muted" className="mt-1.5 max-w-80 text-center">
        {message}
      </AppText>
      {children && <View className="mt-6 min-w-52">{children}</View>}
    </View>
  );
};
