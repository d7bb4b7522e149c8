import { createContext, useContext, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

const OverlaysContext = createContext(null);
const OverlayCommandsContext = createContext(null);

/** The enclosing overlay. Once `isClosing`, it stays mounted until `unmountOverlay()`. */
export const CurrentOverlayContext = createContext({ isClosing: false });

function createOverlayCommands(setOverlays) {
  const closeHandlers = new Set();
  let overlayCount = 0;
  let dirtyOverlayCount = 0;

  function markClosing(key) {
    setOverlays(overlays =>
      overlays.map(overlay =>
        overlay.key === key ? { ...overlay, isClosing: true } : overlay,
      ),
    );
  }

  function presentOverlay(Component, props) {
    overlayCount += 1;
    const key = overlayCount;
    const unmountOverlay = () =>
      setOverlays(overlays => overlays.filter(overlay => overlay.key !== key));
    Keyboard.dismiss();
    return new Promise(resolve => {
      const closeOverlay = result => {
        closeHandlers.delete(closeOverlay);
        Keyboard.dismiss();
        markClosing(key);
        resolve(result);
      };
      const content = <Component {...props} onClose={closeOverlay} />;
      closeHandlers.add(closeOverlay);
      setOverlays(overlays => [
        ...overlays,
        { key, content, isClosing: false, unmountOverlay },
      ]);
    });
  }

  function dismissOverlays() {
    Keyboard.dismiss();
    closeHandlers.forEach(closeOverlay => closeOverlay());
  }

  function reportUnsavedChanges() {
    dirtyOverlayCount += 1;
    return () => {
      dirtyOverlayCount -= 1;
    };
  }

  return {
    presentOverlay,
    dismissOverlays,
    reportUnsavedChanges,
    hasUnsavedChanges: () => dirtyOverlayCount > 0,
  };
}

export const OverlayProvider = ({ children }) => {
  const [overlays, setOverlays] = useState([]);
  const [commands] = useState(() => createOverlayCommands(setOverlays));
  return (
    <OverlayCommandsContext value={commands}>
      <OverlaysContext value={overlays}>{children}</OverlaysContext>
    </OverlayCommandsContext>
  );
};

/**
 * Returns `presentOverlay(Component, props)`, which shows a sheet or a dialog
 * above every screen. It resolves to the value that the component passes to its
 * `onClose` prop: undefined when the user dismisses it.
 */
export function usePresentOverlay() {
  return useContext(OverlayCommandsContext).presentOverlay;
}

export function useOverlayCommands() {
  return useContext(OverlayCommandsContext);
}

/** While `isDirty`, `hasUnsavedChanges()` is true. */
export function useReportUnsavedChanges(isDirty) {
  const { reportUnsavedChanges } = useOverlayCommands();
  useEffect(
    () => (isDirty ? reportUnsavedChanges() : undefined),
    [isDirty, reportUnsavedChanges],
  );
}

export function useOverlays() {
  return useContext(OverlaysContext);
}
