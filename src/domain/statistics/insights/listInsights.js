import { listCompletionInsights } from './completionInsights';
import { findBacklogInsight } from './findBacklogInsight';
import { listFocusInsights } from './focusInsights';

const MAX_INSIGHT_COUNT = 3;

/**
 * @typedef {{type: string, values: object}} Insight docs/statistics.md lists the types
 */

/**
 * Focus, completions and the backlog each get one row before any gets a second.
 * @param {Statistics} statistics
 * @returns {Insight[]} at most MAX_INSIGHT_COUNT, the backlog last
 */
export function listInsights(statistics, tasks, today) {
  const [firstFocus, ...otherFocus] = listFocusInsights(statistics);
  const backlog = findBacklogInsight(statistics, tasks, today);
  const patterns = [
    firstFocus,
    ...listCompletionInsights(statistics, today),
    ...otherFocus,
  ].filter(Boolean);
  return backlog
    ? [...patterns.slice(0, MAX_INSIGHT_COUNT - 1), backlog]
    : patterns.slice(0, MAX_INSIGHT_COUNT);
}
