import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { DURATIONS_MS, SIZES } from '../../constants/tokens';
import { useCurrentToast, useShowToast } from '../../context/ToastContext';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { useKeyboardInset } from '../hooks/useKeyboardInset';
import { useTabBarLayout } from '../hooks/useTabBarLayout';
import { Icon } from '../Icon';
import { WindowLayer } from './WindowLayer';

const KEYBOARD_GAP = 12;

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.content,
    paddingHorizontal: SIZES.gutter,
  },
});

export const ToastHost = () => {
  const toast = useCurrentToast();
  const showToast = useShowToast();
  const keyboardInset = useKeyboardInset();
  const { clearance } = useTabBarLayout();
  if (toast === null) {
    return null;
  }

  const { key, message, isError, action } = toast;
  const bottom = keyboardInset > 0 ? keyboardInset + KEYBOARD_GAP : clearance;
  const runAction = () => {
    showToast(null);
    action.onPress();
  };

  // A new layer for each toast puts it above the modals opened since the last.
  return (
    <WindowLayer key={key} isModal={false}>
      <Animated.View
        entering={FadeInDown.duration(DURATIONS_MS.fade)}
        style={[styles.position, { bottom }]}
      >
        <View className="min-h-[52px] flex-row items-center gap-3 rounded-control bg-foreground pl-4 pr-1">
          <Icon
            icon={isError ? faCircleExclamation : faCircleCheck}
            tone="background"
          />
          <AppText tone="background" className="flex-1 py-2 pr-2">
            {message}
          </AppText>
          {action && (
            <Button
              label={action.label}
              variant="plain"
              tone="background"
              size="small"
              onPress={runAction}
            />
          )}
        </View>
      </Animated.View>
    </WindowLayer>
  );
};
