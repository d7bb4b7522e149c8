import { WORK_DAYS } from '../../utils/dates';
import { CHANGE_VERBS } from './lexicon/contextWords';
import { APPLIED, SUGGESTED } from './outcomes';
import { createHabitMatch } from './phrases/repeats';
import { matchNextWeek } from './phrases/weekdays';

const END_LINKS = ['until', 'through'];
const RANGE_LINKS = ['to', '-', ...END_LINKS];
const PAIR_LINKS = ['and', 'or', ',', ''];

/** Returns `owner` with the words of `other` in its token. */
export function joinMatches(owner, other) {
  if (owner.endIndex === other.startIndex) {
    return { ...owner, endIndex: other.endIndex };
  }
  return other.endIndex === owner.startIndex
    ? { ...owner, startIndex: other.startIndex }
    : { ...owner, detachedMatches: [...(owner.detachedMatches ?? []), other] };
}

function createEndMatch({ index, endIndex, resolveDate }) {
  return {
    type: 'end',
    outcome: APPLIED,
    index,
    startIndex: index - 1,
    endIndex,
    resolveDate,
  };
}

// A range or a pair applies its first day and stays in the title. With a time,
// "monday to friday" is a habit.
function linkRange(first, second, isRange, hasTime) {
  const isClear =
    second.context.isComplete ||
    first.context.isLineStart ||
    first.preposition === 'on';
  if (
    !isClear ||
    (!isRange && first.outcome === SUGGESTED && first.preposition === 'from')
  ) {
    return [first, second].map(match => ({ ...match, outcome: SUGGESTED }));
  }
  const { index, startIndex, resolveDate } = first;
  const range = {
    outcome: APPLIED,
    context: first.context,
    index,
    startIndex,
    endIndex: second.endIndex,
  };
  const isWorkWeek = isRange && first.weekday === 1 && second.weekday === 5;
  const mayRepeat =
    isWorkWeek ||
    (hasTime && first.weekday !== undefined && second.weekday !== undefined);
  return isWorkWeek && hasTime
    ? [{ ...range, ...createHabitMatch(WORK_DAYS) }]
    : [{ ...range, type: 'date', resolveDate, staysInTitle: true, mayRepeat }];
}

// "tuesday at 3pm next week", "next week dentist on tuesday"
function joinNextWeek(matches) {
  const dates = matches.filter(
    ({ type, outcome }) => type === 'date' && outcome === APPLIED,
  );
  const week = dates.find(match => match.isNextWeek && !match.staysInTitle);
  const day = week && dates.find(match => match.weekday !== undefined);
  if (!day) {
    return matches;
  }
  const joined = {
    ...joinMatches(day, week),
    ...matchNextWeek(day),
    weekday: undefined,
  };
  return matches
    .filter(match => match !== week)
    .map(match => (match === day ? joined : match));
}

/** Combines the dates that form one range or name one day, and marks end dates. */
export function linkDates({ words }, matches) {
  if (!matches.some(({ type }) => type === 'date')) {
    return matches;
  }
  const hasRepeat = matches.some(
    ({ type, outcome }) => type === 'repeat' && outcome === APPLIED,
  );
  const hasTime = matches.some(({ type }) => type === 'time');
  const isChange = words.some(word => CHANGE_VERBS.has(word));
  const linked = [];
  matches.forEach(match => {
    const previous = linked[linked.length - 1];
    const followsDate = match.type === 'date' && previous?.type === 'date';
    const link =
      followsDate && words.slice(previous.endIndex, match.index).join(' ');
    const isRange = RANGE_LINKS.includes(link) && !(isChange && link === 'to');
    const isPair =
      PAIR_LINKS.includes(link) &&
      (link.length > 1 ||
        (previous.weekday !== undefined && match.weekday !== undefined));
    if (
      match.type === 'date' &&
      hasRepeat &&
      (isRange || END_LINKS.includes(words[match.index - 1]))
    ) {
      linked.push(createEndMatch(match));
    } else if (isRange || isPair) {
      linked.push(...linkRange(linked.pop(), match, isRange, hasTime));
    } else {
      linked.push(match);
    }
  });
  return joinNextWeek(linked);
}
