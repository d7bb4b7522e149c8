import { DAY_PARTS } from '../../lexicon/calendarWords';
import { isBoundary, isLabelNumber } from '../../lexicon/contextWords';
import { createPhraseTable } from '../phraseTable';
import { INTRODUCED_DAY_PART } from './dayParts';
import { getTimeOutcome } from './getTimeOutcome';
import { TIME_OR_RANGE } from './timeRanges';
import { isUnambiguous } from './timesOfDay';

// A match of type 'time' is one of:
// - an hour, with `timeOfDay` and, for "5 in the morning", `dayPart`
// - a part of day (dayParts.js), with `isDayPart` and `dayPart`
// - an offset in minutes (offsets.js), with `resolveDate` and `resolveTime`

export function isUnambiguousTime({ timeOfDay }) {
  return timeOfDay !== undefined && isUnambiguous(timeOfDay);
}

function matchTime({ time, dayPart }) {
  return {
    type: 'time',
    timeOfDay: time,
    dayPart,
    getOutcome: context => getTimeOutcome(time, dayPart, context),
  };
}

// The number is no hour in "read chapter 3 in the morning".
function matchUnlessCount(values, position) {
  const isCount =
    values.dayPart &&
    !values.time.isExplicit &&
    (isLabelNumber(position) || position.previousWord === 'take');
  return isCount ? null : matchTime(values);
}

// "morning" belongs to the title in "7am morning run".
function matchBeforeDayPart({ time, name }, { nextWord }) {
  return isUnambiguous(time) && isBoundary(nextWord)
    ? matchTime({ time, dayPart: name })
    : null;
}

/** A phrase with an hour: "3pm", "2-4", "5 in the morning". */
export const TIME = createPhraseTable(
  { time: TIME_OR_RANGE, dayPart: INTRODUCED_DAY_PART, name: DAY_PARTS },
  [
    ['{time} sharp? {dayPart}?', matchUnlessCount],
    ['{time} -? ish|sharp', matchTime],
    ['{time} {name}', matchBeforeDayPart],
    ['{dayPart} at|by|around {time}', matchTime],
  ],
);
