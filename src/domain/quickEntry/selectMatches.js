import {
  isAdjacent,
  isDateOrRepeat,
  isRepeatWeekday,
  isWeekday,
  joinMatches,
} from './match';
import { SUGGESTED } from './outcomes';
import { removeDismissedMatches } from './removeDismissedMatches';

/**
 * @typedef {object} Selection the match that counts for each type, under the
 *   type's name: `date`, `time`, `repeat` and so on
 * @property {Match[]} suggestedMatches last first
 * @property {Match} [dayPartMatch] the last part of day without an hour
 * @property {string} [dayPart] its value, if it applies to the time
 * @property {Match} [undatedTime] a time that is withheld because its day is unclear
 */

export const EMPTY_SELECTION = { suggestedMatches: [] };

function selectLastOfEachType(matches) {
  const selection = { suggestedMatches: [] };
  for (const match of matches) {
    if (match.outcome === SUGGESTED) {
      selection.suggestedMatches.unshift(match);
    } else if (match.isDayPart) {
      selection.dayPartMatch = match;
    } else {
      selection[match.type] = match;
    }
  }
  // "in 20 minutes" sets the date too, so it also replaces an earlier date.
  const { date, time } = selection;
  return time?.resolveDate && date?.index < time.index
    ? { ...selection, date: undefined }
    : selection;
}

// "daily except sunday". A repeating task, or a habit with no day left, is unsupported.
function applyException(selection) {
  const { repeat, exception } = selection;
  const weekdays = (repeat.weekdays ?? []).filter(
    weekday => !exception.weekdays.includes(weekday),
  );
  return weekdays.length > 0
    ? { ...selection, repeat: { ...joinMatches(repeat, exception), weekdays } }
    : { ...selection, repeat: undefined, unsupportedRepeat: exception };
}

function applyRepeatWeekdays(selection) {
  const { repeat, date, exception } = selection;
  // "weekly review friday" repeats on Fridays.
  if (
    repeat?.weekdays?.length === 0 &&
    isRepeatWeekday(date) &&
    !date.staysInTitle
  ) {
    return {
      ...selection,
      repeat: { ...joinMatches(repeat, date), weekdays: [date.weekday] },
      date: undefined,
    };
  }
  return repeat && exception ? applyException(selection) : selection;
}

// A part of day is the time when the line has no other. Beside a time it decides
// am or pm, and joins the token of the date or repeat that it modifies.
function applyDayPart(selection, allMatches, words) {
  const { dayPartMatch } = selection;
  const isModified = match =>
    isDateOrRepeat(match) &&
    (isAdjacent(words, match, dayPartMatch) ||
      isAdjacent(words, dayPartMatch, match));
  const day = [selection.date, selection.repeat].find(isModified);
  // The day that it modifies was dismissed, or replaced by a later one.
  if (!day && allMatches.some(isModified)) {
    return selection;
  }
  const { dayPart, staysInTitle } = dayPartMatch;
  if (!selection.time) {
    const time = {
      ...dayPartMatch,
      staysInTitle: staysInTitle || day?.staysInTitle,
    };
    return { ...selection, dayPart, time };
  }
  if (staysInTitle) {
    return { ...selection, dayPart };
  }
  const joined = joinMatches(day ?? selection.time, dayPartMatch);
  return { ...selection, dayPart, [joined.type]: joined };
}

// No day is inferred for a time while the line names another. A likely
// suggested date is applied instead; otherwise the time is withheld.
function selectDayOfTime(selection, words) {
  const { time, date, repeat, unsupportedDate, suggestedMatches } = selection;
  if (time && (selection.unsupportedRepeat || selection.timeList)) {
    return { ...selection, time: undefined };
  }
  if (!time || time.resolveDate || date || repeat) {
    return selection;
  }
  const suggestedDates = suggestedMatches.filter(({ type }) => type === 'date');
  const likelyDate = suggestedDates.find(
    match =>
      isWeekday(match) ||
      words[match.index - 1] === 'to' ||
      time.endIndex === match.startIndex,
  );
  if (likelyDate) {
    return { ...selection, date: { ...likelyDate, staysInTitle: true } };
  }
  return suggestedDates.length > 0 || unsupportedDate
    ? { ...selection, time: undefined, undatedTime: time }
    : selection;
}

/**
 * Selects the last applied match of each type that is not dismissed, and
 * resolves the conflicts between types.
 *
 * @returns {Selection}
 */
export function selectMatches(line, allMatches) {
  const matches = removeDismissedMatches(line, allMatches);

  const selection = applyRepeatWeekdays(selectLastOfEachType(matches));
  return selectDayOfTime(
    selection.dayPartMatch
      ? applyDayPart(selection, allMatches, line.words)
      : selection,
    line.words,
  );
}
