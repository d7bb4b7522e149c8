import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';

export const Card = ({ className = '', style, ...viewProps }) => {
  const { shadows } = useTheme();
  return (
    <View
      className={`rounded-card bg-card ${className}`}
      style={[shadows.card, style]}
      {...viewProps}
    />
  );
};
