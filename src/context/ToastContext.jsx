import { createContext, useContext, useEffect, useReducer } from 'react';
import { AccessibilityInfo } from 'react-native';
import { TOAST_DURATION_MS } from '../constants/limits';

const ToastContext = createContext(null);
const SetToastContext = createContext(null);

export const ToastProvider = ({ children }) => {
  const [toast, setToast] = useReducer(
    (current, next) => next && { ...next, key: (current?.key ?? 0) + 1 },
    null,
  );

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <SetToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </SetToastContext>
  );
};

/**
 * Returns `showToast({ message, isError?, action?: { label, onPress } })`. A
 * toast replaces the previous one, and null removes it.
 */
export function useShowToast() {
  return useContext(SetToastContext);
}

export function useCurrentToast() {
  return useContext(ToastContext);
}
