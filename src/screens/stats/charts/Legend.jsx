import { View } from 'react-native';
import { AppText } from '../../../components/AppText';

const SWATCH_CLASSES = {
  primary: 'h-2.5 w-2.5 rounded-full bg-primary',
  soft: 'h-2.5 w-2.5 rounded-full bg-primary-soft',
  line: 'h-1 w-3.5 rounded-full bg-primary',
  thinLine: 'h-0.5 w-3.5 rounded-full bg-outline',
};

/** @param {{swatch: string, label: string, value?: string}[]} items */
export const Legend = ({ items }) => (
  <View className="mt-2 flex-row flex-wrap gap-x-4 gap-y-1">
    {items.map(({ swatch, label, value }) => (
      <View key={label} accessible className="flex-row items-center gap-1.5">
        <View className={SWATCH_CLASSES[swatch]} />
        <AppText variant="caption" tone="foreground-muted">
          {label}
        </AppText>
        {value && <AppText variant="label">{value}</AppText>}
      </View>
    ))}
  </View>
);
