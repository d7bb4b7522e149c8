import { useCallback } from 'react';
import { useOverlayCommands } from '../../context/OverlayContext';
import { useConfirmDiscard } from './useConfirm';

/**
 * Returns a function that closes the keyboard and every sheet and dialog. It
 * resolves to false, and closes nothing, when the user keeps unsaved changes.
 */
export function useDismissOverlays() {
  const { dismissOverlays, hasUnsavedChanges } = useOverlayCommands();
  const confirmDiscard = useConfirmDiscard();
  return useCallback(async () => {
    if (hasUnsavedChanges() && !(await confirmDiscard())) {
      return false;
    }
    dismissOverlays();
    return true;
  }, [confirmDiscard, dismissOverlays, hasUnsavedChanges]);
}
