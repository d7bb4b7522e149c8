import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { DURATIONS_MS, SIZES } from '../../constants/tokens';
import {
  useToastCommands,
  useToastLayout,
  useVisibleToasts,
} from '../../context/ToastContext';
import { AppText, BarFontScale } from '../AppText';
import { Button } from '../Button';
import { useKeyboardInset } from '../layout/useKeyboardInset';
import { useTabBarLayout } from '../layout/useTabBarLayout';
import { Icon } from '../Icon';
import { TOAST_GAP } from './ToastDock';
import { WindowLayer } from './WindowLayer';

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.content,
    paddingHorizontal: SIZES.gutter,
    gap: TOAST_GAP,
    pointerEvents: 'box-none',
  },
});

const Toast = ({ message, isError, action, undo }) => {
  const { t } = useTranslation();
  const { showToast, hideNotice, popUndo } = useToastCommands();

  const undoChange = () => {
    const { error } = undo();
    // AppNotices reports a failed write, and the Undo stays for another try.
    if (error === 'storage') {
      return;
    }
    popUndo();
    if (error) {
      showToast({ message: t('errors.undoFailed'), isError: true });
    }
  };

  const runAction = () => {
    hideNotice();
    action.onPress();
  };

  return (
    <Animated.View entering={FadeInDown.duration(DURATIONS_MS.fade)}>
      <View className="min-h-field flex-row items-center gap-3 rounded-control bg-foreground pl-4 pr-1">
        <Icon
          icon={isError ? faCircleExclamation : faCircleCheck}
          tone="background"
        />
        <AppText tone="background" className="flex-1 py-2 pr-2">
          {message}
        </AppText>
        {(undo || action) && (
          <Button
            label={undo ? t('common.undo') : action.label}
            variant="plain"
            tone="background"
            size="small"
            onPress={undo ? undoChange : runAction}
          />
        )}
      </View>
    </Animated.View>
  );
};

function useBottomOffset() {
  const keyboardInset = useKeyboardInset();
  const { bottomMargin, clearance } = useTabBarLayout();
  const { dockCount } = useToastLayout();
  if (keyboardInset > 0) {
    return keyboardInset + TOAST_GAP;
  }
  return dockCount > 0 ? bottomMargin : clearance;
}

export const ToastHost = () => {
  const toasts = useVisibleToasts();
  const { setHeight } = useToastCommands();
  const { dockCount } = useToastLayout();
  const bottom = useBottomOffset();
  if (toasts.length === 0) {
    return null;
  }

  // On iOS the layer mounted last is on top, so it remounts with each new sheet.
  return (
    <WindowLayer key={dockCount} isModal={false}>
      <View
        style={[styles.stack, { bottom }]}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        <BarFontScale>
          {toasts.map(({ key, ...toast }) => (
            <Toast key={key} {...toast} />
          ))}
        </BarFontScale>
      </View>
    </WindowLayer>
  );
};
