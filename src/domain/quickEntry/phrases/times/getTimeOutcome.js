import { isLabelNumber, UNIT_WORDS } from '../../lexicon/contextWords';
import { createWordSet, includesAny } from '../../lexicon/wordCollections';
import { isDateOrRepeat } from '../../match';
import { applyOrIgnore, TEXT } from '../../outcomes';
import { getNumberOutcome } from './getNumberOutcome';

// A number before one of these is part of an address: "at 12 Oak Street".
const STREET_WORDS = createWordSet(
  'street st road rd avenue ave lane blvd boulevard',
);
// Books of the Bible that are also first names: "john 3:16", "call john 3:15".
const BOOK_NAMES = createWordSet(
  'matthew mark luke john james peter timothy daniel joshua samuel jeremiah',
);

function isQuantityOrAddress({ words, endIndex, nextWord, nextMatch }) {
  return (
    nextMatch === null &&
    (UNIT_WORDS.has(nextWord) ||
      nextWord === 'of' ||
      (!/^(?:at|on|in|to)$/.test(nextWord) &&
        includesAny(words.slice(endIndex + 1, endIndex + 3), STREET_WORDS)))
  );
}

// "john 3:16" is a verse, and "1:30 hours" a duration.
function isVerseOrDuration(time, { words, endIndex, previousWord, nextWord }) {
  return (
    (BOOK_NAMES.has(previousWord) && time.minute % 5 !== 0) ||
    (time.hour <= 12 && UNIT_WORDS.has(words[endIndex - 1])) ||
    UNIT_WORDS.has(nextWord)
  );
}

/** Decides whether the line means `time`, a TimeOfDay, as a time. */
export function getTimeOutcome(time, dayPart, context) {
  const { preposition, previousMatch, isAtBoundary } = context;
  if (time.isExplicit) {
    // "midnight mass"
    const isModifier =
      time.hour === 24 &&
      preposition === null &&
      !isAtBoundary &&
      !isDateOrRepeat(previousMatch);
    return applyOrIgnore(!isModifier);
  }
  if (isLabelNumber(context)) {
    return TEXT;
  }
  if (time.separator === ':') {
    return applyOrIgnore(
      preposition !== null || !isVerseOrDuration(time, context),
    );
  }
  return isQuantityOrAddress(context)
    ? TEXT
    : getNumberOutcome(time, dayPart, context);
}
