import {
  createContext,
  useCallback,
  useContext,
  useRef,
  useState,
} from 'react';
import { Keyboard } from 'react-native';
import { DURATIONS_MS } from '../constants/tokens';

const OverlaysContext = createContext(null);
const PresentOverlayContext = createContext(null);

/** True inside an overlay while it animates out. */
export const IsClosingContext = createContext(false);

export const OverlayProvider = ({ children }) => {
  const [overlays, setOverlays] = useState([]);
  const overlayCount = useRef(0);

  const closeOverlay = useCallback(key => {
    setOverlays(current =>
      current.map(overlay =>
        overlay.key === key ? { ...overlay, isClosing: true } : overlay,
      ),
    );
    setTimeout(
      () =>
        setOverlays(current => current.filter(overlay => overlay.key !== key)),
      DURATIONS_MS.sheet,
    );
  }, []);

  const presentOverlay = useCallback(
    (Component, props) =>
      new Promise(resolve => {
        overlayCount.current += 1;
        const key = overlayCount.current;
        const onClose = result => {
          Keyboard.dismiss();
          closeOverlay(key);
          resolve(result);
        };
        const content = <Component {...props} onClose={onClose} />;
        Keyboard.dismiss();
        setOverlays(current => [
          ...current,
          { key, content, isClosing: false },
        ]);
      }),
    [closeOverlay],
  );

  return (
    <PresentOverlayContext value={presentOverlay}>
      <OverlaysContext value={overlays}>{children}</OverlaysContext>
    </PresentOverlayContext>
  );
};

/**
 * Returns `presentOverlay(Component, props)`, which shows a sheet or a dialog
 * above every screen. It resolves to the value that the component passes to its
 * `onClose` prop: undefined when the user dismisses it.
 */
export function usePresentOverlay() {
  return useContext(PresentOverlayContext);
}

export function useOverlays() {
  return useContext(OverlaysContext);
}
