/**
 * Returns an Undo that expires at the next import or erase.
 * @param undoChange takes the state at the time of the Undo, and returns its
 * result, or nothing when a later change conflicts with it
 */
export function createUndo(getCurrentState, undoChange) {
  const { replacementCount } = getCurrentState();
  return () => {
    const state = getCurrentState();
    const result =
      state.replacementCount === replacementCount ? undoChange(state) : null;
    return result ?? { error: 'undoExpired' };
  };
}
