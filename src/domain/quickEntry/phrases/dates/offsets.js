import {
  getLaterDate,
  getLocalDate,
  getLocalTime,
  MILLISECONDS_PER_MINUTE,
} from '../../../../utils/dates';
import { WEEKDAYS } from '../../lexicon/calendarWords';
import { ALARM_WORDS } from '../../lexicon/contextWords';
import { createWordSet } from '../../lexicon/wordCollections';
import { getShortFormOutcome } from '../../outcomes';
import { addDuration, DURATION, isCalendarDuration } from '../durations';
import { createPhraseTable } from '../phraseTable';
import { createRelativeMatch } from './dateMatch';
import { NAMED_DATE } from './namedDates';
import { createLaterWeekMatch } from './weekdays';

// "put in 2 weeks notice", "after 2 hours of work", "in 30 minutes before class"
const NON_OFFSET_WORDS = createWordSet(
  'notice of before prior after ago early',
);
// "in" after one of these may belong to the verb: "turn in one day pass".
const PHRASAL_VERBS = createWordSet(
  'turn hand fill plug log put check clock sign send bring fit',
);
const ONE_DAY = { unit: 'day', amount: 1 };
const ONE_WEEK = { unit: 'day', amount: 7 };

function matchFromNow({ duration }) {
  if (duration.unit !== 'minute') {
    return isCalendarDuration(duration)
      ? createRelativeMatch(({ today }) => addDuration(today, duration))
      : { type: 'text' };
  }
  const offsetMs = Math.round(duration.amount) * MILLISECONDS_PER_MINUTE;
  const getInstant = now => new Date(now.getTime() + offsetMs);
  return {
    type: 'time',
    resolveDate: ({ now }) => getLocalDate(getInstant(now)),
    resolveTime: ({ now }) => getLocalTime(getInstant(now)),
  };
}

function matchAfterPreposition(values, position) {
  const { words, index, endIndex, previousWord, nextWord } = position;
  // "Bible in a year" is more often a title than a date.
  const isTitle = words[endIndex - 1] === 'year' && words[index + 1] !== '1';
  if (isTitle || NON_OFFSET_WORDS.has(nextWord)) {
    return null;
  }
  const isShortForm =
    values.duration.isShortForm ||
    words[index] === 'for' ||
    PHRASAL_VERBS.has(previousWord);
  return {
    ...matchFromNow(values),
    getOutcome: isShortForm ? getShortFormOutcome : undefined,
  };
}

// "timer for 20 minutes"
function matchTimerLength(values, position) {
  const isTimer =
    ALARM_WORDS.has(position.previousWord) &&
    values.duration.unit === 'minute' &&
    position.nextWord !== 'from';
  return isTimer ? matchAfterPreposition(values, position) : null;
}

/** `sign` is -1 for a date before `origin`, which is never earlier than today. */
function matchFromOrigin({ duration = ONE_DAY, origin }, sign) {
  if (origin.type !== 'date' || !isCalendarDuration(duration)) {
    return null;
  }
  return createRelativeMatch(context =>
    getLaterDate(
      addDuration(origin.resolveDate(context), duration, sign),
      context.today,
    ),
  );
}

function matchWeekdayInWeeks({ duration, weekday }) {
  return duration.unit === 'day' && duration.amount % 7 === 0
    ? createLaterWeekMatch(weekday, duration.amount / 7)
    : null;
}

/** "in 20 minutes", "a week from friday", "2 days before jan 20" */
export const OFFSET = createPhraseTable(
  { duration: DURATION, origin: NAMED_DATE, weekday: WEEKDAYS },
  [
    ['in|after|within about|around|exactly? {duration}', matchAfterPreposition],
    ['in|within the? next {duration}', matchAfterPreposition],
    ["in {duration} '|’? time", matchFromNow],
    ['in? {duration} from now', matchFromNow],
    ['for {duration}', matchTimerLength],
    [
      'in? {duration} from|after {origin}',
      values => matchFromOrigin(values, 1),
    ],

    ['in {duration} on {weekday}', matchWeekdayInWeeks],
    ['{weekday} in {duration}', matchWeekdayInWeeks],
    ['{duration} before {origin}', values => matchFromOrigin(values, -1)],
    ['the day after {origin}', values => matchFromOrigin(values, 1)],
    ['the day|night before {origin}', values => matchFromOrigin(values, -1)],
    [
      'a week on? {origin}',
      ({ origin }) => matchFromOrigin({ origin, duration: ONE_WEEK }, 1),
    ],
  ],
);
