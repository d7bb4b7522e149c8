import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR } from '../../constants/tokens';

const ADD_BUTTON_CLEARANCE = 26;

export function useIsInTab() {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** The bar's bottom margin, and the distance at which content clears the bar. */
export function useTabBarLayout() {
  const bottomMargin = Math.max(
    useSafeAreaInsets().bottom,
    TAB_BAR.minBottomMargin,
  );
  return {
    bottomMargin,
    clearance: bottomMargin + TAB_BAR.height + ADD_BUTTON_CLEARANCE,
  };
}
