import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import { SIZES } from '../../constants/tokens';
import { useIsInTab, useTabBarLayout } from './useTabBarLayout';

/** Props for a screen's scroll view: gutters, width limit and tab bar clearance. */
export function useScrollProps() {
  const isInTab = useIsInTab();
  const { bottomMargin, clearance } = useTabBarLayout();
  const paddingBottom = isInTab ? clearance : bottomMargin + SIZES.gutter;
  return useMemo(
    () => ({
      keyboardShouldPersistTaps: 'handled',
      onScrollBeginDrag: () => Keyboard.dismiss(),
      showsVerticalScrollIndicator: false,
      contentContainerStyle: {
        flexGrow: 1,
        width: '100%',
        maxWidth: SIZES.content,
        alignSelf: 'center',
        paddingHorizontal: SIZES.gutter,
        paddingTop: SIZES.fade,
        paddingBottom,
      },
    }),
    [paddingBottom],
  );
}
