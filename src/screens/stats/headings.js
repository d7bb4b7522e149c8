import { INBOX_COLOR } from '../../constants/tokens';
import { formatCount } from '../../utils/formatting';
import { formatRate } from '../../utils/statisticsFormatting';

/**
 * What a chart's heading shows: the whole period, or the selected item.
 * @typedef {{title: string, scope?: string, value: string, detail?: string}} Heading
 */

export function joinPhrases(...phrases) {
  return phrases.filter(Boolean).join(' · ');
}

/** @param {Heading} heading */
export function formatSpokenHeading({ scope, value, detail }) {
  return [scope, value, detail].filter(Boolean).join(', ');
}

export function formatDayCount(count, t) {
  return t('stats.dayCount', { count, total: formatCount(count) });
}

export function formatDoneCount(count, t) {
  return t('stats.doneCount', { total: formatCount(count) });
}

export function formatPlannedCount(count, t) {
  return count === 0
    ? t('stats.nothingPlanned')
    : t('stats.plannedCount', { total: formatCount(count) });
}

/** Undated and overdue tasks can exceed the plan, where "5 of 4" would read as an error. */
export function describeProgress(totals, t) {
  const { completedCount, plannedCount, completionRate } = totals;
  if (plannedCount === 0 || completedCount > plannedCount) {
    return {
      value: formatDoneCount(completedCount, t),
      detail: formatPlannedCount(plannedCount, t),
    };
  }
  return {
    value: t('stats.doneOfPlanned', {
      completed: formatCount(completedCount),
      planned: formatCount(plannedCount),
    }),
    detail: formatRate(completionRate),
  };
}

/** A missing `category` is Inbox. */
export function describeCategory(category, t) {
  return {
    name: category?.name ?? t('lists.inbox'),
    color: category?.color ?? INBOX_COLOR,
  };
}
