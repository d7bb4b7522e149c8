import { useId } from 'react';

const DOUBLE_TAP_MS = 300;
const DOUBLE_TAP_DISTANCE = 20;

let previousPress = null;

function isSecondTap(press) {
  return (
    previousPress !== null &&
    previousPress.controlId !== press.controlId &&
    press.timeStamp - previousPress.timeStamp < DOUBLE_TAP_MS &&
    Math.hypot(
      press.pageX - previousPress.pageX,
      press.pageY - previousPress.pageY,
    ) < DOUBLE_TAP_DISTANCE
  );
}

/**
 * Wraps `onPress` to ignore the second half of a double tap when the first half
 * put this control under the finger, as Start does with Pause.
 */
export function useGuardedPress(onPress) {
  const controlId = useId();
  return event => {
    const { pageX, pageY } = event?.nativeEvent ?? {};
    const press = { controlId, pageX, pageY, timeStamp: event?.timeStamp };
    if (!isSecondTap(press)) {
      previousPress = press;
      onPress?.();
    }
  };
}
