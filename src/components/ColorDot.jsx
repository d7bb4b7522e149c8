import { View } from 'react-native';

export const ColorDot = ({ color, size = 8 }) => (
  <View
    className="rounded-full"
    style={{ width: size, height: size, backgroundColor: color }}
  />
);
