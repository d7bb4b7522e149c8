import { isAdjacent } from './findMatches';
import { joinMatches } from './linkDates';
import { APPLIED, isDay, SUGGESTED } from './outcomes';

const START_PREPOSITIONS = ['from', 'starting', 'beginning'];

/** Whether `date` is a weekday that says on which day a repeat falls, not when it starts. */
export function isRepeatWeekday(date) {
  return (
    date?.weekday !== undefined &&
    !START_PREPOSITIONS.includes(date.preposition)
  );
}

// "weekly review friday" repeats on Fridays; "daily except sunday" skips them.
function completeRepeat(selection) {
  const { repeat, date, exception } = selection;
  if (
    repeat?.weekdays?.length === 0 &&
    isRepeatWeekday(date) &&
    !date.staysInTitle
  ) {
    selection.repeat = {
      ...joinMatches(repeat, date),
      weekdays: [date.weekday],
    };
    selection.date = undefined;
  } else if (repeat && exception) {
    const weekdays = repeat.weekdays?.filter(
      day => !exception.weekdays.includes(day),
    );
    const isSupported = weekdays?.length > 0;
    selection.repeat = isSupported
      ? { ...joinMatches(repeat, exception), weekdays }
      : undefined;
    selection.unsupportedRepeat ??= isSupported ? undefined : exception;
  }
  if (!selection.repeat?.weekdays) {
    selection.end = undefined;
  }
}

// With a time, a day that is only suggested must not be replaced by an inferred one.
function settleSuggestedDate(words, selection, suggestedDates) {
  const { time, date, repeat, unreadDate } = selection;
  if (!time || time.resolveDate || date || repeat) {
    return;
  }
  const likelyDate = suggestedDates.find(
    match =>
      match.weekday !== undefined ||
      words[match.index - 1] === 'to' ||
      time.endIndex === match.startIndex,
  );
  if (likelyDate) {
    selection.date = { ...likelyDate, staysInTitle: true };
  } else if (suggestedDates.length > 0 || unreadDate) {
    selection.undatedTime = time;
    selection.time = undefined;
  }
}

// A part of day is the time when the line has no other. Beside a time it decides
// am or pm, and joins the token of its date or repeat.
function assignDayPart(words, selection, matches) {
  const dayPart = matches.filter(match => match.isDayPart).pop();
  if (!dayPart) {
    return;
  }
  const isOwner = match =>
    isDay(match) &&
    (isAdjacent(words, match, dayPart) || isAdjacent(words, dayPart, match));
  const owner = [selection.date, selection.repeat].find(isOwner);
  if (!owner && selection.days.some(isOwner)) {
    return;
  }
  selection.dayPartMatch = dayPart;
  const joinedType = owner?.type ?? 'time';
  if (!selection.time) {
    selection.time = {
      ...dayPart,
      staysInTitle: owner?.staysInTitle || dayPart.staysInTitle,
    };
  } else if (!dayPart.staysInTitle) {
    selection[joinedType] = joinMatches(selection[joinedType], dayPart);
  }
}

/**
 * Picks the last applied match of each type among `matches`, which excludes the
 * dismissed ones among `allMatches`, and settles the conflicts between types.
 *
 * @returns {object} the selected match by type, and `suggestedMatches`, last first
 */
export function selectMatches({ words }, matches, allMatches) {
  const selection = { days: allMatches.filter(isDay) };
  matches.forEach(match => {
    if (match.outcome === APPLIED && !match.isDayPart) {
      selection[match.type] = match;
    }
  });
  const suggestedMatches = matches
    .filter(({ outcome }) => outcome === SUGGESTED)
    .reverse();
  // "in 20 minutes" sets the date too, so it also replaces an earlier date.
  if (
    selection.time?.resolveDate &&
    selection.date?.index < selection.time.index
  ) {
    selection.date = undefined;
  }
  completeRepeat(selection);
  assignDayPart(words, selection, matches);
  if (selection.unsupportedRepeat || selection.timeList) {
    selection.time = undefined;
  }
  settleSuggestedDate(
    words,
    selection,
    suggestedMatches.filter(({ type }) => type === 'date'),
  );
  selection.suggestedMatches = suggestedMatches;
  return selection;
}
