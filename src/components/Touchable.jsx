import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSingleTap } from '../context/DoubleTapContext';

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.4 },
});

/**
 * The base of every control: a button with pressed and disabled states. A double
 * tap acts once, unless `isRepeatable` says that every tap counts, as on a pager.
 */
export const Touchable = ({
  role = 'button',
  disabled,
  isRepeatable = false,
  style,
  onPress,
  ...props
}) => {
  const [isPressed, setIsPressed] = useState(false);
  const pressOnce = useSingleTap(onPress);
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={isRepeatable ? () => onPress() : pressOnce}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        isPressed && onPress && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
};
