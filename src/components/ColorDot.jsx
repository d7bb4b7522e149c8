import { View } from 'react-native';

export const ColorDot = ({ color }) => (
  <View className="h-2 w-2 rounded-full" style={{ backgroundColor: color }} />
);
