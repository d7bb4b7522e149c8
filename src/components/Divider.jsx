import { View } from 'react-native';

export const Divider = ({ className = '' }) => (
  <View className={`h-px bg-border ${className}`} />
);
