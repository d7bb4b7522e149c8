import { CalendarCard } from './CalendarCard';
import { CategoryCard } from './CategoryCard';
import { CompletedCard } from './CompletedCard';
import { FocusCard } from './FocusCard';
import { HabitStreaksCard } from './HabitStreaksCard';
import { HoursCard } from './HoursCard';
import { InsightsCard } from './InsightsCard';
import { SummaryCard } from './SummaryCard';
import { TrendCard } from './TrendCard';

/** The cards in order, without those that have nothing to draw in the period. */
export function listCards({ statistics, insights, range }) {
  const { completedCount, focusSeconds, plannedCount, habitStreaks } =
    statistics;
  const hasData = completedCount > 0 || focusSeconds > 0;
  return [
    { key: 'summary', Component: SummaryCard },
    { key: 'completed', Component: CompletedCard },
    insights.length > 0 && { key: 'insights', Component: InsightsCard },
    { key: 'focus', Component: FocusCard },
    hasData && { key: 'categories', Component: CategoryCard },
    range !== '7d' && { key: 'calendar', Component: CalendarCard },
    hasData && { key: 'hours', Component: HoursCard },
    habitStreaks.length > 0 && { key: 'habits', Component: HabitStreaksCard },
    plannedCount > 0 && { key: 'trend', Component: TrendCard },
  ].filter(Boolean);
}
