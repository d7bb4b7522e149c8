import { useEffect } from 'react';
import { Keyboard, Platform } from 'react-native';

/**
 * Android's Back hides the keyboard but leaves the input focused, and `focus()`
 * on a focused input does not show the keyboard again.
 */
export function useBlurOnKeyboardHide(inputRef) {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = Keyboard.addListener('keyboardDidHide', () =>
      inputRef.current?.blur(),
    );
    return () => subscription.remove();
  }, [inputRef]);
}
