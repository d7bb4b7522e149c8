import { normalizeWhitespace } from '../../utils/text';

const SEPARATORS = ',;:-–—，、';
const ENCLOSING_PAIRS = ['()', '[]', '{}', '""', '“”', "''", '‘’'];
// Punctuation joined to the token, or standing alone after it. The marks in
// ".net", "-5" and a dismissed "!" belong to the title.
const LEADING_PUNCTUATION = /^(?:[,;:.!?…，。、！？–—-]+|\s+[,;:.?–—-]+(?!\S))/;

function trimSeparators(text) {
  let length = text.length;
  while (length > 0 && ` ${SEPARATORS}`.includes(text[length - 1])) {
    length -= 1;
  }
  return text.slice(0, length);
}

// Joins the text on both sides of a removed token.
function joinAroundToken(textBefore, textAfter) {
  const isEnclosed = ENCLOSING_PAIRS.includes(
    textBefore.slice(-1) + textAfter[0],
  );
  const head = (isEnclosed ? textBefore.slice(0, -1) : textBefore).trimEnd();
  const after = isEnclosed ? textAfter.slice(1) : textAfter;
  const punctuation = LEADING_PUNCTUATION.exec(after)?.[0] ?? '';
  const rest = after.slice(punctuation.length).trimStart();
  if (rest === '') {
    return trimSeparators(head);
  }
  const isDangling =
    head === '' || `${SEPARATORS}.!?([`.includes(head.slice(-1));
  const keptPunctuation = isDangling ? '' : punctuation;
  const isInsideBracket = /[([]/.test(head.slice(-1)) || /^[)\]]/.test(rest);
  return `${head}${keptPunctuation}${isInsideBracket ? '' : ' '}${rest}`;
}

/**
 * Removes the ordered character `ranges` and the punctuation that they leave dangling. If nothing
 * remains, the whole text is the title.
 */
export function buildTitle(text, ranges) {
  if (ranges.length === 0) {
    return normalizeWhitespace(text);
  }
  // From right to left, so that each join sees the text that really follows it.
  let tail = text.slice(ranges[ranges.length - 1].endIndex);
  for (let index = ranges.length - 1; index >= 0; index -= 1) {
    const head = text.slice(
      ranges[index - 1]?.endIndex ?? 0,
      ranges[index].startIndex,
    );
    // Tokens with only separators between them are removed as one.
    if (index === 0 || trimSeparators(head.trim()) !== '') {
      tail = joinAroundToken(head, tail);
    }
  }
  return normalizeWhitespace(tail) || normalizeWhitespace(text);
}
