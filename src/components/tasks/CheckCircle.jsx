import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';
import { PRIORITY_TONES } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from '../Icon';

const FILL_SPRING = { duration: 260, dampingRatio: 0.65 };

/** The picture only; the control around it has the role and the label. */
export const CheckCircle = ({ isChecked, priority = 0 }) => {
  const { colors } = useTheme();
  const tone = PRIORITY_TONES[priority];
  const fillStyle = useAnimatedStyle(() => ({
    opacity: isChecked ? 1 : 0,
    transform: [{ scale: withSpring(isChecked ? 1 : 0.4, FILL_SPRING) }],
  }));

  return (
    <View className="h-icon w-icon">
      <View
        className="flex-1 rounded-full border-2"
        style={{
          borderColor: colors[isChecked ? 'primary' : tone],
          backgroundColor: colors[`${tone}-surface`],
        }}
      />
      <Animated.View style={[StyleSheet.absoluteFill, fillStyle]}>
        <View className="flex-1 items-center justify-center rounded-full bg-primary">
          {isChecked && <Icon icon={faCheck} size={13} tone="on-primary" />}
        </View>
      </Animated.View>
    </View>
  );
};
