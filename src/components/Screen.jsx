import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardInset } from './hooks/useKeyboardInset';

/** The page behind a screen, clear of the status bar, cut-outs and keyboard. */
export const Screen = ({ children }) => {
  const insets = useSafeAreaInsets();
  const keyboardInset = useKeyboardInset();
  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: keyboardInset,
      }}
    >
      {children}
    </View>
  );
};
