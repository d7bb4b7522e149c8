import { createContext, useContext, useId, useRef } from 'react';

const DOUBLE_TAP_MS = 300;
const DOUBLE_TAP_DISTANCE = 20;

const PreviousTapContext = createContext(null);

export const DoubleTapProvider = ({ children }) => (
  <PreviousTapContext value={useRef(null)}>{children}</PreviousTapContext>
);

// The position is compared too, because the first tap can replace the control
// under the finger, as Start does with Pause.
function isDoubleTap(first, second) {
  const intervalMs = Math.abs(second.timeStamp - first.timeStamp);
  const distance = Math.hypot(second.x - first.x, second.y - first.y);
  return (
    intervalMs < DOUBLE_TAP_MS &&
    (second.controlId === first.controlId || distance < DOUBLE_TAP_DISTANCE)
  );
}

/** Returns an event handler that calls `onTap`, except for the second tap of a double tap. */
export function useSingleTap(onTap) {
  const previousTap = useContext(PreviousTapContext);
  const controlId = useId();
  return event => {
    const tap = {
      controlId,
      x: event?.nativeEvent?.pageX,
      y: event?.nativeEvent?.pageY,
      // The event's own time excludes the rendering that the first tap caused.
      timeStamp: event?.timeStamp ?? Date.now(),
    };
    if (!previousTap.current || !isDoubleTap(previousTap.current, tap)) {
      previousTap.current = tap;
      onTap?.();
    }
  };
}
