import { groupBy } from '../../../utils/collections';
import { hasWords } from '../readers/readWords';

// Names and compounds that contain a keyword but do not say when a task is due.
const PHRASES = [
  'black friday, good friday, casual friday, tgi friday, cyber monday',
  'easter monday, easter sunday, palm sunday, ash wednesday, fat tuesday',
  'shrove tuesday, giving tuesday, taco tuesday, ruby tuesday, super tuesday',
  'maundy thursday, throwback thursday, sunday school, sunday times',
  'saturday night live, friday night lights, monday night football',
  'usa today, psychology today, today show, tonight show, high noon',
  'mon cheri, mon chéri, mon ami, mon amour, stir fri, newly wed, newly weds',
  'sat prep, sat test, sat exam, sat practice, sat score, sat scores, sat nav',
  'sun cream, sun screen, sun block, sun lotion, sun hat, sun glasses, sun room',
  'the sun, the sat, the daily',
  'everyday bag, everyday carry, everyday clothes, everyday essentials',
  'everyday items, everyday life, everyday makeup, everyday math',
  'everyday shoes, everyday use, everyday wear',
]
  .join(', ')
  .split(', ')
  .map(phrase => phrase.split(' '));

const PHRASES_BY_FIRST_WORD = groupBy(PHRASES, ([firstWord]) => firstWord);

export const LITERAL_FIRST_WORDS = Array.from(PHRASES_BY_FIRST_WORD.keys());

export function matchLiteralPhrase(words, index) {
  const phrase = PHRASES_BY_FIRST_WORD.get(words[index]).find(
    phraseWords =>
      phraseWords[1] === words[index + 1] &&
      hasWords(words, index, phraseWords),
  );
  return phrase ? { type: 'text', endIndex: index + phrase.length } : null;
}
