/** Returns `undoChange`, which expires at the next import or erase. */
export function createUndo(getCurrentState, undoChange) {
  const { replacementCount } = getCurrentState();
  return () =>
    getCurrentState().replacementCount === replacementCount
      ? undoChange()
      : { error: 'undoExpired' };
}
