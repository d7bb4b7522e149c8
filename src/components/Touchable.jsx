import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useGuardedPress } from './hooks/useGuardedPress';

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.4 },
});

/** The base of every control: a button with pressed and disabled states. */
export const Touchable = ({
  role = 'button',
  disabled,
  style,
  onPress,
  ...props
}) => {
  const [isPressed, setIsPressed] = useState(false);
  const handlePress = useGuardedPress(onPress);
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={handlePress}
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
