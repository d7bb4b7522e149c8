import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES } from '../../constants/tokens';
import { useToastLayout } from '../../context/ToastContext';
import { EdgeFade } from '../layout/EdgeFade';
import { useKeyboardInset } from '../layout/useKeyboardInset';
import { useTabBarLayout } from '../layout/useTabBarLayout';
import { ToastDock } from './ToastDock';
import { useVisibleHeight } from '../layout/useVisibleHeight';

const MIN_HEIGHT_FOR_PINNED_FOOTER = 700;

/** Props for the scroll view of a sheet, whose content scrolls to the sheet's edge. */
export function useSheetScrollProps() {
  const insets = useSafeAreaInsets();
  const hasKeyboard = useKeyboardInset() > 0;
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      paddingHorizontal: SIZES.gutter,
      paddingTop: SIZES.fade,
      paddingBottom: SIZES.gutter + (hasKeyboard ? 0 : insets.bottom),
    },
  };
}

export const SheetBody = ({ footer, hasOwnScroll, children }) => {
  const scrollProps = useSheetScrollProps();
  const visibleHeight = useVisibleHeight();
  const isFooterPinned =
    Boolean(footer) && visibleHeight >= MIN_HEIGHT_FOR_PINNED_FOOTER;
  const { height: toastHeight } = useToastLayout();
  const { bottomMargin } = useTabBarLayout();
  return (
    <>
      <View className="shrink grow">
        {hasOwnScroll ? (
          children
        ) : (
          <ScrollView {...scrollProps}>
            {children}
            {!isFooterPinned && footer}
          </ScrollView>
        )}
        <EdgeFade edge="top" />
        {(isFooterPinned || toastHeight > 0) && <EdgeFade edge="bottom" />}
      </View>
      {isFooterPinned && (
        <View
          className="px-gutter"
          style={toastHeight === 0 && { paddingBottom: bottomMargin }}
        >
          {footer}
        </View>
      )}
      <ToastDock />
    </>
  );
};
