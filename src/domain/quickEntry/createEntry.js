import { normalizeWhitespace } from '../../utils/text';
import { buildTitle } from './buildTitle';
import { EMPTY_SELECTION } from './selectMatches';
import { sliceLine } from './splitWords';

const REMINDER_PREFIX_PATTERN = /^(?:please )?remind me to (?=\S)/i;

function findNotice({ unsupportedRepeat, timeList }) {
  if (unsupportedRepeat) {
    return 'unsupportedRepeat';
  }
  return timeList ? 'severalTimes' : null;
}

/** Returns the fields of parseQuickEntry's result from `dueDate` to `notice`. */
export function createFields(line, selection, schedule) {
  const { priority, category } = selection;
  return {
    dueDate: schedule.dueDate,
    dueTime: schedule.dueTime,
    priority: priority?.priority ?? 0,
    categoryId: category?.categoryId ?? null,
    newCategoryName:
      category?.categoryId === null ? sliceLine(line, category).slice(1) : null,
    repeatRule: schedule.repeatRule,
    repeatDays: schedule.repeatDays,
    recurrence: schedule.recurrence,
    endDate: schedule.endDate,
    notice: findNotice(selection),
  };
}

function createToken(line, match) {
  const startIndex = line.startOffsets[match.startIndex];
  const endIndex = line.endOffsets[match.endIndex - 1];
  const text = line.text.slice(startIndex, endIndex);
  return { type: match.type, text, startIndex, endIndex };
}

function compareStarts(first, second) {
  return first.startIndex - second.startIndex;
}

function createTitle(line, matches, hasSchedule) {
  const removedRanges = [];
  for (const match of matches) {
    for (const part of [match, ...(match.detachedMatches ?? [])]) {
      if (!part.staysInTitle) {
        removedRanges.push(createToken(line, part));
      }
    }
  }
  const title = buildTitle(line.text, removedRanges.sort(compareStarts));
  return hasSchedule ? title.replace(REMINDER_PREFIX_PATTERN, '') : title;
}

/** Returns parseQuickEntry's result, without `suggestions`. */
export function createEntry(line, selection, schedule) {
  const entry = createFields(line, selection, schedule);
  if (selection === EMPTY_SELECTION) {
    entry.title = normalizeWhitespace(line.text);
    entry.tokens = [];
    return entry;
  }
  const { date, time, repeat, priority, category } = selection;
  // An end before the start sets no `endDate`, and is no token.
  const end = schedule.endDate && selection.end;
  const matches = [date, time, repeat, end, priority, category].filter(Boolean);
  entry.title = createTitle(line, matches, Boolean(date || time || repeat));
  entry.tokens = matches
    .map(match => createToken(line, match))
    .sort(compareStarts);
  return entry;
}
