import { useServices } from '../../context/ServicesContext';
import { useAppState } from '../../context/StoreContext';
import { useFormatOptions } from '../../context/useFormatOptions';
import { parseQuickEntry } from '../../domain/quickEntry/parseQuickEntry';
import { getLocalDate } from '../../utils/dates';
import { applyListDefaults, hasDefaultDay } from './listDefaults';

/** Returns `parseEntry({ text, dismissedTokens })` for this instant and device. */
export function useEntryParser(listDefaults = {}) {
  const { clock } = useServices();
  const { dateOrder, uses24HourClock, weekStart } = useFormatOptions();
  const categories = useAppState(state => state.categories);
  return ({ text, dismissedTokens }) => {
    const now = clock.getNow();
    const entry = parseQuickEntry(text, {
      now,
      dateOrder,
      uses24HourClock,
      weekStart,
      categories,
      dismissedTokens,
      hasDefaultDay: hasDefaultDay(listDefaults),
      defaultRepeatRule: listDefaults.repeatRule,
    });
    return applyListDefaults(entry, listDefaults, getLocalDate(now));
  };
}
