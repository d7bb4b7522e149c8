import { getFullRange } from './findMatches';
import { splitWords } from './splitWords';

function joinWords(words, { startIndex, endIndex }) {
  return ` ${words.slice(startIndex, endIndex).join(' ')}`;
}

// A dismissal names the matches with its text. If there is none, the user has
// typed on ("jan 1" to "jan 15"), and it names the matches that contain its text.
function findDismissedMatches(words, matches, dismissedTokens) {
  const dismissed = new Set();
  dismissedTokens.forEach(({ type, text }) => {
    const phrase = ` ${splitWords(text).words.join(' ')}`;
    const candidates = matches
      .flatMap(match =>
        match.dayPartMatch ? [match, match.dayPartMatch] : [match],
      )
      .filter(match => match.type === type);
    const joinFullRange = match => joinWords(words, getFullRange(match));
    const equalMatches = candidates.filter(
      match =>
        joinWords(words, match) === phrase || joinFullRange(match) === phrase,
    );
    const namedMatches =
      equalMatches.length > 0
        ? equalMatches
        : candidates.filter(
            match =>
              joinFullRange(match).includes(phrase) ||
              phrase.includes(joinWords(words, match)),
          );
    namedMatches.forEach(match => dismissed.add(match));
  });
  return dismissed;
}

// Beside a clock time, a part of day joins the token of its date or repeat.
// Without one, it is the time token.
function assignDayPart(winners, dismissed) {
  const owner = [winners.date, winners.repeat].find(
    match => match?.dayPartMatch && !dismissed.has(match.dayPartMatch),
  );
  if (owner && winners.time) {
    winners[owner.type] = { ...owner, ...getFullRange(owner) };
  } else if (owner) {
    winners.time = { ...owner.dayPartMatch, dayPart: owner.dayPart };
  }
}

/**
 * Picks the last match of each type that is not dismissed.
 *
 * @returns {{ winners: object, dayPart?: string }} `winners` is keyed by type.
 *   `dayPart` decides between am and pm.
 */
export function selectMatches(words, matches, dismissedTokens) {
  const dismissed = findDismissedMatches(words, matches, dismissedTokens);
  const winners = {};
  let dismissedDayPart;
  matches.forEach(match => {
    if (!dismissed.has(match)) {
      winners[match.type] = match;
    } else if (match.type !== 'time') {
      // Dismissing "tonight" must not turn "at 8" into the morning.
      dismissedDayPart = match.dayPart;
    }
  });
  // "in 20 minutes" sets the date too, so it also replaces an earlier date.
  if (
    winners.time?.resolveDate &&
    winners.date?.startIndex < winners.time.startIndex
  ) {
    winners.date = undefined;
  }
  assignDayPart(winners, dismissed);
  const dayPart =
    winners.time?.dayPart ??
    winners.date?.dayPart ??
    winners.repeat?.dayPart ??
    dismissedDayPart;
  return { winners, dayPart };
}
