import { buildTitle } from './buildTitle';
import { findMatches } from './findMatches';
import { resolveSchedule } from './resolveSchedule';
import { selectMatches } from './selectMatches';
import { splitWords } from './splitWords';

function createTokens(text, winners, startOffsets, endOffsets) {
  return Object.values(winners)
    .filter(Boolean)
    .map(match => {
      const startIndex = startOffsets[match.startIndex];
      const endIndex = endOffsets[match.endIndex - 1];
      return {
        type: match.type,
        text: text.slice(startIndex, endIndex),
        startIndex,
        endIndex,
      };
    })
    .sort((first, second) => first.startIndex - second.startIndex);
}

/**
 * Reads a task from one typed line. docs/quick-entry.md lists the forms.
 *
 * @param {string} text
 * @param {{ now: Date, dateOrder: 'MDY' | 'DMY', uses24HourClock: boolean,
 *   weekStart: number, categories: { id: string, name: string }[],
 *   dismissedTokens: { type: string, text: string }[] }} options
 * @returns {{ title: string, dueDate: ?string, dueTime: ?string,
 *   priority: number, categoryId: ?string, newCategoryName: ?string,
 *   repeatRule: string, repeatDays: number[], tokens: { type: 'date' | 'time' |
 *   'priority' | 'category' | 'repeat', text: string, startIndex: number,
 *   endIndex: number }[] }} `tokens` holds the winning token of each type, in
 *   text order; `endIndex` is exclusive. `title` is never truncated.
 */
function parseLine(text, options) {
  const { words, startOffsets, endOffsets } = splitWords(text);
  const matches = findMatches(words, options);
  const { winners, dayPart } = selectMatches(
    words,
    matches,
    options.dismissedTokens,
  );
  const tokens = createTokens(text, winners, startOffsets, endOffsets);
  const schedule = resolveSchedule(winners, dayPart, options);
  const newCategoryToken =
    winners.category?.categoryId === null &&
    tokens.find(({ type }) => type === 'category');
  return {
    title: buildTitle(text, tokens),
    dueDate: schedule.dueDate,
    dueTime: schedule.dueTime,
    priority: winners.priority?.priority ?? 0,
    categoryId: winners.category?.categoryId ?? null,
    newCategoryName: newCategoryToken ? newCategoryToken.text.slice(1) : null,
    repeatRule: schedule.repeatRule,
    repeatDays: schedule.repeatDays,
    recurrence: null,
    endDate: null,
    notice: null,
    tokens,
  };
}

function listEdits(text, { tokens, dueTime, newCategoryName }, { categories }) {
  const replaceToken = (kind, replacement) => {
    const token = tokens.find(({ type }) => type === kind);
    return {
      kind,
      text:
        text.slice(0, token.startIndex) +
        replacement(token.text) +
        text.slice(token.endIndex),
    };
  };
  const edits = [];
  if (
    tokens.some(
      token =>
        token.type === 'time' &&
        /\b(?:[5-9]|1[01])(?::\d\d)?$/.test(token.text) &&
        !/\b(?:0|1[2-9]|2\d)\d?:/.test(token.text),
    )
  ) {
    edits.push(
      replaceToken('time', typed => typed + (dueTime < '12:00' ? 'pm' : 'am')),
    );
  }
  categories
    .filter(
      ({ name }) =>
        newCategoryName &&
        name.toLowerCase().startsWith(newCategoryName.toLowerCase()),
    )
    .forEach(({ name }) =>
      edits.push(replaceToken('category', () => `#${name.replace(/ /g, '-')}`)),
    );
  return edits.slice(0, 3);
}

export function parseQuickEntry(text, options) {
  const entry = parseLine(text, options);
  const suggestions = listEdits(text, entry, options).map(edit => ({
    ...parseLine(edit.text, options),
    ...edit,
  }));
  return { ...entry, suggestions };
}
