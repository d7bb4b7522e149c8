import { useCallback } from 'react';
import { usePresentOverlay } from '../../context/OverlayContext';
import { ConfirmDialog } from '../overlays/ConfirmDialog';

/**
 * Returns `askConfirmation(props)`, which shows a ConfirmDialog. It resolves to
 * true or false for its two buttons, and undefined when it is dismissed.
 */
export function useConfirm() {
  const presentOverlay = usePresentOverlay();
  return useCallback(
    props => presentOverlay(ConfirmDialog, props),
    [presentOverlay],
  );
}
