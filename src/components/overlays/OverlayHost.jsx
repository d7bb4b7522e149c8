import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { IsClosingContext, useOverlays } from '../../context/OverlayContext';
import { WindowLayer } from './WindowLayer';

const Layer = ({ isCovered, children }) => (
  <View className="flex-1" collapsable={false} aria-hidden={isCovered}>
    {children}
  </View>
);

/** Renders the screens in `children`, and the open sheets and dialogs above them. */
export const OverlayHost = ({ children }) => {
  const overlays = useOverlays();
  const topOverlay = overlays.filter(overlay => !overlay.isClosing).pop();
  return (
    <>
      <Layer isCovered={Boolean(topOverlay)}>{children}</Layer>
      {overlays.map(({ key, content, isClosing }) => (
        <WindowLayer key={key} isModal={!isClosing}>
          <GestureHandlerRootView style={StyleSheet.absoluteFill}>
            <Layer isCovered={key !== topOverlay?.key}>
              <IsClosingContext value={isClosing}>{content}</IsClosingContext>
            </Layer>
          </GestureHandlerRootView>
        </WindowLayer>
      ))}
    </>
  );
};
