import { normalizeWhitespace } from '../../utils/text';
import { buildTitle } from './buildTitle';
import { findMatches } from './findMatches';
import { linkDates } from './linkDates';
import { listEdits } from './listEdits';
import { removeDismissedMatches } from './removeDismissedMatches';
import { EMPTY_SCHEDULE, resolveSchedule } from './resolveSchedule';
import { selectMatches } from './selectMatches';
import { sliceLine, splitWords } from './splitWords';

const MAX_SUGGESTION_COUNT = 3;
// Bounds the number of parses for a long paste.
const MAX_EDIT_COUNT = 6;
const REMINDER_PREFIX_PATTERN = /^(?:please )?remind me to (?=\S)/i;

// What a suggestion's chip shows, by kind; null when there is nothing to show.
const CHIP_VALUE_GETTERS = {
  date: entry => entry.dueDate,
  time: entry => entry.dueTime && `${entry.dueDate} ${entry.dueTime}`,
  category: entry => entry.categoryId,
  repeat: ({ repeatRule, repeatDays, recurrence }) =>
    recurrence || repeatRule !== 'none'
      ? JSON.stringify([repeatRule, repeatDays, recurrence])
      : null,
};

function getCharacterRanges(line, matches) {
  return matches
    .map(({ type, startIndex, endIndex }) => ({
      type,
      text: sliceLine(line, { startIndex, endIndex }),
      startIndex: line.startOffsets[startIndex],
      endIndex: line.endOffsets[endIndex - 1],
    }))
    .sort((first, second) => first.startIndex - second.startIndex);
}

function findNotice({ unsupportedRepeat, timeList }) {
  if (unsupportedRepeat) {
    return 'unsupportedRepeat';
  }
  return timeList ? 'severalTimes' : null;
}

function createTitle(line, { date, time, repeat }, matches) {
  const removedMatches = matches
    .flatMap(match => [match, ...(match.detachedMatches ?? [])])
    .filter(match => !match.staysInTitle);
  const title = buildTitle(line.text, getCharacterRanges(line, removedMatches));
  return date || time || repeat
    ? title.replace(REMINDER_PREFIX_PATTERN, '')
    : title;
}

function createEntry(line, selection, schedule) {
  const { date, time, repeat, end, priority, category } = selection;
  const matches = [
    date,
    time,
    repeat,
    schedule.endDate && end,
    priority,
    category,
  ].filter(Boolean);
  const hasTokens = matches.length > 0;
  return {
    title: hasTokens
      ? createTitle(line, selection, matches)
      : normalizeWhitespace(line.text),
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
    tokens: hasTokens ? getCharacterRanges(line, matches) : [],
  };
}

function readLine(text, options) {
  const line = splitWords(text, options);
  const matches = findMatches(line);
  if (matches.length === 0) {
    return { entry: createEntry(line, {}, EMPTY_SCHEDULE) };
  }
  const linkedMatches = linkDates(line, matches);
  const selection = selectMatches(
    line,
    removeDismissedMatches(line, linkedMatches),
    linkedMatches,
  );
  const schedule = resolveSchedule(line, selection);
  return {
    line,
    selection,
    schedule,
    entry: createEntry(line, selection, schedule),
  };
}

// Each suggestion holds the parse of its own text, so its chip cannot differ
// from the result of accepting it.
function listSuggestions(entry, edits, options) {
  const suggestions = [];
  edits.slice(0, MAX_EDIT_COUNT).forEach(({ kind, text }) => {
    const suggestion = { ...readLine(text, options).entry, kind, text };
    const getChipValue = CHIP_VALUE_GETTERS[kind];
    const value = getChipValue(suggestion);
    const shown = [entry, ...suggestions.filter(other => other.kind === kind)];
    const isNew =
      shown.every(other => getChipValue(other) !== value) &&
      suggestions.every(other => other.text !== text);
    if (value !== null && isNew) {
      suggestions.push(suggestion);
    }
  });
  return suggestions.slice(0, MAX_SUGGESTION_COUNT);
}

/**
 * Reads a task from one typed line. docs/quick-entry.md lists the forms.
 *
 * @param {string} text
 * @param {{ now: Date, dateOrder: 'MDY' | 'DMY', uses24HourClock: boolean,
 *   weekStart: number, categories: { id: string, name: string }[],
 *   dismissedTokens: { type: string, text: string }[], hasDefaultDay?: boolean
 *   }} options With `hasDefaultDay`, the caller supplies the day of a bare time.
 * @returns {{ title: string, dueDate: ?string, dueTime: ?string,
 *   priority: number, categoryId: ?string, newCategoryName: ?string,
 *   repeatRule: string, repeatDays: number[], endDate: ?string,
 *   recurrence: ?{ unit: string, interval: number, dayOfMonth?: number },
 *   notice: ?('unsupportedRepeat' | 'severalTimes'),
 *   tokens: { type: string, text: string, startIndex: number, endIndex: number }[],
 *   suggestions: { kind: 'date' | 'time' | 'repeat' | 'category', text: string }[]
 *   }} `tokens` holds at most one token of each type, in text order. A suggestion's
 *   `text` is the whole line once it is accepted; it also has the fields that
 *   this text parses to. `title` is never truncated.
 */
export function parseQuickEntry(text, options) {
  const { line, selection, schedule, entry } = readLine(text, options);
  entry.suggestions = selection
    ? listSuggestions(entry, listEdits(line, selection, schedule), options)
    : [];
  return entry;
}
