import { View } from 'react-native';
import { AppText } from './AppText';

export const SectionHeader = ({ title, detail, tone }) => (
  <View className="flex-row items-baseline justify-between gap-3 px-1 pb-2 pt-4">
    <AppText role="heading" variant="section" tone={tone} className="shrink">
      {title}
    </AppText>
    <AppText variant="caption" tone="foreground-muted">
      {detail}
    </AppText>
  </View>
);
