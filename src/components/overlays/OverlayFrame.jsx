import { useContext, useEffect, useEffectEvent } from 'react';
import {
  BackHandler,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSingleTap } from '../../context/DoubleTapContext';
import { CurrentOverlayContext } from '../../context/OverlayContext';
import { useKeyboardInset } from '../layout/useKeyboardInset';

const TOP_MARGIN = 16;

function useAndroidBack(isEnabled, onBack) {
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      handleBack,
    );
    return () => subscription.remove();
  }, [isEnabled]);
}

/**
 * The dimmed page behind a sheet or a dialog, clear of the keyboard. A tap on
 * it, Android Back and VoiceOver's escape gesture all call `onDismiss`.
 */
export const OverlayFrame = ({
  progress,
  onDismiss,
  handlesBack = true,
  className,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const keyboardInset = useKeyboardInset();
  const { isClosing } = useContext(CurrentOverlayContext);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.value }));
  const handleBackdropPress = useSingleTap(onDismiss);
  useAndroidBack(handlesBack && !isClosing, onDismiss);

  return (
    <View
      className={`flex-1 items-center ${className}`}
      style={[
        { paddingTop: insets.top + TOP_MARGIN, paddingBottom: keyboardInset },
        isClosing && styles.closing,
      ]}
      collapsable={false}
      onAccessibilityEscape={onDismiss}
    >
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable
          testID="backdrop"
          aria-hidden
          accessible={false}
          tabIndex={-1}
          className="flex-1 bg-scrim/50"
          onPress={handleBackdropPress}
        />
      </Animated.View>
      {children}
    </View>
  );
};

// The screen behind a closing overlay is usable at once.
const styles = StyleSheet.create({ closing: { pointerEvents: 'none' } });
