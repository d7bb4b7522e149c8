import { useServices } from '../../context/ServicesContext';
import { useAppState } from '../../context/StoreContext';
import { useFormatOptions } from '../../context/useFormatOptions';
import { parseQuickEntry } from '../../domain/quickEntry/parseQuickEntry';

/** Returns `parseEntry({ text, dismissedTokens })` for this instant and device. */
export function useEntryParser() {
  const { clock } = useServices();
  const { dateOrder, uses24HourClock, weekStart } = useFormatOptions();
  const categories = useAppState(state => state.categories);
  return ({ text, dismissedTokens }) =>
    parseQuickEntry(text, {
      now: clock.getNow(),
      dateOrder,
      uses24HourClock,
      weekStart,
      categories,
      dismissedTokens,
    });
}
