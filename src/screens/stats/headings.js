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

function formatPlanCounts({ plannedCompletedCount, plannedCount }) {
  return {
    completed: formatCount(plannedCompletedCount),
    planned: formatCount(plannedCount),
  };
}

/**
 * The breakdown of the completion rate of `totals`.
 * @returns {{planned: string, extra: ?string, early: ?string}} null for a count of 0
 */
export function describePlan(totals, t) {
  const formatPart = (name, count) =>
    count > 0 ? t(`stats.plan.${name}`, { total: formatCount(count) }) : null;
  return {
    planned:
      totals.plannedCount === 0
        ? t('stats.plan.none')
        : t('stats.plan.planned', formatPlanCounts(totals)),
    extra: formatPart('extra', totals.extraCount),
    early: formatPart('early', totals.earlyCount),
  };
}

/** "3 of 4 · 75%", or "0 of 2 planned · 2 extra · 100%" when the fraction is not the rate. */
export function formatPlan(totals, t) {
  const { planned, extra, early } = describePlan(totals, t);
  if (totals.plannedCount === 0) {
    return joinPhrases(planned, extra);
  }
  const rate = formatRate(totals.completionRate);
  return extra || early
    ? joinPhrases(planned, extra, early, rate)
    : joinPhrases(t('stats.plan.fraction', formatPlanCounts(totals)), rate);
}

/** A missing `category` is Inbox. */
export function describeCategory(category, t) {
  return {
    name: category?.name ?? t('lists.inbox'),
    color: category?.color ?? INBOX_COLOR,
  };
}
