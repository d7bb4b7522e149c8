import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { DURATIONS_MS } from '../constants/tokens';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 18;

const SwitchTrack = ({ isOn, disabled }) => {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: DURATIONS_MS.fade,
        }),
      },
    ],
  }));
  return (
    <View
      className={`w-12 rounded-full p-[3px] ${isOn ? 'bg-primary' : 'bg-outline'} ${disabled ? 'opacity-40' : ''}`}
    >
      <Animated.View style={thumbStyle}>
        <View className="h-6 w-6 rounded-full bg-thumb" />
      </Animated.View>
    </View>
  );
};

/** A row that is one switch as a whole. Disabled, its text stays readable. */
export const SwitchRow = ({ isOn, disabled, onChange, ...rowProps }) => (
  <ListRow
    role="switch"
    aria-checked={isOn}
    aria-disabled={disabled}
    accessory={<SwitchTrack isOn={isOn} disabled={disabled} />}
    hasChevron={false}
    onPress={disabled ? undefined : () => onChange(!isOn)}
    {...rowProps}
  />
);
