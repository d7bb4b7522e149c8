export function createDraft(text = '') {
  return { text, dismissedTokens: [] };
}

/** Dismissed chips last until the line is emptied. */
export function setDraftText(draft, text) {
  return text === '' ? createDraft() : { ...draft, text };
}

export function dismissToken(draft, { type, text }) {
  return {
    ...draft,
    dismissedTokens: [...draft.dismissedTokens, { type, text }],
  };
}
