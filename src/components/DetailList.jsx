import { View } from 'react-native';
import { AppText } from './AppText';
import { useHasLargeText } from './layout/useHasLargeText';
import { Icon } from './Icon';

/** A warning box in a dialog, with one line for each `{ icon, text }`. */
export const DetailList = ({ items }) => {
  const hasLargeText = useHasLargeText();
  return (
    <View className="gap-2 rounded-control bg-streak-surface px-3.5 py-3">
      {items.map(({ icon, text }) => (
        <View key={text} className="flex-row items-center gap-2">
          {!hasLargeText && (
            <View className="w-4 items-center">
              <Icon icon={icon} size={15} tone="streak" />
            </View>
          )}
          <AppText className="flex-1">{text}</AppText>
        </View>
      ))}
    </View>
  );
};
