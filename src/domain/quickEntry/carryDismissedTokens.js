import { LEADING_WORDS } from './lexicon/contextWords';

// A dismissal outlasts a typo in its word while this many first letters remain.
const STEM_LENGTH = 3;

function listWords(text) {
  return text.split(/\s+/).filter(Boolean);
}

// One changed word is a correction; more, with most of the title gone, is a paste.
function isReplacement(previousText, text, dismissedText) {
  const titleWords = listWords(previousText).filter(
    word => !dismissedText.includes(word),
  );
  const removedCount = titleWords.filter(word => !text.includes(word)).length;
  const addedCount = listWords(text).filter(
    word => !previousText.includes(word),
  ).length;
  return (
    addedCount > 0 &&
    addedCount + removedCount > 2 &&
    removedCount > titleWords.length / 2
  );
}

/**
 * Returns the `dismissedTokens` that still hold after one change from
 * `previousText` to `text`: none when the line was replaced, and otherwise
 * those whose words were not deleted.
 */
export function carryDismissedTokens(dismissedTokens, previousText, text) {
  const lowerText = text.toLowerCase();
  const phrases = dismissedTokens.map(token => token.text.toLowerCase());
  if (isReplacement(previousText.toLowerCase(), lowerText, phrases.join(' '))) {
    return [];
  }
  return dismissedTokens.filter((_, index) =>
    listWords(phrases[index]).some(
      word =>
        !LEADING_WORDS.has(word) &&
        lowerText.includes(word.slice(0, STEM_LENGTH)),
    ),
  );
}
