import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { IsClosingContext, useOverlays } from '../../context/OverlayContext';
import { WindowLayer } from './WindowLayer';

/** Renders the screens in `children`, and the open sheets and dialogs above them. */
export const OverlayHost = ({ children }) => {
  const overlays = useOverlays();
  const topOverlay = overlays.filter(overlay => !overlay.isClosing).pop();
  return (
    <>
      <View
        className="flex-1"
        collapsable={false}
        aria-hidden={Boolean(topOverlay)}
      >
        {children}
      </View>
      {overlays.map(({ key, content, isClosing }) => (
        <WindowLayer key={key} isModal={!isClosing}>
          <GestureHandlerRootView
            aria-hidden={key !== topOverlay?.key}
            style={StyleSheet.absoluteFill}
          >
            <IsClosingContext value={isClosing}>{content}</IsClosingContext>
          </GestureHandlerRootView>
        </WindowLayer>
      ))}
    </>
  );
};
