import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { AppNotices } from './src/components/notices/AppNotices';
import { CrashBoundary } from './src/components/notices/CrashBoundary';
import { OverlayHost } from './src/components/overlays/OverlayHost';
import { ToastHost } from './src/components/overlays/ToastHost';
import { UpdateRequiredScreen } from './src/components/notices/UpdateRequiredScreen';
import { DoubleTapProvider } from './src/context/DoubleTapContext';
import { OverlayProvider } from './src/context/OverlayContext';
import { ServicesContext } from './src/context/ServicesContext';
import { StoreProvider, useAppState } from './src/context/StoreContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { ToastProvider } from './src/context/ToastContext';
import { i18n } from './src/localization/i18n';
import { RootStack } from './src/stacks/RootStack';

const AppContent = () =>
  useAppState(state => state.isUpdateRequired) ? (
    <UpdateRequiredScreen />
  ) : (
    <ToastProvider>
      <OverlayProvider>
        <OverlayHost>
          <RootStack />
        </OverlayHost>
        <ToastHost />
        <AppNotices />
      </OverlayProvider>
    </ToastProvider>
  );

/** Without `store`, the app opens its own on `services`. */
export const App = ({ services, store }) => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <I18nextProvider i18n={i18n}>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <ThemeProvider>
              <DoubleTapProvider>
                <CrashBoundary>
                  <AppContent />
                </CrashBoundary>
              </DoubleTapProvider>
            </ThemeProvider>
          </StoreProvider>
        </ServicesContext>
      </I18nextProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);
