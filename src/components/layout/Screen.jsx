import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EdgeFade } from './EdgeFade';
import { useKeyboardInset } from './useKeyboardInset';
import { useIsInTab } from './useTabBarLayout';
import { ToastDock } from '../overlays/ToastDock';
import { useToastLayout } from '../../context/ToastContext';

const ToastFade = () =>
  useToastLayout().height > 0 && <EdgeFade edge="bottom" />;

/**
 * The page behind a screen, clear of the status bar, cut-outs and keyboard.
 * `children` is a scroll view, which fades under the optional fixed `header`.
 */
export const Screen = ({ header, children }) => {
  const insets = useSafeAreaInsets();
  const keyboardInset = useKeyboardInset();
  const isInTab = useIsInTab();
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
      {header}
      <View className="flex-1">
        {children}
        <EdgeFade edge="top" />
        {!isInTab && <ToastFade />}
      </View>
      {!isInTab && <ToastDock />}
    </View>
  );
};
