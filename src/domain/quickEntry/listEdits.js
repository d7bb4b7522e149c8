import { getLocalDate, getWeekday, padTwoDigits } from '../../utils/dates';
import { isLateNight } from './dateArithmetic';
import { isWeekday } from './match';
import { listTagCompletions } from './phrases/tags';
import { resolveSchedule } from './resolveSchedule';
import { sliceLine } from './splitWords';

const POSSESSIVE_DAY_PATTERN =
  /\b(?:tomorrow|(?:mon|tues|wednes|thurs|fri|satur|sun)day)(?=['’]s\b)/i;

function appendText(line, text) {
  return `${line.text.trimEnd()} ${text}`;
}

function replaceWords(line, { startIndex, endIndex }, text) {
  const head = line.text.slice(0, line.startOffsets[startIndex]);
  return head + text + line.text.slice(line.endOffsets[endIndex - 1]);
}

function slicePhrase(line, { index, endIndex }) {
  return sliceLine(line, { startIndex: index, endIndex });
}

function getListItemPrefix(item, { timeList, date, repeat }) {
  if (item.isDayPart) {
    return date || repeat ? '' : 'every ';
  }
  return item.timeOfDay.isExplicit || item.hasDay || timeList.preposition
    ? ''
    : 'at ';
}

// Accepting one of several times removes the others.
function listSingleTimeEdits(line, selection) {
  if (!selection.timeList) {
    return [];
  }
  const { index, endIndex, items } = selection.timeList;
  return items.map(item =>
    replaceWords(
      line,
      { startIndex: index, endIndex },
      getListItemPrefix(item, selection) + sliceLine(line, item),
    ),
  );
}

function listDateEdits(line, { date, time, repeat, suggestedMatches }) {
  if (date || repeat || time?.resolveDate) {
    return [];
  }
  return suggestedMatches
    .filter(({ type }) => type === 'date')
    .map(match => {
      const phrase = slicePhrase(line, match);
      const isFinalWord =
        match.context.isTitleEnd &&
        match.startIndex === match.index &&
        !match.staysInTitle;
      const text = match.isRelative ? phrase : `on ${phrase.toLowerCase()}`;
      return isFinalWord
        ? replaceWords(line, match, text)
        : appendText(line, text);
    });
}

// The time in "friday's meeting at 3pm" may be on that day, or on the inferred one.
function listPossessiveEdits(line, { date, time, repeat }) {
  const isDayInferred = time?.timeOfDay && !date && !repeat;
  const result = isDayInferred && POSSESSIVE_DAY_PATTERN.exec(line.text);
  if (!result) {
    return [];
  }
  const day = result[0].toLowerCase();
  return [appendText(line, day === 'tomorrow' ? day : `on ${day}`)];
}

function listTimeEdits(line, selection) {
  const { time, timeList, undatedTime, suggestedMatches } = selection;
  if (undatedTime) {
    const { dueDate } = resolveSchedule(line, { time: undatedTime });
    const isToday = dueDate === getLocalDate(line.options.now);
    return [appendText(line, isToday ? 'today' : 'tomorrow')];
  }
  return suggestedMatches
    .filter(({ type }) => type === 'time' && !time && !timeList)
    .map(match => {
      const { hour, minute, is24Hour } = match.timeOfDay;
      const hourText = is24Hour ? padTwoDigits(hour) : hour;
      return replaceWords(
        line,
        match,
        `at ${hourText}:${padTwoDigits(minute)}`,
      );
    });
}

function listMeridiemEdits(line, { time }, { otherMeridiem }) {
  if (!otherMeridiem) {
    return [];
  }
  const range = {
    startIndex: time.timeOfDay.endIndex - 1,
    endIndex: time.timeOfDay.endIndex,
  };
  const word = sliceLine(line, range).replace(/-?ish$/i, '');
  return [
    replaceWords(
      line,
      range,
      `${word}${/\d$/.test(word) ? '' : ' '}${otherMeridiem}`,
    ),
  ];
}

// "monday" on a Monday, and "tomorrow" before 04:00, may mean today.
function listTodayEdits(line, { date, repeat }, { dueDate }) {
  if (repeat || !(isWeekday(date) || date?.isTomorrow)) {
    return [];
  }
  const { now } = line.options;
  const today = getLocalDate(now);
  const mayBeToday = date.isTomorrow
    ? isLateNight(now)
    : date.weekday === getWeekday(today);
  if (!mayBeToday || dueDate === today) {
    return [];
  }
  const startIndex = date.preposition === 'on' ? date.index - 1 : date.index;
  return date.staysInTitle
    ? [appendText(line, 'today')]
    : [replaceWords(line, { startIndex, endIndex: date.index + 1 }, 'today')];
}

function listRepeatEdits(
  line,
  { date, repeat, unsupportedRepeat, suggestedMatches },
) {
  if (repeat || unsupportedRepeat) {
    return [];
  }
  const edits = suggestedMatches
    .filter(({ type }) => type === 'repeat')
    .map(({ explicitText }) => appendText(line, explicitText));
  return date?.mayRepeat
    ? [replaceWords(line, date, `every ${slicePhrase(line, date)}`), ...edits]
    : edits;
}

function listTagEdits(line, { category }) {
  if (category?.categoryId !== null) {
    return [];
  }
  const prefix = sliceLine(line, category).slice(1);
  return listTagCompletions(prefix, line.options.categories).map(tag =>
    replaceWords(line, category, tag),
  );
}

// The likeliest first.
const EDIT_SOURCES = [
  { kind: 'time', listTexts: listSingleTimeEdits },
  { kind: 'date', listTexts: listDateEdits },
  { kind: 'date', listTexts: listPossessiveEdits },
  { kind: 'time', listTexts: listTimeEdits },
  { kind: 'time', listTexts: listMeridiemEdits },
  { kind: 'date', listTexts: listTodayEdits },
  { kind: 'repeat', listTexts: listRepeatEdits },
  { kind: 'category', listTexts: listTagEdits },
];

/**
 * Returns `{ kind, text }` for each other reading of the line. `text` is the
 * whole line, edited so that the parser applies that reading.
 */
export function listEdits(line, selection, schedule) {
  const edits = [];
  for (const { kind, listTexts } of EDIT_SOURCES) {
    for (const text of listTexts(line, selection, schedule)) {
      edits.push({ kind, text });
    }
  }
  return edits;
}
