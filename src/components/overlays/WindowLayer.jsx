import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

const styles = StyleSheet.create({ layer: { pointerEvents: 'box-none' } });

/** Draws above every screen. On iOS, modal screens cover the app's root view. */
export const WindowLayer = ({ isModal, children }) =>
  Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={isModal}>
      {children}
    </FullWindowOverlay>
  ) : (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>{children}</View>
  );
