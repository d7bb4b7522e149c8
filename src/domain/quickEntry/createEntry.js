import { normalizeWhitespace } from '../../utils/text';
import { buildTitle } from './buildTitle';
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

function listTokens(line, matches) {
  return matches
    .map(match => ({
      type: match.type,
      text: sliceLine(line, match),
      startIndex: line.startOffsets[match.startIndex],
      endIndex: line.endOffsets[match.endIndex - 1],
    }))
    .sort((first, second) => first.startIndex - second.startIndex);
}

function createTitle(line, matches, hasSchedule) {
  const removedMatches = matches
    .reduce((all, match) => all.concat(match.detachedMatches ?? []), matches)
    .filter(match => !match.staysInTitle);
  const title = buildTitle(line.text, listTokens(line, removedMatches));
  return hasSchedule ? title.replace(REMINDER_PREFIX_PATTERN, '') : title;
}

/** Returns parseQuickEntry's result, without `suggestions`. */
export function createEntry(line, selection, schedule) {
  const { date, time, repeat, priority, category } = selection;
  // An end before the start sets no `endDate`, and is no token.
  const end = schedule.endDate && selection.end;
  const matches = [date, time, repeat, end, priority, category].filter(Boolean);
  const entry = createFields(line, selection, schedule);
  if (matches.length === 0) {
    entry.title = normalizeWhitespace(line.text);
    entry.tokens = [];
  } else {
    entry.title = createTitle(line, matches, Boolean(date || time || repeat));
    entry.tokens = listTokens(line, matches);
  }
  return entry;
}
