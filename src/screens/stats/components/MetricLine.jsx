import { View } from 'react-native';
import { AppText } from '../../../components/AppText';

/** A large value, and its `detail` on the same baseline. */
export const MetricLine = ({ value, detail, ...viewProps }) => (
  <View className="flex-row flex-wrap items-baseline gap-x-1.5" {...viewProps}>
    <AppText variant="figure">{value}</AppText>
    <AppText variant="caption" tone="foreground-muted" className="shrink">
      {detail}
    </AppText>
  </View>
);
