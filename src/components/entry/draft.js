export function createDraft(text = '') {
  return { text, dismissedTokens: [] };
}

/** Dismissed chips last until the line is emptied. */
export function setDraftText(draft, text) {
  return text === '' ? createDraft() : { ...draft, text, isExample: false };
}

export function dismissToken(draft, { type, text }) {
  return {
    ...draft,
    dismissedTokens: [...draft.dismissedTokens, { type, text }],
  };
}

/** An example never replaces text that the user typed. */
export function applyExample(draft, text) {
  const hasTypedText = draft.text.trim() !== '' && !draft.isExample;
  return hasTypedText ? draft : { ...createDraft(text), isExample: true };
}
