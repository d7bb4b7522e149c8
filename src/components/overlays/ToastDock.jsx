import { useEffect } from 'react';
import { View } from 'react-native';
import { useToastCommands, useToastLayout } from '../../context/ToastContext';
import { useKeyboardInset } from '../layout/useKeyboardInset';
import { useTabBarLayout } from '../layout/useTabBarLayout';

export const TOAST_GAP = 8;

/**
 * The last child of a sheet or a screen that covers the tab bar. It moves the
 * toasts to the bottom edge and reserves their space, so they cover no control.
 */
export const ToastDock = () => {
  const commands = useToastCommands();
  const { height } = useToastLayout();
  const { bottomMargin } = useTabBarLayout();
  const margin = useKeyboardInset() > 0 ? TOAST_GAP : bottomMargin;
  useEffect(() => commands?.dockToasts(), [commands]);
  return height > 0 && <View style={{ height: height + margin + TOAST_GAP }} />;
};
