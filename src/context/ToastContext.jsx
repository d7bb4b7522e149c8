import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useReducer,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { TOAST_DURATION_MS } from '../constants/limits';

/**
 * @typedef {object} Toast
 * @property {string} message
 * @property {boolean} [isError]
 * @property {boolean} [isLowPriority] dropped while another notice shows
 * @property {{label: string, onPress: Function}} [action]
 * @property {() => {error?: string}} [undo] the `undo` of a store action's result
 */

const ToastsContext = createContext(null);
const ToastCommandsContext = createContext(null);
const ToastLayoutContext = createContext({ height: 0, dockCount: 0 });

// `notice` and `undoStack` are separate, so that neither kind removes the other.
const NO_TOASTS = { notice: null, undoStack: [], shownCount: 0 };

function reduceToasts(state, { type, toast }) {
  switch (type) {
    case 'show': {
      if (toast.isLowPriority && state.notice) {
        return state;
      }
      const shownCount = state.shownCount + 1;
      const keyedToast = { ...toast, key: shownCount };
      return toast.undo
        ? { ...state, shownCount, undoStack: [...state.undoStack, keyedToast] }
        : { ...state, shownCount, notice: keyedToast };
    }
    case 'hideNotice':
      return { ...state, notice: null };
    case 'popUndo':
      return { ...state, undoStack: state.undoStack.slice(0, -1) };
    case 'clearUndoStack':
      return { ...state, undoStack: [] };
    default:
      throw new Error(`Unknown toast action type "${type}"`);
  }
}

/** Announces `toast`, and calls `onExpire` unless another one replaces it in time. */
function useToastLifetime(toast, onExpire) {
  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(onExpire, TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast, onExpire]);
}

export const ToastProvider = ({ children }) => {
  const [toasts, dispatch] = useReducer(reduceToasts, NO_TOASTS);
  const [height, setHeight] = useState(0);
  const [dockCount, setDockCount] = useState(0);
  const [commands] = useState(() => ({
    showToast: toast => dispatch({ type: 'show', toast }),
    hideNotice: () => dispatch({ type: 'hideNotice' }),
    popUndo: () => dispatch({ type: 'popUndo' }),
    clearUndoStack: () => dispatch({ type: 'clearUndoStack' }),
    setHeight,
    dockToasts() {
      setDockCount(count => count + 1);
      return () => setDockCount(count => count - 1);
    },
  }));
  const { notice, undoStack } = toasts;
  const undoToast = undoStack[undoStack.length - 1];
  useToastLifetime(notice, commands.hideNotice);
  useToastLifetime(undoToast, commands.clearUndoStack);

  const visibleToasts = useMemo(
    () => [notice, undoToast].filter(Boolean),
    [notice, undoToast],
  );
  const visibleHeight = visibleToasts.length > 0 ? height : 0;
  const layout = useMemo(
    () => ({ height: visibleHeight, dockCount }),
    [visibleHeight, dockCount],
  );

  return (
    <ToastCommandsContext value={commands}>
      <ToastLayoutContext value={layout}>
        <ToastsContext value={visibleToasts}>{children}</ToastsContext>
      </ToastLayoutContext>
    </ToastCommandsContext>
  );
};

/**
 * A toast with `undo` joins a stack that Undo steps back through. Any other
 * replaces the previous notice.
 * @returns {(toast: Toast) => void}
 */
export function useShowToast() {
  return useToastCommands().showToast;
}

/** Null outside the provider, as on the crash screen. */
export function useToastCommands() {
  return useContext(ToastCommandsContext);
}

export function useVisibleToasts() {
  return useContext(ToastsContext);
}

export function useToastLayout() {
  return useContext(ToastLayoutContext);
}
