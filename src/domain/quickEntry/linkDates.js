import { WORK_DAYS } from '../../utils/dates';
import { FRIDAY, MONDAY } from './lexicon/calendarWords';
import { CHANGE_VERBS } from './lexicon/contextWords';
import { includesAny } from './lexicon/wordCollections';
import { isWeekday, joinMatches } from './match';
import { APPLIED, SUGGESTED } from './outcomes';
import { matchNextWeek } from './phrases/dates/weekdays';
import { createHabitMatch } from './phrases/repeats/repeatMatch';

const END_LINKS = ['until', 'through'];
const RANGE_LINKS = ['to', '-', ...END_LINKS];
const PAIR_LINKS = ['and', 'or'];
const WEEKDAY_PAIR_LINKS = [',', ''];

/** @returns {?('range' | 'pair')} how the words between two dates relate them */
function getLinkType(words, first, second) {
  const link = words.slice(first.endIndex, second.index).join(' ');
  if (RANGE_LINKS.includes(link)) {
    return link === 'to' && includesAny(words, CHANGE_VERBS) ? null : 'range';
  }
  const isPair =
    PAIR_LINKS.includes(link) ||
    (WEEKDAY_PAIR_LINKS.includes(link) &&
      isWeekday(first) &&
      isWeekday(second));
  return isPair ? 'pair' : null;
}

function createEndMatch({ index, endIndex, resolveDate, isRelative }) {
  return {
    type: 'end',
    outcome: APPLIED,
    index,
    startIndex: index - 1,
    endIndex,
    resolveDate,
    isRelative,
  };
}

// "prep for monday and tuesday meetings", "notes from thursday and friday"
function isPartOfName(first, second, linkType) {
  const { context, outcome, preposition } = first;
  return (
    !(
      second.context.isAtBoundary ||
      context.isLineStart ||
      preposition === 'on'
    ) ||
    (linkType === 'pair' && outcome === SUGGESTED && preposition === 'from')
  );
}

// A range or a pair applies its first day and stays in the title. With a time,
// "monday to friday" is a habit.
function joinDates(first, second, linkType, hasTime) {
  if (isPartOfName(first, second, linkType)) {
    return [first, second].map(match => ({ ...match, outcome: SUGGESTED }));
  }
  const { context, index, startIndex, resolveDate } = first;
  const { endIndex } = second;
  const joined = { outcome: APPLIED, context, index, startIndex, endIndex };
  const isWorkWeek =
    linkType === 'range' &&
    first.weekday === MONDAY &&
    second.weekday === FRIDAY;
  if (isWorkWeek && hasTime) {
    return [{ ...joined, ...createHabitMatch(WORK_DAYS) }];
  }
  const mayRepeat =
    isWorkWeek || (hasTime && isWeekday(first) && isWeekday(second));
  return [
    { ...joined, type: 'date', resolveDate, staysInTitle: true, mayRepeat },
  ];
}

// "tuesday at 3pm next week", "next week dentist on tuesday"
function joinNextWeek(matches) {
  const dates = matches.filter(
    ({ type, outcome }) => type === 'date' && outcome === APPLIED,
  );
  const week = dates.find(match => match.isNextWeek && !match.staysInTitle);
  const day = week && dates.find(isWeekday);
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

/** Joins the dates that form one range or name one day, and marks end dates. */
export function linkDates({ words, options }, matches) {
  const isDailyByDefault = options.defaultRepeatRule === 'daily';
  if (matches.length < 2 && !isDailyByDefault) {
    return matches;
  }
  const hasRepeat =
    isDailyByDefault ||
    matches.some(
      ({ type, outcome }) => type === 'repeat' && outcome === APPLIED,
    );
  const hasTime = matches.some(({ type }) => type === 'time');
  const linked = [];
  for (const match of matches) {
    const isDate = match.type === 'date';
    const previous = linked[linked.length - 1];
    const linkType =
      isDate && previous?.type === 'date'
        ? getLinkType(words, previous, match)
        : null;
    const isEnd =
      isDate &&
      hasRepeat &&
      (linkType === 'range' || END_LINKS.includes(words[match.index - 1]));
    if (isEnd) {
      linked.push(createEndMatch(match));
    } else if (linkType) {
      linked.push(...joinDates(linked.pop(), match, linkType, hasTime));
    } else {
      linked.push(match);
    }
  }
  return joinNextWeek(linked);
}
