/**
 * Returns an Undo that expires at the next import or erase.
 * @param undoChange takes the state at the time of the Undo, and returns its
 * result, or nothing when a later change conflicts with it
 */
export function createUndo(refreshAndGetState, undoChange) {
  const { replacementCount } = refreshAndGetState();
  return () => {
    const state = refreshAndGetState();
    const result =
      state.replacementCount === replacementCount ? undoChange(state) : null;
    return result ?? { error: 'undoExpired' };
  };
}
