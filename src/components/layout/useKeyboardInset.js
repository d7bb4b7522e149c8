import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height that the keyboard covers at the bottom of the window, or 0. */
export function useKeyboardInset() {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics().height : 0,
  );

  useEffect(() => {
    const showKeyboard = event => setHeight(event.endCoordinates.height);
    const hideKeyboard = () => setHeight(0);
    // iOS sends the "will" events as its animation starts; Android has none.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', showKeyboard),
      Keyboard.addListener('keyboardDidShow', showKeyboard),
      Keyboard.addListener('keyboardWillHide', hideKeyboard),
      Keyboard.addListener('keyboardDidHide', hideKeyboard),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  // Android reports the height without the navigation bar under the keyboard.
  return height > 0 && Platform.OS === 'android'
    ? height + insets.bottom
    : height;
}
