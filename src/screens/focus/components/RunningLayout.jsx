import { View } from 'react-native';
import { AppText } from '../../../components/AppText';

/** A countdown, one line about it, and a row of buttons in `children`. */
export const RunningLayout = ({ countdown, message, children }) => (
  <>
    <View className="max-h-[420px] grow justify-center gap-5 pb-5">
      {countdown}
      {message && (
        <AppText variant="heading" className="text-center" numberOfLines={2}>
          {message}
        </AppText>
      )}
    </View>
    <View className="flex-row flex-wrap gap-2.5">{children}</View>
  </>
);
