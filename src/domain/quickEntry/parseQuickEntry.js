import { createEntry, createFields } from './createEntry';
import { findMatches } from './findMatches';
import { linkDates } from './linkDates';
import { listEdits } from './listEdits';
import { resolveSchedule } from './resolveSchedule';
import { EMPTY_SELECTION, selectMatches } from './selectMatches';
import { splitWords } from './splitWords';

const MAX_SUGGESTION_COUNT = 3;
// Bounds the number of parses for a long paste.
const MAX_EDIT_COUNT = 6;

// What a suggestion's chip shows, by kind; null when there is nothing to show.
const CHIP_VALUE_GETTERS = {
  date: fields => fields.dueDate,
  time: fields => fields.dueTime && `${fields.dueDate} ${fields.dueTime}`,
  category: fields => fields.categoryId,
  repeat: ({ repeatRule, repeatDays, recurrence }) =>
    recurrence || repeatRule !== 'none'
      ? JSON.stringify([repeatRule, repeatDays, recurrence])
      : null,
};

function findSelection(line) {
  const matches = findMatches(line);
  return matches.length > 0
    ? selectMatches(line, linkDates(line, matches))
    : EMPTY_SELECTION;
}

// A suggestion's fields come from parsing its text, so its chip cannot differ
// from the result of accepting it.
function createSuggestion({ kind, text }, options) {
  const line = splitWords(text, options);
  const selection = findSelection(line);
  const schedule = resolveSchedule(line, selection);
  return { ...createFields(line, selection, schedule), kind, text };
}

function listSuggestions(fields, edits, options) {
  const suggestions = [];
  edits.slice(0, MAX_EDIT_COUNT).forEach(edit => {
    const suggestion = createSuggestion(edit, options);
    const getChipValue = CHIP_VALUE_GETTERS[edit.kind];
    const value = getChipValue(suggestion);
    const isDuplicate = suggestions.some(
      other =>
        other.text === edit.text ||
        (other.kind === edit.kind && getChipValue(other) === value),
    );
    if (value !== null && value !== getChipValue(fields) && !isDuplicate) {
      suggestions.push(suggestion);
    }
  });
  return suggestions.slice(0, MAX_SUGGESTION_COUNT);
}

/**
 * Parses one typed line into a task's fields. docs/quick-entry.md lists the
 * forms and the steps.
 *
 * @param {string} text
 * @param {{ now: Date, dateOrder: 'MDY' | 'DMY', uses24HourClock: boolean,
 *   weekStart: number, categories: { id: string, name: string }[],
 *   dismissedTokens: { type: string, text: string }[], hasDefaultDay?: boolean,
 *   defaultRepeatRule?: 'daily' }} options With `hasDefaultDay`, the caller supplies
 *   the day of a bare time. With `defaultRepeatRule`, an end needs no typed repeat.
 * @returns {{ title: string, dueDate: ?string, dueTime: ?string,
 *   priority: number, categoryId: ?string, newCategoryName: ?string,
 *   repeatRule: string, repeatDays: number[], endDate: ?string,
 *   recurrence: ?{ unit: string, interval: number, dayOfMonth?: number },
 *   notice: ?('unsupportedRepeat' | 'severalTimes'),
 *   tokens: { type: string, text: string, startIndex: number, endIndex: number }[],
 *   suggestions: { kind: 'date' | 'time' | 'repeat' | 'category', text: string }[]
 *   }} `title` is never truncated. `tokens` holds at most one token of each type,
 *   in text order, with indexes into `text`. A suggestion's `text` is the whole
 *   line once it is accepted; it also has that line's fields from `dueDate` to `notice`.
 */
export function parseQuickEntry(text, options) {
  const line = splitWords(text, options);
  const selection = findSelection(line);
  const schedule = resolveSchedule(line, selection);
  const entry = createEntry(line, selection, schedule);
  entry.suggestions =
    selection === EMPTY_SELECTION
      ? []
      : listSuggestions(entry, listEdits(line, selection, schedule), options);
  return entry;
}
