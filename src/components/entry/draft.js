import { carryDismissedTokens } from '../../domain/quickEntry/carryDismissedTokens';

export function createDraft(text = '') {
  return { text, dismissedTokens: [] };
}

export function setDraftText(draft, text) {
  return {
    text,
    dismissedTokens: carryDismissedTokens(
      draft.dismissedTokens,
      draft.text,
      text,
    ),
  };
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
