import { CalendarCard } from './CalendarCard';
import { CategoryCard } from './CategoryCard';
import { CompletedCard } from './CompletedCard';
import { FocusCard } from './FocusCard';
import { HabitStreaksCard } from './HabitStreaksCard';
import { HourBarsCard } from './HourBarsCard';
import { HourGridCard } from './HourGridCard';
import { InsightsCard } from './InsightsCard';
import { SummaryCard } from './SummaryCard';
import { TrendCard } from './TrendCard';

/** The cards in order, without those that have nothing to draw in the period. */
export function listCards({ statistics, range }) {
  const { completedCount, plannedCount, habitStreaks } = statistics;
  const isLongRange = range !== '7d';
  const hasCompletions = completedCount > 0;
  return [
    { key: 'summary', Component: SummaryCard },
    { key: 'completed', Component: CompletedCard },
    { key: 'focus', Component: FocusCard },
    plannedCount > 0 && { key: 'trend', Component: TrendCard },
    habitStreaks.length > 0 && { key: 'habits', Component: HabitStreaksCard },
    hasCompletions && { key: 'categories', Component: CategoryCard },
    hasCompletions && {
      key: 'hours',
      Component: isLongRange ? HourGridCard : HourBarsCard,
    },
    isLongRange && { key: 'calendar', Component: CalendarCard },
    { key: 'insights', Component: InsightsCard },
  ].filter(Boolean);
}
