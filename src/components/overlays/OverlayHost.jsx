import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  CurrentOverlayContext,
  useOverlays,
} from '../../context/OverlayContext';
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
      {overlays.map(overlay => (
        <WindowLayer key={overlay.key} isModal={!overlay.isClosing}>
          <GestureHandlerRootView style={StyleSheet.absoluteFill}>
            <Layer isCovered={overlay !== topOverlay}>
              <CurrentOverlayContext value={overlay}>
                {overlay.content}
              </CurrentOverlayContext>
            </Layer>
          </GestureHandlerRootView>
        </WindowLayer>
      ))}
    </>
  );
};
