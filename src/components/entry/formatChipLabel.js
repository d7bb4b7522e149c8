import { findById } from '../../utils/collections';
import {
  formatInlineDate,
  formatRelativeDate,
  formatRepeat,
  formatTime,
} from '../../utils/formatting';

function hasToken(entry, type) {
  return entry.tokens.some(token => token.type === type);
}

function formatDue({ dueDate, dueTime }, options) {
  return [
    dueDate && formatRelativeDate(dueDate, options),
    dueTime && formatTime(dueTime, options),
  ]
    .filter(Boolean)
    .join(', ');
}

function formatCategory({ categoryId, newCategoryName }, { t, categories }) {
  if (newCategoryName) {
    return t('entry.newCategoryChip', { name: newCategoryName });
  }
  return findById(categories, categoryId).name;
}

/** A recurrence shows its first date here unless a date or time chip does. */
function formatRepeatChip(entry, options) {
  const repeat = formatRepeat(entry, options);
  const hasDueChip = hasToken(entry, 'date') || hasToken(entry, 'time');
  return entry.recurrence && !hasDueChip
    ? options.t('entry.repeatChip', {
        repeat,
        date: formatInlineDate(entry.dueDate, options),
      })
    : repeat;
}

/**
 * A date or a time that has no token of its own shows in the other's chip.
 * @param options the format options, plus `t` and `categories`
 */
export function formatTokenLabel(type, entry, options) {
  const { dueDate, dueTime } = entry;
  switch (type) {
    case 'date':
      return formatDue(hasToken(entry, 'time') ? { dueDate } : entry, options);
    case 'time':
      return formatDue(hasToken(entry, 'date') ? { dueTime } : entry, options);
    case 'repeat':
      return formatRepeatChip(entry, options);
    case 'end':
      return options.t('entry.endChip', {
        date: formatInlineDate(entry.endDate, options),
      });
    case 'category':
      return formatCategory(entry, options);
    default:
      return options.t(`priority.${entry.priority}`);
  }
}

/** Names the suggested value, and the date or time that would change with it. */
export function formatSuggestionLabel(suggestion, entry, options) {
  const { kind, dueDate, dueTime } = suggestion;
  if (kind === 'repeat') {
    return formatRepeat(suggestion, options);
  }
  if (kind === 'category') {
    return formatCategory(suggestion, options);
  }
  return formatDue(
    {
      dueDate: (kind === 'date' || dueDate !== entry.dueDate) && dueDate,
      dueTime: (kind === 'time' || dueTime !== entry.dueTime) && dueTime,
    },
    options,
  );
}
