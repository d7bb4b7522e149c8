import { View } from 'react-native';
import { AppText } from '../../../components/AppText';

/** @param {{label: string, value: string}[]} metrics */
export const MetricRow = ({ metrics }) => (
  <View className="flex-row flex-wrap gap-x-2 gap-y-3">
    {metrics.map(({ label, value }) => (
      <View
        key={label}
        accessible
        role="group"
        aria-label={`${label}, ${value}`}
        className="min-w-[27%] grow"
      >
        <AppText variant="heading">{value}</AppText>
        <AppText variant="caption" tone="foreground-muted">
          {label}
        </AppText>
      </View>
    ))}
  </View>
);
