import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useHasLargeText } from '../../../components/layout/useHasLargeText';

/** @param {{label: string, value: string}[]} metrics */
export const MetricRow = ({ metrics }) => {
  const widthClass = useHasLargeText() ? 'min-w-[48%]' : 'min-w-[27%]';
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-3">
      {metrics.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}, ${value}`}
          className={`grow ${widthClass}`}
        >
          <AppText variant="heading">{value}</AppText>
          <AppText variant="caption" tone="foreground-muted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
};
